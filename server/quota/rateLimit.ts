import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';

import { MINUTE_MS, SECOND_MS } from '@/config/limits';
import { Failure } from '@/server/failure';
import type { NameClient } from '@/server/quota/clientKey';

/** Counts one request, and rejects if it is one too many. */
export type RateLimit = (address: string) => Promise<void>;

/** Counts in Redis where there is one, and otherwise in memory: a minute's count is not worth a write to disk. */
export function createRateLimit(perMinute: number, nameClient: NameClient, redis?: Redis): RateLimit {
    const options = { keyPrefix: 'limit:requests', points: perMinute, duration: MINUTE_MS / SECOND_MS };
    const inMemory = new RateLimiterMemory(options);
    const counter = redis
        ? new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: inMemory })
        : inMemory;
    return async (address) => {
        const { consumedPoints, msBeforeNext } = await counter.penalty(nameClient(address));
        if (consumedPoints > perMinute) throw new Failure('too_fast', { retryAfterMs: msBeforeNext });
    };
}
