import type { FailureKind } from '@/types/lookup.types';

export class LookupFailure extends Error {
    constructor(readonly kind: FailureKind) {
        super(kind);
    }
}

export const failureKind = (error: unknown): FailureKind => (error instanceof LookupFailure ? error.kind : 'server');
