import type { Redis } from 'ioredis';

import { DAY_MS, HOUR_MS } from '@/config/limits';
import type { BackendLimits } from '@/server/limits';
import { clientKey } from '@/server/quota/clientKey';
import { createCounter } from '@/server/quota/counter';
import { nextReset, spentForToday } from '@/server/quota/quotaDay';

/** Charges one call to a client's address, and gives it back if the call fails. */
type Spend = <T>(address: string, call: () => Promise<T>) => Promise<T>;

export type Allowances = Record<'unit' | 'search' | 'chart', Spend>;

const free: Spend = (_address, call) => call();

export const UNLIMITED: Allowances = { unit: free, search: free, chart: free };

// The day on which the clocks go back has 25 hours.
const LONGEST_DAY_MS = DAY_MS + HOUR_MS;

interface AllowanceOptions {
    limits: BackendLimits;
    clientLimits: boolean;
    redis?: Redis;
}

export function createAllowances({ limits, clientLimits, redis }: AllowanceOptions): Allowances {
    function daily(name: string, perDay: number, scope: 'client' | 'everyone'): Spend {
        const counter = createCounter(name, perDay, LONGEST_DAY_MS, redis);
        return async (address, call) => {
            const key = `${nextReset()}:${scope === 'client' ? clientKey(address) : scope}`;
            const { consumedPoints } = await counter.penalty(key);
            try {
                if (consumedPoints > perDay) throw spentForToday(scope === 'client' ? 'client_limit' : 'quota_spent');
                return await call();
            } catch (error) {
                await counter.reward(key);
                throw error;
            }
        };
    }

    const unit = clientLimits ? daily('units', limits.clientUnitsPerDay, 'client') : free;
    const search = clientLimits ? daily('searches', limits.clientSearchesPerDay, 'client') : free;
    const allCharts = daily('charts', limits.chartUnitsPerDay, 'everyone');
    return { unit, search, chart: (address, call) => unit(address, () => allCharts(address, call)) };
}
