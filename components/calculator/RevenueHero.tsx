import type { ReactNode } from 'react';

import Hero from '@/components/ui/Hero';
import HeroPanel from '@/components/ui/HeroPanel';
import Typography from '@/components/ui/Typography';
import { ESTIMATE_DISCLAIMER } from '@/data/notices';
import { MISSING_FIGURE, showCountOf, showDollars } from '@/lib/utils/figures';
import type { EstimateValues } from '@/types/calculation.types';

/** Longer figures would not fit a 320 px screen at the big size. */
const LONGEST_BIG_FIGURE = 14;

export default function RevenueHero({ estimate }: { estimate?: EstimateValues }): ReactNode {
    const figure = estimate ? showDollars(estimate.revenue) : MISSING_FIGURE;
    return (
        <Hero>
            <Typography role="heading" variant="title" tone="on-hero">
                Estimated revenue
            </Typography>
            <HeroPanel className="gap-1 p-4">
                <Typography
                    testID="revenue"
                    aria-live="polite"
                    variant={figure.length > LONGEST_BIG_FIGURE ? 'title' : 'figure'}
                    tone="on-hero"
                    className="leading-9"
                >
                    {figure}
                </Typography>
                <Typography variant="caption" tone="on-hero">
                    {estimate
                        ? `${showCountOf(estimate.views, 'view')} × ${showDollars(estimate.rpm)} ÷ 1,000`
                        : 'Views × RPM ÷ 1,000'}
                </Typography>
            </HeroPanel>
            <Typography variant="caption" tone="on-hero">
                {ESTIMATE_DISCLAIMER}
            </Typography>
        </Hero>
    );
}
