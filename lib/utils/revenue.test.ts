import * as fc from 'fast-check';

import { SOLVING_PROBLEMS } from '@/data/inputMessages';
import cases from '@/lib/utils/cases/revenue.json';
import { showDollars } from '@/lib/utils/figures';
import { estimateRevenue, solveRpm, solveViews } from '@/lib/utils/revenue';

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

const dollarsOf = (cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
// Small and large amounts alike, which a uniform draw would not give.
const upTo = (max) => fc.tuple(fc.bigInt(1n, max), fc.bigInt(0n, 12n)).map(([value, cut]) => value / 10n ** cut || 1n);

test('views needed is the fewest views that reach the earnings', () => {
    fc.assert(
        fc.property(upTo(10n ** 13n), fc.bigInt(1n, 100_000n), (earnings, rpm) => {
            const views = (earnings * 1000n + rpm - 1n) / rpm;
            const { value, message } = solveViews(dollarsOf(earnings), dollarsOf(rpm));
            expect(value ?? message).toBe(views > 10n ** 11n ? SOLVING_PROBLEMS.tooManyViews : Number(views));
        }),
        { seed: 42, numRuns: 3000 },
    );
});

test('my RPM is the quotient, half up to the cent', () => {
    fc.assert(
        fc.property(upTo(10n ** 13n), upTo(10n ** 11n), (earnings, views) => {
            const cents = (earnings * 2000n + views) / (2n * views);
            const { value, message } = solveRpm(dollarsOf(earnings), Number(views));
            expect(value ?? message).toBe(cents > 100_000n ? SOLVING_PROBLEMS.rpmTooHigh : String(Number(cents) / 100));
        }),
        { seed: 43, numRuns: 3000 },
    );
});

test('the edges of both: an exact half cent, the largest answers, and a zero divisor', () => {
    expect([solveRpm('1.01', 2000).value, solveRpm('1', 1).value]).toEqual(['0.51', '1000']);
    expect([solveViews('1000000', '0.01').value, solveViews('0', '2').value]).toEqual([1e11, 0]);
    expect([solveViews('5', '0').message, solveRpm('5', 0).message]).toEqual([
        SOLVING_PROBLEMS.zeroRpm,
        SOLVING_PROBLEMS.zeroViews,
    ]);
});
