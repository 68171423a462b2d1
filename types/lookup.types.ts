import type { FetchedRecord } from '@/types/record.types';

export type LookupSubject = 'video' | 'chart' | 'rising' | 'channel' | 'search' | 'hashtags' | 'thumbnails';

export type FailureKind =
    | 'offline'
    | 'unreachable'
    | 'timeout'
    | 'quota'
    | 'paced'
    | 'tooFast'
    | 'notFound'
    | 'needsKey'
    | 'keyRefused'
    | 'badReply'
    | 'server';

export interface RefreshOutcome {
    /** What is on screen afterwards, which after a failure is the saved copy. */
    record?: FetchedRecord;
    failure?: FailureKind;
}

/** Where a lookup stands, in the terms that every screen shows. */
export interface LookupStatus {
    subject: LookupSubject;
    /** Waiting for the backend with nothing to show yet. */
    isLoading: boolean;
    isFetching: boolean;
    failure?: FailureKind;
    /** When the record on screen was fetched, if it could not be confirmed as current. */
    savedCopyAt?: string;
    isSample: boolean;
    /** Asks the backend now, however fresh the saved copy is. */
    refresh: () => Promise<RefreshOutcome>;
}
