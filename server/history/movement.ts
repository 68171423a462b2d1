import { dateOfChart, latestDays } from '@/server/history/chartDays';
import type { History } from '@/server/history/history.types';
import { quotaDay } from '@/server/quota/quotaDay';
import type { Chart } from '@/types/trends.types';

/**
 * Adds the ranks of the last recorded day before a chart's own. They are not stored with the chart, since they
 * expire before it does.
 */
export function createMovement(history: History): (chart: Chart) => Promise<Chart> {
    const known = new WeakMap<Chart, { on: string; moved: Promise<Chart> }>();

    async function compare(chart: Chart): Promise<Chart> {
        const failuresBefore = history.failureCount();
        const [previous] = await latestDays(history, chart, 1, dateOfChart(chart));
        if (history.failureCount() > failuresBefore) known.delete(chart);
        if (!previous) return chart;
        const ranks = new Map(previous.ranks);
        const items = chart.items.map((item) => ({ ...item, previousRank: ranks.get(item.videoId) }));
        return { ...chart, previousDay: previous.date, items };
    }

    return (chart) => {
        const on = quotaDay().date;
        const earlier = known.get(chart);
        const current = earlier?.on === on ? earlier : { on, moved: compare(chart) };
        known.set(chart, current);
        return current.moved;
    };
}
