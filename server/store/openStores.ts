import type { Redis } from 'ioredis';

import { MEGABYTE, SHELF_MEGABYTES } from '@/server/limits';
import type { Log } from '@/server/log';
import { openDatabaseIn, openMemoryDatabase, type Connection } from '@/server/store/database';
import { STORE_FILE } from '@/server/store/format';
import { createRedisStore } from '@/server/store/redisStore';
import { createSqliteStore } from '@/server/store/sqliteStore';
import type { BackedStore, Store } from '@/server/store/store.types';
import { withStandby } from '@/server/store/withStandby';

export interface StorePlace {
    source: string;
    redis?: Redis;
    dataDir?: string;
    log: Log;
}

export interface Stores {
    /** Goes on in memory while Redis or the disk fails. */
    store: BackedStore;
    /** The same without that safety net, for work that should wait for them instead. */
    strictStore: Store;
}

const SHARE_IN_MEMORY = 1 / 16;

/** In Redis if there is one, or else in the folder, or else in memory. */
export function openStores({ source, redis, dataDir, log }: StorePlace): Stores {
    const storeIn = (database: Connection, share: number): Store =>
        createSqliteStore(database, { source, maxBytes: (shelf) => SHELF_MEGABYTES[shelf] * share * MEGABYTE });

    // It is never closed: it holds only memory, and a lookup can outlive its backend.
    const memory = { ...storeIn(openMemoryDatabase(), SHARE_IN_MEMORY), close: () => undefined };
    const inMemory = { store: { ...memory, failureCount: () => 0 }, strictStore: memory };
    const backedUp = (main: Store, place: string): Stores => ({
        store: withStandby(main, memory, ({ message }) =>
            log(`${place} failed: ${message}. Lookups go on from memory.`),
        ),
        strictStore: main,
    });

    if (redis) return backedUp(createRedisStore(redis, source), 'Redis');
    if (!dataDir) return inMemory;
    const place = `The store in ${dataDir}`;
    try {
        const database = openDatabaseIn(dataDir, (loss) => log(`${place} was damaged: ${loss}.`));
        return backedUp(storeIn(database, 1), place);
    } catch (error) {
        log(
            `${place} cannot be used: ${(error as Error).message}. It is left as it is, and lookups go on from memory. ` +
                `Mend that, or move the ${STORE_FILE} files away, or set DATA_DIR. Then start again.`,
        );
        return inMemory;
    }
}
