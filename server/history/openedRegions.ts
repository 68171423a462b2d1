import { RETENTION_MS } from '@/config/limits';
import { REGIONS } from '@/data/regions';
import { KEPT_DAYS } from '@/server/history/chartDays';
import { daysBefore, quotaDay } from '@/server/quota/quotaDay';
import type { Store } from '@/server/store/store.types';

/** The regions that anyone has looked at in the last 30 days. Only the date is kept, never who or at what time. */
export interface OpenedRegions {
    note(region: string): void;
    list(): Promise<string[]>;
}

const keyOf = (region: string): string => `opened:${region}`;

export function createOpenedRegions(store: Store): OpenedRegions {
    const notedOn = new Map<string, string>();
    return {
        note(region) {
            const { date, start } = quotaDay();
            if (notedOn.get(region) === date) return;
            notedOn.set(region, date);
            void store.put('note', [{ key: keyOf(region), value: Buffer.from(date), expiresAt: start + RETENTION_MS }]);
        },
        async list() {
            const tooOld = daysBefore(quotaDay().date, KEPT_DAYS);
            const dates = await Promise.all(REGIONS.map(({ code }) => store.get('note', keyOf(code))));
            return REGIONS.flatMap(({ code }, index) => (String(dates[index] ?? '') > tooOld ? code : []));
        },
    };
}
