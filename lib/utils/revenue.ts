import { Decimal } from 'decimal.js';

import { MAX_RPM, MAX_VIEWS } from '@/config/limits';
import { SOLVING_PROBLEMS } from '@/data/inputMessages';
import { accept, refuse } from '@/lib/utils/parsed';
import type { Parsed } from '@/types/input.types';

// Far more digits than any quotient needs to fall on the right side of a whole view or half a cent.
const Exact = Decimal.clone({ precision: 50 });

/** Views × RPM ÷ 1000, rounded half-up to cents. */
export const estimateRevenue = (views: number, rpm: string): string =>
    new Exact(views).times(rpm).dividedBy(1000).toFixed(2, Decimal.ROUND_HALF_UP);

/** Earnings × 1000 ÷ RPM, rounded up. */
export function solveViews(earnings: string, rpm: string): Parsed<number> {
    if (new Exact(rpm).isZero()) return refuse(SOLVING_PROBLEMS.zeroRpm);
    const views = new Exact(earnings).times(1000).dividedBy(rpm).ceil();
    return views.greaterThan(MAX_VIEWS) ? refuse(SOLVING_PROBLEMS.tooManyViews) : accept(views.toNumber());
}

/** Earnings × 1000 ÷ views, rounded half-up to cents. */
export function solveRpm(earnings: string, views: number): Parsed<string> {
    if (!views) return refuse(SOLVING_PROBLEMS.zeroViews);
    const rpm = new Exact(earnings).times(1000).dividedBy(views).toDecimalPlaces(2, Decimal.ROUND_HALF_UP);
    return rpm.greaterThan(MAX_RPM) ? refuse(SOLVING_PROBLEMS.rpmTooHigh) : accept(rpm.toString());
}
