import { showDayHeading, startOfDay } from '@/lib/utils/dates';
import type { Calculation } from '@/types/calculation.types';

export type HistoryRow = { key: string } & (
    { kind: 'day'; heading: string } | { kind: 'estimate'; calculation: Calculation }
);

/** Calculations, already newest first, with a heading before each local day. */
export function groupByDay(calculations: readonly Calculation[], today: number): HistoryRow[] {
    const rows: HistoryRow[] = [];
    let lastDay: number | undefined;
    for (const calculation of calculations) {
        const day = startOfDay(calculation.createdAt);
        if (day !== lastDay)
            rows.push({ key: `${day}`, kind: 'day', heading: showDayHeading(calculation.createdAt, today) });
        rows.push({ key: calculation.id, kind: 'estimate', calculation });
        lastDay = day;
    }
    return rows;
}
