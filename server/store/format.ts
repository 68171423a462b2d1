import { createHash } from 'node:crypto';
import type { z } from 'zod';

/** Of the tables, the keys and the values together. Every later release must open `fixtures/` of every earlier one. */
export const STORE_VERSION = 1;

export const STORE_FILE = 'store.sqlite';

/** Sets one Data API's records apart from another's. It is a hash because a URL can hold a password. */
export const sourceOf = (apiUrl: string): string =>
    createHash('sha256').update(new URL(apiUrl).href.replace(/\/+$/, '')).digest('hex').slice(0, 12);

export const toJsonBytes = (value: unknown): Buffer => Buffer.from(JSON.stringify(value));

/** A stored value, or undefined where it is missing or damaged. */
export function readJsonBytes<T>(
    bytes: Buffer | undefined,
    schema: z.ZodType<T>,
    unpack = (packed: Buffer): Buffer => packed,
): T | undefined {
    try {
        return bytes && schema.parse(JSON.parse(unpack(bytes).toString()));
    } catch {
        return undefined;
    }
}
