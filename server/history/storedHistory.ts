import { gunzipSync, gzipSync } from 'node:zlib';

import { expiryOf } from '@/server/clock';
import { chartName, dateOfChart, toChartDay } from '@/server/history/chartDays';
import { chartDaySchema, type ChartRef, type History } from '@/server/history/history.types';
import { readJsonBytes, toJsonBytes } from '@/server/store/format';
import type { BackedStore } from '@/server/store/store.types';

const keyOf = (chart: ChartRef, date: string): string => `${chartName(chart)}:${date}`;

export function createStoredHistory(store: BackedStore): History {
    const day: History['day'] = async (chart, date) =>
        readJsonBytes(await store.get('chartDay', keyOf(chart, date)), chartDaySchema, gunzipSync);

    return {
        async record(chart) {
            const date = dateOfChart(chart);
            if (await day(chart, date)) return;
            const value = gzipSync(toJsonBytes(toChartDay(chart)));
            const item = { key: keyOf(chart, date), value, expiresAt: expiryOf(Date.parse(chart.fetchedAt)) };
            if (await store.putNew('chartDay', item)) return;
            // Either another backend has just recorded the day, or what is there cannot be read.
            if (!(await day(chart, date))) await store.put('chartDay', [item]);
        },
        day,
        failureCount: store.failureCount,
    };
}
