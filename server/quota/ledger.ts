import { Failure } from '@/server/failure';
import { quotaDay } from '@/server/quota/quotaDay';
import type { Store } from '@/server/store/store.types';

/** The key's two budgets, and the charts' share of its units. */
export type Budget = 'units' | 'searches' | 'charts';

type Account = Budget | `${Budget}:${string}`;

/** One call, counted before it is made so that neither a crowd nor a crash can overspend. */
export interface Charge {
    /** The day's count with this call. */
    count: number;
    /** Makes the call. The charge stands even if it fails, as Google's does, unless it cost YouTube nothing. */
    spend<T>(call: () => Promise<T>): Promise<T>;
    /** Takes the charge back, unless it was spent. */
    release(): Promise<void>;
}

/** What has been spent in this quota day, by the key and by each client. */
export interface Ledger {
    spent(budget: Budget): Promise<number>;
    charge(account: Account): Promise<Charge>;
}

export function createLedger(store: Store): Ledger {
    return {
        spent: (budget) => store.count(`${quotaDay().date}:${budget}`),
        async charge(account) {
            const { date, end } = quotaDay();
            const add = (amount: number): Promise<number> => store.add(`${date}:${account}`, amount, end);
            let settled = false;
            return {
                count: await add(1),
                spend(call) {
                    settled = true;
                    return call().catch(async (error) => {
                        if (error instanceof Failure && error.costless) await add(-1);
                        throw error;
                    });
                },
                async release() {
                    if (settled) return;
                    settled = true;
                    await add(-1);
                },
            };
        },
    };
}
