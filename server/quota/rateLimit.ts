import type { Redis } from 'ioredis';

import { MINUTE_MS } from '@/config/limits';
import { Failure } from '@/server/failure';
import { clientKey } from '@/server/quota/clientKey';
import { createCounter } from '@/server/quota/counter';

/** Counts one request, and rejects if it is one too many. */
export type RateLimit = (address: string) => Promise<void>;

export function createRateLimit(perMinute: number, redis?: Redis): RateLimit {
    const counter = createCounter('requests', perMinute, MINUTE_MS, redis);
    return async (address) => {
        const { consumedPoints, msBeforeNext } = await counter.penalty(clientKey(address));
        if (consumedPoints > perMinute) throw new Failure('too_fast', { retryAfterMs: msBeforeNext });
    };
}
