import type { Redis } from 'ioredis';

import { STORE_VERSION } from '@/server/store/format';
import type { Store } from '@/server/store/store.types';

// A span rather than a date, since Redis has a clock of its own.
const timeLeft = (expiresAt: number): number => Math.max(1, Math.floor(expiresAt - Date.now()));

export function createRedisStore(redis: Redis, source: string): Store {
    const nameOf = (shelf: string, key: string): string => `v${STORE_VERSION}:${source}:${shelf}:${key}`;

    return {
        get: async (shelf, key) => (await redis.getBuffer(nameOf(shelf, key))) ?? undefined,
        async put(shelf, items) {
            await Promise.all(
                items.map(({ key, value, expiresAt }) =>
                    redis.set(nameOf(shelf, key), value, 'PX', timeLeft(expiresAt)),
                ),
            );
        },
        putNew: async (shelf, { key, value, expiresAt }) =>
            (await redis.set(nameOf(shelf, key), value, 'PX', timeLeft(expiresAt), 'NX')) === 'OK',
        count: async (key) => Number(await redis.get(nameOf('count', key))) || 0,
        async add(key, amount, expiresAt) {
            const name = nameOf('count', key);
            const replies = await redis.multi().incrby(name, amount).pexpire(name, timeLeft(expiresAt)).exec();
            const [error, count] = replies?.[0] ?? [];
            if (error) throw error;
            return Number(count);
        },
        // Redis deletes what has expired by itself.
        sweep: async () => undefined,
        close: () => redis.disconnect(),
    };
}
