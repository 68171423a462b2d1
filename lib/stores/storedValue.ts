import { disk, withRoom } from '@/lib/stores/disk';
import type { Format } from '@/lib/stores/formats';
import { createQueue } from '@/lib/stores/queue';
import type { SchemaPicker } from '@/types/schemas.types';

/** One value that the user owns. Both methods reject, changing nothing, when the storage fails. */
export interface StoredValue<T> {
    key: string;
    load(): Promise<void>;
    /** Takes effect once it is stored. A change that gives back what it was given writes nothing. */
    update(change: (current: T) => T): Promise<void>;
}

interface StoredValueOptions<T> {
    key: string;
    format: Format<T>;
    initial: T;
    /** For a damaged value: the parts of it that still read, and what stands in for the others. */
    salvage: SchemaPicker<Partial<T>>;
    afterLoss: T;
    publish: (value: T) => void;
    makeRoom: () => Promise<boolean>;
}

export function createStoredValue<T>(options: StoredValueOptions<T>): StoredValue<T> {
    const { key, format, initial, salvage, afterLoss, publish, makeRoom } = options;
    const enqueue = createQueue();

    async function read(): Promise<{ value: T; isDamaged: boolean }> {
        const value = await disk.read(key, format);
        if (value || !(await disk.has(key))) return { value: value ?? initial, isDamaged: false };
        const parts = await disk.read(key, { ...format, schema: salvage });
        return { value: { ...afterLoss, ...parts }, isDamaged: true };
    }

    return {
        key,
        load: () => enqueue(async () => publish((await read()).value)),
        update: (change) =>
            enqueue(async () => {
                // Reading again means that a failed load, or another window, is never overwritten.
                const { value, isDamaged } = await read();
                const next = change(value);
                if (next !== value) {
                    if (isDamaged) await withRoom(() => disk.setAside(key), makeRoom);
                    await withRoom(() => disk.write(key, format, next), makeRoom);
                }
                publish(next);
            }),
    };
}
