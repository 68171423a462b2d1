import { DAY_MS, HOUR_MS } from '@/config/limits';
import { quotaDay } from '@/server/quota/quotaDay';
import type { FakeDataApi } from '@/server/testing/fakeDataApi';

/**
 * Has a backend in this process live through earlier days, opening some `/trends?…` URLs on each. The fake serves the
 * made-up fortnight meanwhile. A day that is left out is a gap, and today is recorded by its first lookup as usual.
 */
export async function recordPastDays(youtube: FakeDataApi, urls: string[], daysAgo: number[]): Promise<void> {
    const { now } = Date;
    // From noon, so that a change of the clocks does not move a day.
    const noon = quotaDay().start + 12 * HOUR_MS;
    try {
        for (const days of daysAgo.toSorted((a, b) => b - a)) {
            Date.now = () => noon - days * DAY_MS;
            youtube.set({ chartDaysAgo: days });
            for (const url of urls) {
                const response = await fetch(url);
                const body = await response.text();
                if (!response.ok) throw new Error(`${url} failed: ${body}`);
            }
        }
    } finally {
        Date.now = now;
        youtube.set({ chartDaysAgo: 0 });
    }
}
