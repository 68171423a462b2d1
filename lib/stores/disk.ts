import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

import { loadSchemas } from '@/lib/services/device/loadSchemas';
import { watchOtherWindows } from '@/lib/services/device/otherWindows';
import type { Format } from '@/lib/stores/formats';

const NAMESPACE = 'creator-toolkit:';

const encode = <T>({ version }: Format<T>, data: T): string => JSON.stringify({ version, data });

function decode<T>(text: string, { version, alsoReads = [] }: Format<T>, schema: ZodType<T>): T | undefined {
    try {
        const stored = JSON.parse(text) as { version: number; data?: unknown };
        return [version, ...alsoReads].includes(stored.version) ? schema.parse(stored.data) : undefined;
    } catch {
        return undefined;
    }
}

export const storedBytes = <T>(format: Format<T>, data: T): number =>
    new TextEncoder().encode(encode(format, data)).length;

/** Versioned JSON values on the device. Each method rejects when the storage itself fails. */
export const disk = {
    async keys(prefix: string): Promise<string[]> {
        const all = await AsyncStorage.getAllKeys();
        return all.filter((key) => key.startsWith(NAMESPACE + prefix)).map((key) => key.slice(NAMESPACE.length));
    },

    async has(key: string): Promise<boolean> {
        return (await AsyncStorage.getItem(NAMESPACE + key)) !== null;
    },

    /** Undefined if the value is missing, damaged or of another version. */
    async read<T>(key: string, format: Format<T>): Promise<T | undefined> {
        const text = await AsyncStorage.getItem(NAMESPACE + key);
        return text === null ? undefined : decode(text, format, format.schema(await loadSchemas()));
    },

    write<T>(key: string, format: Format<T>, data: T): Promise<void> {
        return AsyncStorage.setItem(NAMESPACE + key, encode(format, data));
    },

    /** Calls back with each key that another window of the app changes. Returns the way to stop. */
    watch: (onChange: (key: string) => void): (() => void) =>
        watchOtherWindows((key) => key.startsWith(NAMESPACE) && onChange(key.slice(NAMESPACE.length))),

    async remove(keys: readonly string[]): Promise<void> {
        if (keys.length) await AsyncStorage.multiRemove(keys.map((key) => NAMESPACE + key));
    },

    /** Copies a value that cannot be read to a key of its own, where nothing overwrites it. */
    async setAside(key: string): Promise<void> {
        const text = await AsyncStorage.getItem(NAMESPACE + key);
        if (text === null) return;
        const copies = await disk.keys(`aside:${key}:`);
        await AsyncStorage.setItem(`${NAMESPACE}aside:${key}:${copies.length}`, text);
    },
};

/** Runs a write, and again after each `makeRoom` that freed something, until it succeeds or nothing is left. */
export async function withRoom(write: () => Promise<void>, makeRoom: () => Promise<boolean>): Promise<void> {
    try {
        await write();
    } catch (error) {
        if (!(await makeRoom())) throw error;
        await withRoom(write, makeRoom);
    }
}
