import type { BackendLimits } from '@/server/limits';
import type { NameClient } from '@/server/quota/clientKey';
import type { Charge, Ledger } from '@/server/quota/ledger';
import { spentForToday } from '@/server/quota/quotaDay';

type Call<T> = () => Promise<T>;

/** Counts calls to YouTube, and refuses those that are past a limit. */
export interface Allowances {
    /** One of a client's units. A video counts whole, though its call may be shared. */
    clientUnit(address: string): Promise<Charge>;
    /** One of the key's units. Only Google refuses these. */
    unit<T>(call: Call<T>): Promise<T>;
    /** One of the key's units, out of the charts' share. */
    chart<T>(call: Call<T>): Promise<T>;
    /** One of the key's searches, and of the client's. */
    search<T>(address: string, call: Call<T>): Promise<T>;
}

interface AllowanceParts {
    ledger: Ledger;
    limits: BackendLimits;
    /** Absent where clients are not limited, and so not counted either. */
    nameClient?: NameClient;
}

const NO_CHARGE: Charge = { count: 0, spend: (call) => call(), release: async () => undefined };

export function createAllowances({ ledger, limits, nameClient }: AllowanceParts): Allowances {
    const rules = {
        units: { perClient: limits.clientUnitsPerDay, perKey: limits.dailyUnits },
        searches: { perClient: limits.clientSearchesPerDay, perKey: limits.dailySearches },
    };

    async function chargeClient(budget: keyof typeof rules, address: string, spent: Call<number>): Promise<Charge> {
        if (!nameClient) return NO_CHARGE;
        const { perClient, perKey } = rules[budget];
        const charge = await ledger.charge(`${budget}:${nameClient(address)}`);
        // A mobile carrier puts thousands of phones behind one address, so a limit bites only in the second half.
        if (charge.count <= perClient || (await spent()) < perKey / 2) return charge;
        await charge.release();
        throw spentForToday('client_limit');
    }

    const unit = async <T>(call: Call<T>): Promise<T> => (await ledger.charge('units')).spend(call);

    return {
        clientUnit: (address) => chargeClient('units', address, () => ledger.spent('units')),
        unit,
        async chart(call) {
            const { count, spend } = await ledger.charge('charts');
            return spend(async () => {
                if (count > limits.chartUnitsPerDay) throw spentForToday('quota_spent');
                return unit(call);
            });
        },
        async search(address, call) {
            const { count, spend } = await ledger.charge('searches');
            return spend(async () => (await chargeClient('searches', address, async () => count - 1)).spend(call));
        },
    };
}
