import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';

import { useToolkit } from '@/context/toolkit';
import { afterPaint } from '@/lib/services/device/afterPaint';
import { failureKind } from '@/lib/services/backend/lookupFailure';
import { lookupQuery, type Found } from '@/lib/services/lookups/lookupQuery';
import type { LookupSource } from '@/lib/services/lookups/lookupSources';
import type { LookupStatus } from '@/types/lookup.types';
import type { FetchedRecord } from '@/types/record.types';

export interface Lookup<T> extends LookupStatus {
    record?: T;
    /** Call this as the user asks for a key, the current one included. It resolves with what was found. */
    start: (key: string) => Promise<T | undefined>;
    /** Refreshes a stale copy without counting as the user's lookup. */
    recheck: () => void;
}

const subscribeOnline = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);
const readOnline = (): boolean => onlineManager.isOnline();

/** The one way to look something up. Only the current key can fill the screen, however late other replies come. */
export function useLookup<T extends FetchedRecord>(source: LookupSource<T>, key: string | undefined): Lookup<T> {
    const { analytics, settings } = useToolkit();
    const queries = useQueryClient();
    const isOnline = useSyncExternalStore(subscribeOnline, readOnline);
    const revalidates = source.isScarce ? false : 'always';
    const { data, error, isFetching, refetch } = useQuery({
        ...lookupQuery(source, key ?? ''),
        enabled: key !== undefined,
        refetchOnReconnect: revalidates,
        refetchOnWindowFocus: revalidates,
    });

    // A double tap joins the run in flight, and counts once.
    const runs = useRef(new Map<string, Promise<T | undefined>>());

    function run(wanted: string, forced: boolean): Promise<T | undefined> {
        const { subject } = source;
        const succeed = ({ record }: Found<T>): T | undefined => {
            analytics.track({ name: 'lookup_finished', subject, outcome: 'success' });
            // The count only paces ads, so a full disk is no reason to trouble the user.
            afterPaint(
                () =>
                    void settings
                        .update(({ lookupCount }) => ({ lookupCount: lookupCount + 1 }))
                        .catch(() => undefined),
            );
            return record;
        };
        const fail = (reason: unknown): undefined => {
            analytics.track({ name: 'lookup_finished', subject, outcome: failureKind(reason) });
        };
        const running =
            runs.current.get(wanted) ??
            queries
                .fetchQuery({ ...lookupQuery(source, wanted, forced), staleTime: 0 })
                .then(succeed, fail)
                .finally(() => runs.current.delete(wanted));
        runs.current.set(wanted, running);
        return running;
    }

    const record = data?.record;
    const failure = error && !isFetching ? failureKind(error) : undefined;
    return {
        subject: source.subject,
        record,
        // Data is undefined for the instant that reading the device takes, which is too short for a skeleton.
        isLoading: isFetching && data !== undefined && !record,
        isFetching,
        failure: failure ?? (record && !isOnline ? 'offline' : undefined),
        savedCopyAt: data?.isOutdated || failure || !isOnline ? record?.fetchedAt : undefined,
        isSample: record?.sample === true,
        start: (wanted) => run(wanted, false),
        refresh: async () => (key === undefined ? undefined : run(key, true)),
        recheck: () => void (key !== undefined && refetch({ cancelRefetch: false })),
    };
}
