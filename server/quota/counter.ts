import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { SECOND_MS } from '@/config/limits';

/** Counts per key within a window: in Redis where there is one, and in memory while there is not. */
export function createCounter(name: string, points: number, windowMs: number, redis?: Redis): RateLimiterAbstract {
    const options = { keyPrefix: `limit:${name}`, points, duration: windowMs / SECOND_MS };
    const inMemory = new RateLimiterMemory(options);
    return redis ? new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: inMemory }) : inMemory;
}
