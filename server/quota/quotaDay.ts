import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { Failure } from '@/server/failure';

// Time zone arithmetic is too slow to repeat for every lookup.
let today = { start: 0, end: 0 };

/** The next midnight Pacific, when YouTube resets its quota. It also serves as the name of the current day. */
export function nextReset(): number {
    const now = Date.now();
    if (now < today.start || now >= today.end) {
        const start = startOfDay(new TZDate(now, 'America/Los_Angeles'));
        today = { start: start.getTime(), end: addDays(start, 1).getTime() };
    }
    return today.end;
}

export const spentForToday = (code: 'quota_spent' | 'client_limit'): Failure =>
    new Failure(code, { retryAfterMs: nextReset() - Date.now() });
