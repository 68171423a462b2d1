import { BACKEND_LIFETIME_MS } from '@/config/limits';
import type { Entry, EntryStore } from '@/server/cache/entryStore';
import { isWithin } from '@/server/clock';
import { failedWith, Failure } from '@/server/failure';
import type { Log } from '@/server/log';
import { reportEmptyList } from '@/server/youtube/emptyLists';
import type { ErrorCode } from '@/types/api.types';
import type { FetchedRecord } from '@/types/record.types';

/** Asks YouTube. Null means that it has no such thing. */
type Load<T> = () => Promise<T | null>;

/** Reads give null for "not found". Reads of one key share one load. */
export interface ReadThrough<T> extends Pick<EntryStore<T>, 'keepListed' | 'sweep'> {
    /** A record within its lifetime, or a paced one. */
    fresh(key: string, load: Load<T>): Promise<T | null>;
    /** The same, or an older record when YouTube fails or a budget refuses. */
    freshOrOlder(key: string, load: Load<T>): Promise<T | null>;
    /** Asks YouTube whatever is held. */
    reload(key: string, load: Load<T>): Promise<T | null>;
}

export interface Freshness<T> {
    lifetimeMs: number;
    /** The longer lifetime that applies while quota is scarce. */
    pacing?: { lifetimeMs: number; isScarce(): Promise<boolean> };
    /** For lists, which YouTube now and then sends empty by mistake. One that had rows is never replaced by that. */
    isEmpty?(record: T | null): boolean;
}

export function createReadThrough<T extends FetchedRecord>(
    entries: EntryStore<T>,
    { lifetimeMs, pacing, isEmpty }: Freshness<T>,
    log: Log,
): ReadThrough<T> {
    const flights = new Map<string, Promise<T | null>>();
    const emptyReplies = new WeakMap<Entry<T>, { repeated: boolean; at: number }>();
    // A reply is encoded once per object, so the same old record has to stay the same object.
    const staleCopies = new WeakMap<T, T>();

    const isFresh = ({ record, fetchedAt }: Entry<T>): boolean =>
        isWithin(fetchedAt, record ? lifetimeMs : BACKEND_LIFETIME_MS.notFound);

    function markStale(record: T, staleReason: ErrorCode | 'paced'): T {
        const known = staleCopies.get(record);
        const copy = known?.staleReason === staleReason ? known : { ...record, staleReason };
        staleCopies.set(record, copy);
        return copy;
    }

    async function replace(key: string, load: Load<T>, held?: Entry<T>): Promise<T | null> {
        const doubt = held && emptyReplies.get(held);
        // A list that has really gone would otherwise cost a call for every lookup.
        if (doubt?.repeated && isWithin(doubt.at, lifetimeMs)) throw new Failure('youtube_unavailable');

        const record = await load();
        if (held && isEmpty?.(record) && !isEmpty(held.record)) {
            emptyReplies.set(held, { repeated: !!doubt, at: Date.now() });
            throw reportEmptyList(log);
        }
        entries.keep(key, record);
        return record;
    }

    async function refresh(key: string, load: Load<T>): Promise<T | null> {
        const held = await entries.newest(key);
        if (held && isFresh(held)) return held.record;
        if (held?.record && pacing && isWithin(held.fetchedAt, pacing.lifetimeMs) && (await pacing.isScarce())) {
            return markStale(held.record, 'paced');
        }
        return replace(key, load, held);
    }

    function share(key: string, job: () => Promise<T | null>): Promise<T | null> {
        const joined = flights.get(key);
        // The client who started the flight may be over its limit, which is no reason to refuse this one.
        if (joined) return joined.catch((error) => (failedWith(error, 'client_limit') ? share(key, job) : joined));

        const flight = job().finally(() => flights.delete(key));
        flights.set(key, flight);
        return flight;
    }

    function fresh(key: string, load: Load<T>): Promise<T | null> {
        const held = entries.inMemory(key);
        return held && isFresh(held) ? Promise.resolve(held.record) : share(key, () => refresh(key, load));
    }

    return {
        fresh,
        freshOrOlder: (key, load) =>
            fresh(key, load).catch(async (error) => {
                if (!(error instanceof Failure)) throw error;
                // An old "not found" is no fallback: the video may have been published since.
                const older = (await entries.newest(key))?.record;
                if (!older) throw error;
                return markStale(older, error.code);
            }),
        reload: (key, load) => share(key, async () => replace(key, load, await entries.newest(key))),
        keepListed: entries.keepListed,
        sweep: entries.sweep,
    };
}
