import { Decimal } from 'decimal.js';

/** Views × RPM ÷ 1000, rounded half-up to cents. The largest product has 16 digits, within Decimal's 20. */
export const estimateRevenue = (views: number, rpm: string): string =>
    new Decimal(views).times(rpm).dividedBy(1000).toFixed(2, Decimal.ROUND_HALF_UP);
