import { gunzipSync, gzipSync } from 'node:zlib';

import { expiryOf } from '@/server/clock';
import { chartName, dateOfChart, toChartDay } from '@/server/history/chartDays';
import { chartDaySchema, type ChartRef, type History } from '@/server/history/history.types';
import { readJsonBytes, toJsonBytes } from '@/server/store/format';
import type { Store } from '@/server/store/store.types';

const keyOf = (chart: ChartRef, date: string): string => `${chartName(chart)}:${date}`;

export const createStoredHistory = (store: Store): History => ({
    async record(chart) {
        const key = keyOf(chart, dateOfChart(chart));
        if (await store.get('chartDay', key)) return;
        const value = gzipSync(toJsonBytes(toChartDay(chart)));
        await store.putNew('chartDay', { key, value, expiresAt: expiryOf(Date.parse(chart.fetchedAt)) });
    },
    day: async (chart, date) =>
        readJsonBytes(await store.get('chartDay', keyOf(chart, date)), chartDaySchema, gunzipSync),
});
