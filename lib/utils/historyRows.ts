import { showDayHeading } from '@/lib/utils/dates';
import type { Calculation } from '@/types/calculation.types';

export type HistoryRow = { kind: 'day'; heading: string } | { kind: 'estimate'; calculation: Calculation };

/** Calculations, already newest first, with a heading before each local day. */
export function groupByDay(calculations: readonly Calculation[], today: number): HistoryRow[] {
    const rows: HistoryRow[] = [];
    let lastHeading: string | undefined;
    for (const calculation of calculations) {
        const heading = showDayHeading(calculation.createdAt, today);
        if (heading !== lastHeading) rows.push({ kind: 'day', heading });
        rows.push({ kind: 'estimate', calculation });
        lastHeading = heading;
    }
    return rows;
}
