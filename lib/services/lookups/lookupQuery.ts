import { onlineManager, type QueryFunctionContext } from '@tanstack/react-query';

import { MINUTE_MS } from '@/config/limits';
import { failureKind } from '@/lib/services/backend/lookupFailure';
import type { LookupSource } from '@/lib/services/lookups/lookupSources';
import { ageOf, isFresh } from '@/lib/utils/dates';
import type { FetchedRecord } from '@/types/record.types';

const CLOCK_SLACK_MS = 5 * MINUTE_MS;

export interface Found<T> {
    record?: T;
    /** The record is older than it should be, and nothing newer has come. */
    isOutdated: boolean;
}

export interface LookupQuery<T> {
    queryKey: string[];
    queryFn: (context: QueryFunctionContext) => Promise<Found<T>>;
}

/**
 * The offline-first rule: show the saved copy at once, then ask the backend if it is stale or the user insists.
 * A failure rejects and leaves the copy as the query's data, unless the backend says that the thing is gone.
 */
export function lookupQuery<T extends FetchedRecord>(
    source: LookupSource<T>,
    key: string,
    forced = false,
): LookupQuery<T> {
    const queryKey = ['lookup', source.subject, key];

    async function queryFn({ client }: QueryFunctionContext): Promise<Found<T>> {
        const saved = await source.copies.read(key);
        const copy = { record: saved, isOutdated: !!saved && !isFresh(saved.fetchedAt, source.freshForMs) };
        // A sample is always asked for again, since the backend may have been given a key.
        const isGoodEnough = !onlineManager.isOnline() || !(copy.isOutdated || saved?.sample);
        if (saved && isGoodEnough && !forced) return copy;
        client.setQueryData<Found<T>>(queryKey, (shown) => (saved ? copy : (shown ?? copy)));

        try {
            const record = await source.fetch(key, { saved, forced });
            void source.copies.save(key, record);
            return { record, isOutdated: ageOf(record.fetchedAt) > source.backendLifetimeMs + CLOCK_SLACK_MS };
        } catch (error) {
            if (failureKind(error) === 'notFound') {
                void source.copies.remove(key);
                client.setQueryData<Found<T>>(queryKey, { isOutdated: false });
            }
            throw error;
        }
    }

    return { queryKey, queryFn };
}
