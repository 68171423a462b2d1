import type { AddressInfo } from 'node:net';

import { DEFAULT_PORT, MINUTE_MS } from '@/config/limits';
import { createCaches } from '@/server/cache/caches';
import { repeat } from '@/server/clock';
import { createOpenedRegions } from '@/server/history/openedRegions';
import { createRisingReports } from '@/server/history/risingReports';
import { createSchedule } from '@/server/history/schedule';
import { createStoredHistory } from '@/server/history/storedHistory';
import { createApp } from '@/server/http/app';
import { limitsFor, type BackendLimits } from '@/server/limits';
import { logToConsole, withoutRepeats, type Log } from '@/server/log';
import { createAllowances } from '@/server/quota/allowances';
import { clientNames } from '@/server/quota/clientKey';
import { createLedger } from '@/server/quota/ledger';
import { createPacing } from '@/server/quota/pacing';
import { createRateLimit } from '@/server/quota/rateLimit';
import { connectRedis } from '@/server/redis';
import { createResearch } from '@/server/research/research';
import { sampleApi } from '@/server/sample/sampleApi';
import { sampleHistory } from '@/server/sample/sampleHistory';
import type { BackendSettings } from '@/server/settings';
import { sourceOf } from '@/server/store/format';
import { openStores } from '@/server/store/openStores';
import { createGoogleApi, GOOGLE_API_URL } from '@/server/youtube/googleApi';
import { createRecordSource } from '@/server/youtube/recordSource';

export interface BackendOptions extends BackendSettings {
    /** The folder of the web build, to serve at `/`. */
    webRoot?: string;
    limits?: Partial<BackendLimits>;
    log?: Log;
}

export interface Backend {
    url: string;
    port: number;
    close(): Promise<void>;
}

const SAMPLE_BUDGETS = { dailyUnits: Infinity, dailySearches: Infinity };

export async function startBackend(options: BackendOptions): Promise<Backend> {
    const { youtubeApiKey: key, youtubeApiUrl: rootUrl = GOOGLE_API_URL } = options;
    const { port = DEFAULT_PORT, host = '127.0.0.1', clientLimits = true } = options;
    const sample = !key;
    const limits = { ...limitsFor(sample ? SAMPLE_BUDGETS : options), ...options.limits };
    const logEveryLine = options.log ?? logToConsole;
    const log = withoutRepeats(logEveryLine);
    const api = key ? createGoogleApi({ key, rootUrl, log }) : sampleApi;

    // Sample records are never stored, since a backend with a key would take them for real.
    const { redisUrl, dataDir }: BackendSettings = sample ? {} : options;
    const redis = redisUrl ? await connectRedis(redisUrl, logEveryLine) : undefined;
    const { store, strictStore } = openStores({ source: sourceOf(rootUrl), redis, dataDir, log });
    await store.sweep();

    const ledger = createLedger(store);
    const pacing = createPacing(ledger, limits);
    const caches = createCaches(store, pacing, log);
    const nameClient = clientLimits ? clientNames(key ?? '') : undefined;
    const history = sample ? sampleHistory : createStoredHistory(store);
    const rising = createRisingReports(history);
    const opened = createOpenedRegions(store);
    const research = createResearch({
        source: createRecordSource({ api, sample, log }),
        caches,
        allowances: createAllowances({ ledger, limits, nameClient }),
        history,
        timeoutMs: limits.youtubeTimeoutMs,
        log,
    });
    const otherUrls = [options.youtubeApiUrl, options.publicUrl].flatMap((url) => url ?? []);
    const app = createApp({
        research,
        rising,
        opened,
        sample,
        log,
        rateLimit: nameClient && createRateLimit(limits.clientRequestsPerMinute, nameClient, redis),
        trustProxy: options.trustProxy,
        webBuild: options.webRoot ? { root: options.webRoot, otherUrls } : undefined,
    });

    async function sweep(): Promise<void> {
        [...Object.values(caches), rising].forEach((cache) => cache.sweep());
        await store.sweep();
    }
    const schedule = createSchedule({ store: strictStore, history, opened, pacing, fetchChart: research.fetchChart });
    const jobs = options.dailyCharts && !sample ? [sweep, schedule] : [sweep];
    const onError = (error: Error): void =>
        log(`Daily charts or tidying failed, and will be tried again: ${error.message}`);
    const stops = jobs.map((job) => repeat(job, { everyMs: MINUTE_MS, checkMs: limits.clockCheckMs, onError }));

    async function close(): Promise<void> {
        const cutOff = setTimeout(() => {
            app.server.closeAllConnections();
            void api.close?.();
        }, limits.shutdownGraceMs);
        await Promise.all([app.close(), ...stops.map((stop) => stop())]);
        clearTimeout(cutOff);
        await api.close?.();
        store.close();
    }

    try {
        await app.listen({ port, host });
    } catch (error) {
        await close();
        throw error;
    }
    const address = app.server.address() as AddressInfo;
    return { url: `http://${host.includes(':') ? `[${host}]` : host}:${address.port}`, port: address.port, close };
}
