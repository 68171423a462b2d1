import { onlineManager, type QueryFunctionContext } from '@tanstack/react-query';

import { failureKind, kindOfCode } from '@/lib/services/backend/lookupFailure';
import type { LookupSource } from '@/lib/services/lookups/lookupSources';
import { isFresh, isNewer, isPastRetention } from '@/lib/utils/dates';
import type { FailureKind } from '@/types/lookup.types';
import type { FetchedRecord } from '@/types/record.types';

export interface Found<T> {
    record?: T;
    /** Why the backend had nothing newer. Only its word marks a record as old, since the phone's clock may be wrong. */
    heldBack?: FailureKind;
}

export interface LookupQuery<T> {
    queryKey: string[];
    queryFn: (context: QueryFunctionContext) => Promise<Found<T>>;
}

/** A sample is always asked for again, since the backend may have been given a key. */
export const isCurrent = <T extends FetchedRecord>(source: LookupSource<T>, key: string, copy: T): boolean =>
    isFresh(copy.fetchedAt, source.freshForMs) && !copy.sample && !source.isSuperseded?.(key, copy);

/**
 * The offline-first rule: show the saved copy at once, then ask the backend if the copy is stale or the query has
 * been invalidated, as it is by Refresh and by a failure. A failure rejects and leaves the copy as the query's data,
 * unless the backend says that the thing is gone.
 */
export function lookupQuery<T extends FetchedRecord>(source: LookupSource<T>, key: string): LookupQuery<T> {
    const queryKey = ['lookup', source.subject, key];

    async function queryFn({ client }: QueryFunctionContext): Promise<Found<T>> {
        const { isInvalidated, data: shown } = client.getQueryState<Found<T>>(queryKey) ?? {};
        const mustAsk = isInvalidated || (shown?.heldBack !== undefined && !source.isScarce);
        const saved = await source.copies.read(key);
        if (saved && !mustAsk && (isCurrent(source, key, saved) || !onlineManager.isOnline()))
            return { ...shown, record: saved };

        // Where the storage fails, what is on screen is the only copy.
        const copy = saved ?? (shown?.record && !isPastRetention(shown.record.fetchedAt) ? shown.record : undefined);
        client.setQueryData<Found<T>>(queryKey, { record: copy });
        try {
            const { staleReason, ...fields } = await source.fetch(key);
            const reply = fields as T;
            // A backend that falls back on its cache can answer with less than the device already has.
            const record = staleReason && copy && isNewer(copy, reply) ? copy : reply;
            // Clearing the cache meanwhile has reset the query, and must not be undone.
            if (client.getQueryState(queryKey)?.fetchStatus === 'fetching') void source.copies.save(key, record);
            return { record, heldBack: staleReason ? kindOfCode(staleReason) : undefined };
        } catch (error) {
            if (failureKind(error) === 'notFound') {
                void source.copies.remove(key);
                client.setQueryData<Found<T>>(queryKey, {});
            }
            throw error;
        }
    }

    return { queryKey, queryFn };
}
