import { unparse } from 'papaparse';

import { showSortableMoment } from '@/lib/utils/dates';
import type { Calculation } from '@/types/calculation.types';

// Without it Excel reads the file in the system's own code page.
const UTF8_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

export function estimatesCsv(calculations: readonly Calculation[]): string {
    const fields = ['Label', 'Views', 'RPM', 'Revenue', 'Created', 'Updated'];
    const data = calculations.map(({ label, views, rpm, revenue, createdAt, updatedAt }) => [
        label,
        views,
        Number(rpm).toFixed(2),
        revenue,
        showSortableMoment(createdAt),
        showSortableMoment(updatedAt),
    ]);
    // A spreadsheet that splits on semicolons must not find a formula behind one.
    const quotes = (value: unknown): boolean => /[;\t]/.test(String(value));
    return `${UTF8_MARK}${unparse({ fields, data }, { escapeFormulae: FORMULA_START, quotes })}\r\n`;
}
