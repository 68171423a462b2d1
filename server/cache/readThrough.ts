import { BACKEND_LIFETIME_MS } from '@/config/limits';
import type { Entry, EntryStore } from '@/server/cache/entryStore';
import { failedWith, Failure } from '@/server/failure';
import type { FetchedRecord } from '@/types/record.types';

export interface Read {
    key: string;
    lifetimeMs: number;
    /** Asks YouTube. Null means that it has no such thing. */
    load(): Promise<FetchedRecord | null>;
}

/** Reads give the record's JSON, ready to send, or null for "not found". */
export interface ReadThrough {
    /** A record within its lifetime. */
    fresh(read: Read): Promise<string | null>;
    /** The same, or an older record when YouTube fails or a budget refuses. */
    freshOrOlder(read: Read): Promise<string | null>;
    /** Keeps a record that arrived as part of another. */
    put(key: string, record: FetchedRecord): void;
}

const toEntry = (record: FetchedRecord | null): Entry =>
    record
        ? { json: JSON.stringify(record), fetchedAt: Date.parse(record.fetchedAt) }
        : { json: null, fetchedAt: Date.now() };

function isFresh(entry: Entry, { lifetimeMs }: Read): boolean {
    const age = Date.now() - entry.fetchedAt;
    return age >= 0 && age < (entry.json === null ? BACKEND_LIFETIME_MS.notFound : lifetimeMs);
}

export function createReadThrough(store: EntryStore): ReadThrough {
    const flights = new Map<string, Promise<string | null>>();

    async function refresh(read: Read): Promise<string | null> {
        const shared = await store.shared(read.key);
        if (shared) {
            const usable = isFresh(shared, read);
            const newer = shared.fetchedAt > (store.local(read.key)?.fetchedAt ?? 0);
            if (usable || newer) store.setLocal(read.key, shared);
            if (usable) return shared.json;
        }
        const entry = toEntry(await read.load());
        store.set(read.key, entry);
        return entry.json;
    }

    function fresh(read: Read): Promise<string | null> {
        const held = store.local(read.key);
        if (held && isFresh(held, read)) return Promise.resolve(held.json);

        const joined = flights.get(read.key);
        // The client who started the flight may be over its limit, which is no reason to refuse this one.
        if (joined) return joined.catch((error) => (failedWith(error, 'client_limit') ? fresh(read) : joined));

        const flight = refresh(read).finally(() => flights.delete(read.key));
        flights.set(read.key, flight);
        return flight;
    }

    return {
        fresh,
        freshOrOlder: (read) =>
            fresh(read).catch((error) => {
                // An old "not found" is no fallback: the video may have been published since.
                const older = store.local(read.key)?.json;
                if (older && error instanceof Failure) return older;
                throw error;
            }),
        put: (key, record) => store.set(key, toEntry(record)),
    };
}
