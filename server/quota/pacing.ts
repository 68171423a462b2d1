import type { BackendLimits } from '@/server/limits';
import type { Budget, Ledger } from '@/server/quota/ledger';
import { quotaDay } from '@/server/quota/quotaDay';

export type Use = 'lookup' | 'chart' | 'search';

export interface Pacing {
    /** Whether spending has run ahead of the clock, so that what is left should go to lookups with no answer. */
    isScarce(use: Use): Promise<boolean>;
    /** Whether charts that nobody has asked for can be fetched without making quota scarce. */
    hasChartsToSpare(): Promise<boolean>;
}

const BUDGETS_OF: Record<Use, Budget[]> = { lookup: ['units'], chart: ['units', 'charts'], search: ['searches'] };

/** The share of a budget that is on pace, at each end of the day. The last tenth is kept for a busy evening. */
const ON_PACE = { first: 0.05, last: 0.9 };
/** Spare quota ends this far short of that, so that users never find it scarce because of the schedule. */
const KEPT_FOR_USERS = 0.02;

export function createPacing(ledger: Ledger, limits: BackendLimits): Pacing {
    const sizes = { units: limits.dailyUnits, searches: limits.dailySearches, charts: limits.chartUnitsPerDay };

    async function isAhead(use: Use, margin: number): Promise<boolean> {
        const { start, end } = quotaDay();
        const onPace = ON_PACE.first + ((ON_PACE.last - ON_PACE.first) * (Date.now() - start)) / (end - start);
        const shares = await Promise.all(BUDGETS_OF[use].map(async (each) => (await ledger.spent(each)) / sizes[each]));
        return shares.some((share) => share >= onPace - margin);
    }

    return {
        isScarce: (use) => isAhead(use, 0),
        hasChartsToSpare: async () => !(await isAhead('chart', KEPT_FOR_USERS)),
    };
}
