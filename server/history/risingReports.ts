import { LRUCache } from 'lru-cache';

import { MINUTE_MS, RISING } from '@/config/limits';
import { BY_WALL_CLOCK } from '@/server/clock';
import { chartName, latestDays } from '@/server/history/chartDays';
import type { ChartRef, History } from '@/server/history/history.types';
import { compareDays } from '@/server/history/rising';
import { quotaDay } from '@/server/quota/quotaDay';
import type { RisingReport } from '@/types/rising.types';

export interface RisingReports {
    /** Drawn from the history alone, so it spends no quota. */
    report(chart: ChartRef): Promise<RisingReport>;
    /** Drops old reports from memory. */
    sweep(): void;
}

export function createRisingReports(history: History): RisingReports {
    // Past days do not change, but they do expire.
    const reports = new LRUCache<string, RisingReport>({ max: 50, ttl: 10 * MINUTE_MS, ...BY_WALL_CLOCK });

    async function isUpToDate(report: RisingReport): Promise<boolean> {
        const today = quotaDay().date;
        // Another backend may be the one that records today.
        return report.days.at(-1) === today || !(await history.day(report, today));
    }

    return {
        async report({ region, category }) {
            const chart = { region, category };
            const known = reports.get(chartName(chart));
            if (known && (await isUpToDate(known))) return known;

            const failuresBefore = history.failureCount();
            const days = await latestDays(history, chart, 2 * RISING.spanDays);
            const fetchedAt = days[0]?.fetchedAt ?? new Date(Date.now()).toISOString();
            const report = { ...chart, ...compareDays(days), fetchedAt };
            if (days.length && history.failureCount() === failuresBefore) reports.set(chartName(chart), report);
            return report;
        },
        sweep: () => void reports.purgeStale(),
    };
}
