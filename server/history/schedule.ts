import { MINUTE_MS } from '@/config/limits';
import { CHARTED_CATEGORIES } from '@/data/categories';
import { REGIONS } from '@/data/regions';
import { isWithin } from '@/server/clock';
import { Failure } from '@/server/failure';
import { chartName } from '@/server/history/chartDays';
import type { ChartRef, History } from '@/server/history/history.types';
import type { OpenedRegions } from '@/server/history/openedRegions';
import type { Pacing } from '@/server/quota/pacing';
import { quotaDay, type QuotaDay } from '@/server/quota/quotaDay';
import type { Store } from '@/server/store/store.types';
import type { Chart } from '@/types/trends.types';

interface ScheduleParts {
    /** Where backends agree on who makes a call. While it fails the schedule waits, as its work would be lost. */
    store: Store;
    history: History;
    opened: OpenedRegions;
    pacing: Pacing;
    /** Asks YouTube, and records what it sends. */
    fetchChart(chart: ChartRef): Promise<Chart | null>;
}

/** The wait after each attempt at a chart, before the next. */
const RETRY_WAITS_MS = [15, 45, 135, 405, Infinity].map((minutes) => minutes * MINUTE_MS);
/** One chart can fail by itself. Several in a row mean that YouTube or the key has. */
const OUTAGE = { failures: 3, restMs: 15 * MINUTE_MS };

/** One pass fetches the charts that today has no record of, for as long as there is quota to spare. */
export function createSchedule(parts: ScheduleParts): (stopped: AbortSignal) => Promise<void> {
    const { store, history, opened, pacing, fetchChart } = parts;
    /** The last date on which each chart was seen to need nothing more. */
    const settledOn = new Map<string, string>();
    let outageAt = -Infinity;

    const noteKey = (chart: ChartRef, day: QuotaDay, what: string): string => `${what}:${chartName(chart)}:${day.date}`;
    const leaveNote = (key: string, day: QuotaDay): Promise<boolean> =>
        store.putNew('note', { key, value: Buffer.from(String(Date.now())), expiresAt: day.end });

    /** The regions that someone opened come first, since the quota may not reach to the rest. */
    async function wantedCharts(): Promise<ChartRef[]> {
        const overallOf = (region: string): ChartRef => ({ region, category: null });
        const categoriesOf = (region: string): ChartRef[] =>
            CHARTED_CATEGORIES.map(({ id }) => ({ region, category: id }));
        const inUse = await opened.list();
        const others = REGIONS.map(({ code }) => code).filter((code) => !inUse.includes(code));
        return [...inUse.map(overallOf), ...inUse.flatMap(categoriesOf), ...others.map(overallOf)];
    }

    async function isSettled(chart: ChartRef, day: QuotaDay): Promise<boolean> {
        if (settledOn.get(chartName(chart)) === day.date) return true;
        const answer =
            (await history.day(chart, day.date)) ?? (await store.get('note', noteKey(chart, day, 'missing')));
        if (answer) settledOn.set(chartName(chart), day.date);
        return !!answer;
    }

    /** Whether this backend is the one to try now. Each attempt is claimed once, across backends and restarts. */
    async function claim(chart: ChartRef, day: QuotaDay): Promise<boolean> {
        for (const [attempt, waitMs] of RETRY_WAITS_MS.entries()) {
            const key = noteKey(chart, day, `attempt${attempt}`);
            const triedAt = await store.get('note', key);
            if (!triedAt) return leaveNote(key, day);
            if (Date.now() < Number(triedAt.toString()) + waitMs) return false;
        }
        return false;
    }

    async function attempt(chart: ChartRef, day: QuotaDay): Promise<boolean> {
        try {
            if (!(await fetchChart(chart))) await leaveNote(noteKey(chart, day, 'missing'), day);
            return true;
        } catch (error) {
            if (error instanceof Failure) return false;
            throw error;
        }
    }

    return async (stopped) => {
        if (isWithin(outageAt, OUTAGE.restMs)) return;
        const day = quotaDay();
        let failures = 0;
        for (const chart of await wantedCharts()) {
            if (await isSettled(chart, day)) continue;
            if (stopped.aborted || quotaDay().date !== day.date || !(await pacing.hasChartsToSpare())) return;
            if (!(await claim(chart, day))) continue;
            failures = (await attempt(chart, day)) ? 0 : failures + 1;
            if (failures === OUTAGE.failures) return void (outageAt = Date.now());
        }
    };
}
