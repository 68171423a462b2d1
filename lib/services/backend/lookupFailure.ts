import type { ErrorCode } from '@/types/api.types';
import type { FailureKind } from '@/types/lookup.types';

export class LookupFailure extends Error {
    constructor(readonly kind: FailureKind) {
        super(kind);
    }
}

export const failureKind = (error: unknown): FailureKind => (error instanceof LookupFailure ? error.kind : 'server');

const KIND_BY_CODE = new Map<string, FailureKind>([
    ['not_found', 'notFound'],
    ['too_fast', 'tooFast'],
    ['quota_spent', 'quota'],
    ['client_limit', 'quota'],
    ['needs_key', 'needsKey'],
    ['key_refused', 'keyRefused'],
    ['paced', 'paced'],
] satisfies [ErrorCode | 'paced', FailureKind][]);

/** What one of the backend's error codes, or its reason for an old record, means to the user. */
export const kindOfCode = (code: string): FailureKind => KIND_BY_CODE.get(code) ?? 'server';
