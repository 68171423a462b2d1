import { useNavigation } from '@react-navigation/native';
import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { useToolkit } from '@/context/toolkit';
import { useComeback } from '@/hooks/lookup/useComeback';
import { failureKind } from '@/lib/services/backend/lookupFailure';
import { isCurrent, lookupQuery } from '@/lib/services/lookups/lookupQuery';
import type { LookupSource } from '@/lib/services/lookups/lookupSources';
import type { LookupStatus, RefreshOutcome } from '@/types/lookup.types';
import type { FetchedRecord } from '@/types/record.types';

export interface Lookup<T> extends LookupStatus {
    record?: T;
    /** Looks the same key up again, which reaches the backend only if the copy is stale. */
    repeat: () => void;
}

interface LookupOptions {
    /** A lookup that the user did not ask for is neither reported nor counted toward an ad. */
    isAskedFor?: boolean;
    /** Holds it back for now. It runs each time that the wait ends. */
    isWaiting?: boolean;
}

const subscribeOnline = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);
const readOnline = (): boolean => onlineManager.isOnline();

/** The one way to look something up: give it a key. Only the current key can fill the screen, however late replies come. */
export function useLookup<T extends FetchedRecord>(
    source: LookupSource<T>,
    key: string | undefined,
    { isAskedFor = false, isWaiting = false }: LookupOptions,
): Lookup<T> {
    const { analytics, adPacing } = useToolkit();
    const navigation = useNavigation();
    const queries = useQueryClient();
    const isOnline = useSyncExternalStore(subscribeOnline, readOnline);
    const query = lookupQuery(source, key ?? '');
    // A screen that is out of view fetches and stores nothing. It catches up when it comes back.
    const { data, error, isFetching, refetch } = useQuery({
        ...query,
        enabled: () => key !== undefined && !isWaiting && navigation.isFocused(),
    });

    const { subject } = source;
    const record = data?.record;
    const refusal = error ? failureKind(error) : undefined;
    const outcome = isFetching ? undefined : (refusal ?? (record && 'success'));
    const reported = useRef('');
    useEffect(() => {
        // Checking the same key again on a return to the screen is not another lookup.
        if (!isAskedFor || !outcome || reported.current === `${key} ${outcome}`) return;
        reported.current = `${key} ${outcome}`;
        analytics.track({ name: 'lookup_finished', subject, outcome });
        if (outcome === 'success') adPacing.noteLookup(`${subject} ${key}`);
    }, [isAskedFor, outcome, subject, key, analytics, adPacing]);

    // A double tap joins the run in flight.
    const repeat = (): void => void (key !== undefined && refetch({ cancelRefetch: false }));
    useComeback(() => {
        const neverArrived = refusal === 'offline' || refusal === 'unreachable';
        const isSettled = refusal
            ? refusal === 'notFound'
            : !data?.heldBack && record && isCurrent(source, key ?? '', record);
        if (source.isScarce ? neverArrived : !isSettled) repeat();
    });

    async function refresh(): Promise<RefreshOutcome> {
        if (key === undefined) return {};
        await queries.invalidateQueries({ queryKey: query.queryKey, refetchType: 'none' });
        const result = await refetch({ cancelRefetch: false });
        return {
            record: result.data?.record,
            failure: result.error ? failureKind(result.error) : result.data?.heldBack,
        };
    }

    const failure =
        (isFetching ? undefined : (refusal ?? data?.heldBack)) ?? (record && !isOnline ? 'offline' : undefined);
    return {
        subject,
        record,
        // Data is undefined for the instant that reading the device takes, which is too short for a skeleton.
        isLoading: isFetching && data !== undefined && !record,
        isFetching,
        failure,
        savedCopyAt: failure && record?.fetchedAt,
        isSample: record?.sample === true,
        refresh,
        repeat,
    };
}
