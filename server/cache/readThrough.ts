import { BACKEND_LIFETIME_MS } from '@/config/limits';
import type { Entry, EntryStore } from '@/server/cache/entryStore';
import { failedWith, Failure } from '@/server/failure';
import type { FetchedRecord } from '@/types/record.types';

/** Asks YouTube. Null means that it has no such thing. */
type Load = () => Promise<FetchedRecord | null>;

/** Reads give the record's JSON, ready to send, or null for "not found". Reads of one key share one load. */
export interface ReadThrough {
    /** A record within its lifetime. */
    fresh(key: string, load: Load): Promise<string | null>;
    /** The same, or an older record when YouTube fails or a budget refuses. */
    freshOrOlder(key: string, load: Load): Promise<string | null>;
    /** Keeps a record that arrived as part of another. */
    put(key: string, record: FetchedRecord): void;
    close(): void;
}

const toEntry = (record: FetchedRecord | null): Entry =>
    record
        ? { json: JSON.stringify(record), fetchedAt: Date.parse(record.fetchedAt) }
        : { json: null, fetchedAt: Date.now() };

export function createReadThrough(store: EntryStore, lifetimeMs: number): ReadThrough {
    const flights = new Map<string, Promise<string | null>>();

    function isFresh(entry: Entry): boolean {
        const age = Date.now() - entry.fetchedAt;
        return age >= 0 && age < (entry.json === null ? BACKEND_LIFETIME_MS.notFound : lifetimeMs);
    }

    async function refresh(key: string, load: Load): Promise<string | null> {
        const shared = await store.shared(key);
        if (shared) {
            const usable = isFresh(shared);
            // Even when stale, another backend's later word is the better fallback.
            if (usable || shared.fetchedAt > (store.local(key)?.fetchedAt ?? 0)) store.setLocal(key, shared);
            if (usable) return shared.json;
        }
        const entry = toEntry(await load());
        store.set(key, entry);
        return entry.json;
    }

    function fresh(key: string, load: Load): Promise<string | null> {
        const held = store.local(key);
        if (held && isFresh(held)) return Promise.resolve(held.json);

        const joined = flights.get(key);
        // The client who started the flight may be over its limit, which is no reason to refuse this one.
        if (joined) return joined.catch((error) => (failedWith(error, 'client_limit') ? fresh(key, load) : joined));

        const flight = refresh(key, load).finally(() => flights.delete(key));
        flights.set(key, flight);
        return flight;
    }

    return {
        fresh,
        freshOrOlder: (key, load) =>
            fresh(key, load).catch((error) => {
                // An old "not found" is no fallback: the video may have been published since.
                const older = store.local(key)?.json;
                if (older && error instanceof Failure) return older;
                throw error;
            }),
        put: (key, record) => store.set(key, toEntry(record)),
        close: store.close,
    };
}
