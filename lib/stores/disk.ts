import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

const NAMESPACE = 'creator-toolkit:';
const FORMAT_VERSION = 1;

const encode = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

function decode<T>(text: string, schema: ZodType<T>): T | undefined {
    try {
        const { version, data } = JSON.parse(text) as { version?: unknown; data?: unknown };
        return version === FORMAT_VERSION ? schema.parse(data) : undefined;
    } catch {
        return undefined;
    }
}

export const storedBytes = (data: unknown): number => new TextEncoder().encode(encode(data)).length;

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
    async read<T>(key: string, schema: ZodType<T>): Promise<T | undefined> {
        const text = await AsyncStorage.getItem(NAMESPACE + key);
        return text === null ? undefined : decode(text, schema);
    },

    write(key: string, data: unknown): Promise<void> {
        return AsyncStorage.setItem(NAMESPACE + key, encode(data));
    },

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
