import type { AddressInfo } from 'node:net';

import { DEFAULT_PORT, SECOND_MS } from '@/config/limits';
import { createCaches } from '@/server/cache/caches';
import { createApp } from '@/server/http/app';
import { BACKEND_LIMITS, type BackendLimits } from '@/server/limits';
import { logToConsole, withoutRepeats, type Log } from '@/server/log';
import { createAllowances, UNLIMITED } from '@/server/quota/allowances';
import { createRateLimit } from '@/server/quota/rateLimit';
import { connectRedis } from '@/server/redis';
import { createResearch } from '@/server/research/research';
import { sampleApi } from '@/server/sample/sampleApi';
import type { BackendSettings } from '@/server/settings';
import { createGoogleApi } from '@/server/youtube/googleApi';
import { createRecordSource } from '@/server/youtube/recordSource';

export interface BackendOptions extends BackendSettings {
    /** The folder of the web build, to serve at `/`. */
    webRoot?: string;
    limits?: Partial<BackendLimits>;
    log?: Log;
}

export interface Backend {
    url: string;
    close(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 2 * SECOND_MS;

export async function startBackend(options: BackendOptions): Promise<Backend> {
    const { youtubeApiKey: key, port = DEFAULT_PORT, host = '127.0.0.1', clientLimits = true } = options;
    const limits = { ...BACKEND_LIMITS, ...options.limits };
    const log = withoutRepeats(options.log ?? logToConsole);
    const sample = !key;

    // Sample records stay out of Redis, where a backend with a key would take them for real.
    const redis = key && options.redisUrl ? await connectRedis(options.redisUrl, log) : undefined;
    const caches = createCaches(redis);
    const api = key ? createGoogleApi({ key, rootUrl: options.youtubeApiUrl, log }) : sampleApi;
    const research = createResearch({
        source: createRecordSource({ api, sample, log }),
        caches,
        allowances: sample ? UNLIMITED : createAllowances({ limits, clientLimits, redis }),
        timeoutMs: limits.youtubeTimeoutMs,
    });
    const app = createApp({
        research,
        sample,
        log,
        rateLimit: clientLimits ? createRateLimit(limits.clientRequestsPerMinute, redis) : undefined,
        trustProxy: options.trustProxy,
        webRoot: options.webRoot,
    });

    async function close(): Promise<void> {
        const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
        await app.close();
        clearTimeout(cutOff);
        Object.values(caches).forEach((cache) => cache.close());
        redis?.disconnect();
    }

    try {
        await app.listen({ port, host });
    } catch (error) {
        await close();
        throw error;
    }
    const hostname = host.includes(':') ? `[${host}]` : host;
    return { url: `http://${hostname}:${(app.server.address() as AddressInfo).port}`, close };
}
