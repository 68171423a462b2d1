import type { ReactNode } from 'react';

import FieldError from '@/components/form/FieldError';
import Hero from '@/components/ui/Hero';
import HeroPanel from '@/components/ui/HeroPanel';
import Typography from '@/components/ui/Typography';
import { ESTIMATE_DISCLAIMER } from '@/data/notices';
import type { CalculatorFields } from '@/hooks/calculator/useCalculatorFields';
import { MISSING_FIGURE, showCount, showCountOf, showDollars } from '@/lib/utils/figures';
import type { CalculatorMode, EstimateValues } from '@/types/calculation.types';

/** How many characters of each size fit on one line of a 320 px screen. */
const CHARACTERS_THAT_FIT = { figure: 14, title: 23 };

interface Wording {
    title: string;
    formula: string;
    figure(estimate: EstimateValues): string;
    working(estimate: EstimateValues, earnings: string): string;
}

const WORDING: Record<CalculatorMode, Wording> = {
    revenue: {
        title: 'Estimated revenue',
        formula: 'Views × RPM ÷ 1,000',
        figure: ({ revenue }) => showDollars(revenue),
        working: ({ views, rpm }) => `${showCountOf(views, 'view')} × ${showDollars(rpm)} ÷ 1,000`,
    },
    views: {
        title: 'Views to earn it',
        formula: 'Earnings × 1,000 ÷ RPM, rounded up',
        figure: ({ views }) => showCount(views),
        working: ({ rpm }, earnings) => `${showDollars(earnings)} × 1,000 ÷ ${showDollars(rpm)}, rounded up`,
    },
    rpm: {
        title: 'Your RPM',
        formula: 'Earnings × 1,000 ÷ views',
        figure: ({ rpm }) => showDollars(rpm),
        working: ({ views }, earnings) => `${showDollars(earnings)} × 1,000 ÷ ${showCountOf(views, 'view')}`,
    },
};

export default function EstimateHero({
    mode,
    estimate,
    target = '',
    problem,
}: Pick<CalculatorFields, 'mode' | 'estimate' | 'target' | 'problem'>): ReactNode {
    const wording = WORDING[mode];
    const figure = estimate ? wording.figure(estimate) : MISSING_FIGURE;
    const size = figure.length > CHARACTERS_THAT_FIT.figure ? 'title' : 'figure';
    // Rounding the answer can move the revenue that is saved and shared away from the earnings that were entered.
    const drifts = estimate && mode !== 'revenue' && Number(estimate.revenue) !== Number(target);
    return (
        <Hero isCompact>
            <HeroPanel className="px-4 py-3">
                <Typography role="heading" variant="label" tone="on-hero">
                    {wording.title}
                </Typography>
                <Typography
                    testID={mode === 'revenue' ? 'revenue' : 'solved'}
                    aria-live="polite"
                    variant={size}
                    // A phone's large text must not break an amount in two.
                    maxFontSizeMultiplier={CHARACTERS_THAT_FIT[size] / figure.length}
                    tone="on-hero"
                    className="leading-10"
                >
                    {figure}
                </Typography>
                <Typography variant="caption" tone="on-hero">
                    {estimate ? wording.working(estimate, target) : wording.formula}
                    {drifts && `. As an estimate, that is ${showDollars(estimate.revenue)}.`}
                </Typography>
            </HeroPanel>
            {problem && <FieldError message={problem} className="rounded-xl bg-page p-3" />}
            <Typography variant="caption" tone="on-hero" className="px-1">
                {ESTIMATE_DISCLAIMER}
            </Typography>
        </Hero>
    );
}
