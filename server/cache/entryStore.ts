import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { expiryOf } from '@/server/clock';
import { readJsonBytes, toJsonBytes } from '@/server/store/format';
import type { Shelf, Store, StoredItem } from '@/server/store/store.types';
import type { FetchedRecord } from '@/types/record.types';

export interface Entry<T> {
    /** Null for "not found". */
    record: T | null;
    fetchedAt: number;
}

/** The entries of one kind: the most used in this backend's memory, and all of them in the store. */
export interface EntryStore<T> {
    inMemory(key: string): Entry<T> | undefined;
    /** The later of that and the stored one, which another backend or an earlier run may have written. */
    newest(key: string): Promise<Entry<T> | undefined>;
    keep(key: string, record: T | null): void;
    /** Keeps records that came as part of another. They reach memory when someone asks for them. */
    keepListed(records: ReadonlyMap<string, T>): void;
    /** Drops what has expired from memory. */
    sweep(): void;
}

export interface EntryKind<T> {
    schema: z.ZodType<T>;
    shelf: Shelf;
    /** Where `keepListed` writes. Lists bring far more records than lookups do, and would push those out. */
    listedShelf?: Shelf;
    /** The most JSON that memory holds the records of. */
    memoryBytes: number;
}

const storedSchema = z.object({ record: z.unknown(), fetchedAt: z.number() });
/** What even a "not found" takes in memory. */
const ENTRY_BYTES = 200;

export function createEntryStore<T extends FetchedRecord>(store: Store, kind: EntryKind<T>): EntryStore<T> {
    const { shelf, listedShelf = shelf } = kind;
    const shelves = [...new Set([shelf, listedShelf])];
    const recordSchema = kind.schema.nullable();
    const memory = new LRUCache<string, Entry<T>>({ maxSize: kind.memoryBytes });

    const isRetained = ({ fetchedAt }: Entry<T>): boolean => expiryOf(fetchedAt) > Date.now();
    const toEntry = (record: T | null): Entry<T> => ({
        record,
        fetchedAt: record ? Date.parse(record.fetchedAt) : Date.now(),
    });
    const toItem = (key: string, entry: Entry<T>): StoredItem => ({
        key,
        value: toJsonBytes(entry),
        expiresAt: expiryOf(entry.fetchedAt),
    });
    const remember = (key: string, entry: Entry<T>, bytes: Buffer): void =>
        void memory.set(key, entry, { size: bytes.length + ENTRY_BYTES });

    let unwritten: StoredItem[] = [];
    /** One call to YouTube can answer 50 lookups, which then share one write. */
    function writeSoon(item: StoredItem): void {
        if (unwritten.push(item) > 1) return;
        process.nextTick(() => {
            void store.put(shelf, unwritten);
            unwritten = [];
        });
    }

    function inMemory(key: string): Entry<T> | undefined {
        const entry = memory.get(key);
        return entry && isRetained(entry) ? entry : undefined;
    }

    function takeIfNewer(key: string, bytes?: Buffer): void {
        const stored = readJsonBytes(bytes, storedSchema);
        if (!bytes || !stored || stored.fetchedAt <= (inMemory(key)?.fetchedAt ?? 0)) return;
        const { success, data } = recordSchema.safeParse(stored.record);
        if (success) remember(key, data ? toEntry(data) : { ...stored, record: null }, bytes);
    }

    return {
        inMemory,
        async newest(key) {
            const stored = await Promise.all(shelves.map((each) => store.get(each, key)));
            stored.forEach((bytes) => takeIfNewer(key, bytes));
            return inMemory(key);
        },
        keep(key, record) {
            const entry = toEntry(record);
            const item = toItem(key, entry);
            remember(key, entry, item.value);
            writeSoon(item);
        },
        keepListed(records) {
            records.forEach((_, key) => memory.delete(key));
            void store.put(
                listedShelf,
                [...records].map(([key, record]) => toItem(key, toEntry(record))),
            );
        },
        sweep() {
            for (const [key, entry] of [...memory.entries()]) if (!isRetained(entry)) memory.delete(key);
        },
    };
}
