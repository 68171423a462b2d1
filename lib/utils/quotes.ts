import { QUOTE_DISCLAIMER } from '@/data/notices';
import { showCount, showDollars } from '@/lib/utils/figures';
import { accept } from '@/lib/utils/parsed';
import { estimateRevenue, solveRpm, solveViews } from '@/lib/utils/revenue';
import type { CalculatorMode, EstimateValues } from '@/types/calculation.types';
import type { Parsed } from '@/types/input.types';

interface Inputs {
    views: Parsed<number>;
    rpm: Parsed<string>;
    earnings: Parsed<string>;
}

const figures = (views: number, rpm: string): Parsed<EstimateValues> =>
    accept({ views, rpm, revenue: estimateRevenue(views, rpm) });

/** The ordinary estimate that a mode's two inputs lead to, or why there is none. Undefined until both are valid. */
export function solveEstimate(
    mode: CalculatorMode,
    { views, rpm, earnings }: Inputs,
): Parsed<EstimateValues> | undefined {
    if (mode === 'revenue' && views.ok && rpm.ok) return figures(views.value, rpm.value);
    if (mode === 'views' && earnings.ok && rpm.ok) {
        const needed = solveViews(earnings.value, rpm.value);
        return needed.ok ? figures(needed.value, rpm.value) : needed;
    }
    if (mode === 'rpm' && earnings.ok && views.ok) {
        const rate = solveRpm(earnings.value, views.value);
        return rate.ok ? figures(views.value, rate.value) : rate;
    }
    return undefined;
}

export const isSameEstimate = (a: EstimateValues, b: EstimateValues): boolean =>
    a.views === b.views && a.rpm === b.rpm && a.label === b.label;

/** An estimate as a message for a sponsor. */
export const quoteMessage = ({ label, views, rpm, revenue }: EstimateValues): string =>
    [
        ...(label ? [label] : []),
        `Views: ${showCount(views)}`,
        `RPM: ${showDollars(rpm)} per 1,000 views`,
        `Estimated revenue: ${showDollars(revenue)}`,
        QUOTE_DISCLAIMER,
    ].join('\n');
