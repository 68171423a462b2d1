import { Redis } from 'ioredis';

import { SECOND_MS } from '@/config/limits';
import { onlyChanges, withoutRepeats, type Log } from '@/server/log';

const PATIENCE_MS = 250;

/** A connection that fails its commands at once while Redis is away, and keeps trying to get back. */
export async function connectRedis(url: string, log: Log): Promise<Redis> {
    const redis = new Redis(url, {
        keyPrefix: 'creator-toolkit:',
        lazyConnect: true,
        enableOfflineQueue: false,
        maxRetriesPerRequest: 0,
        connectTimeout: 2 * SECOND_MS,
        commandTimeout: PATIENCE_MS,
        disconnectTimeout: PATIENCE_MS,
        // A hung server is dropped, so that later commands do not each wait for it.
        socketTimeout: 2 * PATIENCE_MS,
        retryStrategy: () => SECOND_MS / 2,
    });
    const [logFault, logState] = [withoutRepeats(log), onlyChanges(log)];
    redis.on('error', (error) => logFault(`Redis failed: ${error.message}`));
    redis.on('reconnecting', () => logState('Redis is away. Cache and limits are local until it is back.'));
    redis.on('ready', () => logState('Redis is connected. Cache and limits are shared.'));
    // The listeners above have reported the error, and the backend starts regardless.
    await redis.connect().catch(() => undefined);
    return redis;
}
