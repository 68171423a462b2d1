import * as fc from 'fast-check';

import cases from '@/lib/utils/cases/revenue.json';
import { showDollars } from '@/lib/utils/figures';
import { estimateRevenue } from '@/lib/utils/revenue';

test.each(cases)('$views views at $rpm: $why', ({ views, rpm, revenue, display }) => {
    expect(estimateRevenue(views, rpm)).toBe(revenue);
    expect(showDollars(revenue)).toBe(display);
});

test('agrees with whole-number arithmetic over the full range', () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 1e11 }), fc.integer({ min: 0, max: 100_000 }), (views, rpmCents) => {
            const cents = (BigInt(views) * BigInt(rpmCents) + 500n) / 1000n;
            expect(BigInt(estimateRevenue(views, String(rpmCents / 100)).replace('.', ''))).toBe(cents);
        }),
        { seed: 41, numRuns: 5000 },
    );
});
