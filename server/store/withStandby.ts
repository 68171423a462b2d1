import type { BackedStore, Store } from '@/server/store/store.types';

/** Whatever `main` cannot do, `standby` does. */
export function withStandby(main: Store, standby: Store, report: (error: Error) => void): BackedStore {
    let failures = 0;
    const attempt = <T>(job: (store: Store) => Promise<T>): Promise<T | undefined> =>
        job(main).catch((error: Error) => {
            failures += 1;
            report(error);
            return undefined;
        });

    const inEither = async <T>(job: (store: Store) => Promise<T>): Promise<T> => (await attempt(job)) ?? job(standby);

    // Counts are kept in both all along, so that a failure in the afternoon does not start the day again.
    const higherOfBoth = async (job: (store: Store) => Promise<number>): Promise<number> => {
        const [shared = 0, own] = await Promise.all([attempt(job), job(standby)]);
        return Math.max(shared, own);
    };

    return {
        get: (shelf, key) => inEither((store) => store.get(shelf, key)),
        put: async (shelf, items) => void (await inEither((store) => store.put(shelf, items).then(() => true))),
        putNew: (shelf, item) => inEither((store) => store.putNew(shelf, item)),
        count: (key) => higherOfBoth((store) => store.count(key)),
        add: (key, amount, expiresAt) => higherOfBoth((store) => store.add(key, amount, expiresAt)),
        sweep: async () => void (await Promise.all([attempt((store) => store.sweep()), standby.sweep()])),
        failureCount: () => failures,
        close: () => [main, standby].forEach((store) => store.close()),
    };
}
