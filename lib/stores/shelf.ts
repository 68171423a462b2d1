import { createStore, type StoreApi } from 'zustand/vanilla';

import { disk, storedBytes, withRoom } from '@/lib/stores/disk';
import type { Format } from '@/lib/stores/formats';
import { createQueue } from '@/lib/stores/queue';
import { isPastRetention } from '@/lib/utils/dates';
import type { FetchedRecord } from '@/types/record.types';
import type { ShelfEntry } from '@/types/shelf.types';

/** Where a lookup keeps its copies. A copy is a convenience, so none of these rejects. */
export interface Copies<T> {
    read(key: string): Promise<T | undefined>;
    save(key: string, record: T): Promise<void>;
    remove(key: string): Promise<void>;
}

export interface Shelf<T> extends Copies<T> {
    /** Most recently used first, and undefined until loaded. Order stands in for time, so no clock can upset it. */
    index: StoreApi<ShelfEntry[] | undefined>;
    /** Drops the entries that fail the test, along with any that are past retention. */
    keepOnly(test: (entry: ShelfEntry) => boolean): Promise<void>;
    /** Drops the least recently used quarter. False if the shelf was empty. */
    makeRoom(): Promise<boolean>;
    /** Takes in what another window stored under a key. */
    follow(key: string): void;
}

interface ShelfOptions<T> {
    name: string;
    format: Format<T>;
    maxEntries: number;
    maxBytes: number;
    describe?: (record: T) => Partial<ShelfEntry>;
}

/** A bounded, least-recently-used cache on the device: a value per record, and an index that can be rebuilt. */
export function createShelf<T extends FetchedRecord>(options: ShelfOptions<T>): Shelf<T> {
    const { name, format, maxEntries, maxBytes, describe } = options;
    const indexKey = `index:${name}`;
    // The index shares its records' version, so that a new version has them all read and written again.
    const indexFormat: Format<ShelfEntry[]> = { version: format.version, schema: ({ shelfIndex }) => shelfIndex };
    const prefix = `cache:${name}:`;
    const index = createStore<ShelfEntry[] | undefined>(() => undefined);
    const enqueue = createQueue();
    const entries = (): ShelfEntry[] => index.getState() ?? [];
    const without = (key: string): ShelfEntry[] => entries().filter((entry) => entry.key !== key);

    const entryFor = (key: string, record: T): ShelfEntry => ({
        key,
        bytes: storedBytes(format, record),
        datedAt: record.fetchedAt,
        sample: record.sample,
        ...describe?.(record),
    });

    function withinBudget(wanted: ShelfEntry[]): ShelfEntry[] {
        let bytes = 0;
        return wanted
            .filter((entry) => !isPastRetention(entry.datedAt))
            .filter((entry, position) => position < maxEntries && (bytes += entry.bytes) <= maxBytes);
    }

    async function commit(wanted: ShelfEntry[]): Promise<void> {
        const kept = withinBudget(wanted);
        const keptKeys = new Set(kept.map(({ key }) => key));
        await disk.remove(
            [...entries(), ...wanted].filter(({ key }) => !keptKeys.has(key)).map(({ key }) => prefix + key),
        );
        index.setState(kept, true);
        // If this write is lost, the next load finds the records by their keys.
        await (kept.length ? disk.write(indexKey, indexFormat, kept) : disk.remove([indexKey])).catch(() => undefined);
    }

    /** Mends what a cut between two writes leaves: entries without a record, and records without an entry. */
    async function load(): Promise<void> {
        const unlisted = new Set((await disk.keys(prefix)).map((key) => key.slice(prefix.length)));
        const stored = unlisted.size ? ((await disk.read(indexKey, indexFormat)) ?? []) : [];
        const listed = stored.filter(({ key }) => unlisted.delete(key));
        const found: ShelfEntry[] = [];
        for (const key of unlisted) {
            const value = await disk.read(prefix + key, format);
            if (value) found.push(entryFor(key, value));
            await (value
                ? disk.write(prefix + key, format, value).catch(() => undefined)
                : disk.remove([prefix + key]));
        }
        const isSound = !found.length && withinBudget(listed).length === stored.length;
        if (isSound) index.setState(listed, true);
        else await commit([...found, ...listed]);
    }

    const whenLoaded = <Result>(task: () => Promise<Result>): Promise<Result> =>
        enqueue(async () => {
            if (!index.getState()) await load();
            return task();
        });
    const quietly = <Result>(task: () => Promise<Result>): Promise<Result | undefined> =>
        whenLoaded(task).catch(() => undefined);

    async function dropOldest(): Promise<boolean> {
        const count = entries().length;
        await commit(entries().slice(0, Math.floor(count * 0.75)));
        return count > 0;
    }

    const markUsed = (key: string): Promise<void> =>
        commit([...entries().filter((entry) => entry.key === key), ...without(key)]);

    return {
        index,
        read: (key) =>
            quietly(async () => {
                const entry = entries().find((candidate) => candidate.key === key);
                if (!entry) return undefined;
                const value = await disk.read(prefix + key, format);
                const record = isPastRetention(entry.datedAt) ? undefined : value;
                if (!record) await commit(without(key));
                // The reader does not wait for the new order to be written.
                else if (entries()[0] !== entry) void quietly(() => markUsed(key));
                return record;
            }),
        save: (key, record) =>
            quietly(async () => {
                const entry = entryFor(key, record);
                if (entry.bytes > maxBytes) return;
                await withRoom(() => disk.write(prefix + key, format, record), dropOldest);
                await commit([entry, ...without(key)]);
            }),
        remove: (key) => quietly(() => commit(without(key))),
        keepOnly: (test) =>
            whenLoaded(async () => {
                const kept = withinBudget(entries().filter(test));
                if (kept.length < entries().length) await commit(kept);
            }),
        makeRoom: async () => (await quietly(dropOldest)) ?? false,

        follow: (key) => void (key === indexKey && enqueue(load).catch(() => undefined)),
    };
}
