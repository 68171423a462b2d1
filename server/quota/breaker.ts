import { MINUTE_MS } from '@/config/limits';
import { failedWith } from '@/server/failure';
import { quotaDay, spentForToday } from '@/server/quota/quotaDay';

export const PROBE_INTERVAL_MS = 15 * MINUTE_MS;

/** Leaves one of YouTube's daily budgets alone once it has refused, bar a probe in case the quota was raised. */
export interface Breaker {
    /** Whether YouTube has refused today, and no probe has got through since. */
    isSpent(): boolean;
    guard<T>(call: () => Promise<T>): Promise<T>;
}

export function createBreaker(): Breaker {
    let refusedDay: string | undefined;
    let lastTryAt = 0;

    const isSpent = (): boolean => refusedDay === quotaDay().date;

    async function guard<T>(call: () => Promise<T>): Promise<T> {
        const probing = isSpent();
        if (probing && Math.abs(Date.now() - lastTryAt) < PROBE_INTERVAL_MS) throw spentForToday('quota_spent');
        const day = quotaDay().date;
        lastTryAt = Date.now();
        try {
            const result = await call();
            // A call that set out before the refusal proves nothing by succeeding after it.
            if (probing) refusedDay = undefined;
            return result;
        } catch (error) {
            if (failedWith(error, 'quota_spent')) refusedDay = day;
            throw error;
        }
    }

    return { isSpent, guard };
}
