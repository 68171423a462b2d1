import type { Redis } from 'ioredis';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { HOUR_MS, RETENTION_MS } from '@/config/limits';

const entrySchema = z.object({
    /** The record as it is sent, or null for "not found". */
    json: z.string().nullable(),
    fetchedAt: z.number(),
});

export type Entry = z.infer<typeof entrySchema>;

export interface EntryStore {
    /** The entry in this backend's memory. */
    local(key: string): Entry | undefined;
    /** The entry in Redis, if there is one and Redis answers. */
    shared(key: string): Promise<Entry | undefined>;
    setLocal(key: string, entry: Entry): void;
    set(key: string, entry: Entry): void;
    close(): void;
}

export interface StoreOptions {
    /** Sets this store's keys apart in Redis. */
    name: string;
    maxEntries: number;
    maxBytes: number;
    redis?: Redis;
}

const BYTES_PER_CHARACTER = 2;
const SWEEP_INTERVAL_MS = HOUR_MS;

// Entries go one sweep early, so that none is still held when its retention ends.
const timeLeft = (entry: Entry): number => entry.fetchedAt + RETENTION_MS - SWEEP_INTERVAL_MS - Date.now();
const ifRetained = (entry?: Entry): Entry | undefined => (entry && timeLeft(entry) > 0 ? entry : undefined);

export function createEntryStore({ name, maxEntries, maxBytes, redis }: StoreOptions): EntryStore {
    const memory = new LRUCache<string, Entry>({
        max: maxEntries,
        maxSize: maxBytes,
        sizeCalculation: ({ json }, key) => (key.length + (json?.length ?? 0)) * BYTES_PER_CHARACTER,
    });
    const sweeper = setInterval(() => {
        for (const [key, entry] of [...memory.entries()]) if (!ifRetained(entry)) memory.delete(key);
    }, SWEEP_INTERVAL_MS).unref();

    // Redis only saves quota, so a lookup never fails for it.
    return {
        local: (key) => ifRetained(memory.get(key)),
        async shared(key) {
            return redis
                ?.get(`${name}:${key}`)
                .then((text) => (text ? ifRetained(entrySchema.parse(JSON.parse(text))) : undefined))
                .catch(() => undefined);
        },
        setLocal: (key, entry) => void memory.set(key, entry),
        set(key, entry) {
            memory.set(key, entry);
            redis?.set(`${name}:${key}`, JSON.stringify(entry), 'PX', timeLeft(entry)).catch(() => undefined);
        },
        close: () => clearInterval(sweeper),
    };
}
