import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { DAY_MS } from '@/config/limits';
import { Failure } from '@/server/failure';

/** From one midnight Pacific to the next, when YouTube resets its quota. */
export interface QuotaDay {
    /** Such as `2026-08-21`. */
    date: string;
    start: number;
    end: number;
}

const dateOf = (moment: Date): string => moment.toISOString().slice(0, 'yyyy-mm-dd'.length);

// Time zone arithmetic is too slow to repeat for every lookup.
let latest: QuotaDay = { date: '', start: 0, end: 0 };

export function quotaDay(moment = Date.now()): QuotaDay {
    if (moment < latest.start || moment >= latest.end) {
        const start = startOfDay(new TZDate(moment, 'America/Los_Angeles'));
        latest = { date: dateOf(start), start: start.getTime(), end: addDays(start, 1).getTime() };
    }
    return latest;
}

export const daysBefore = (date: string, days: number): string => dateOf(new Date(Date.parse(date) - days * DAY_MS));

export const spentForToday = (code: 'quota_spent' | 'client_limit'): Failure =>
    new Failure(code, { retryAfterMs: quotaDay().end - Date.now(), costless: true });
