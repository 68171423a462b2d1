import type { ErrorCode } from '@/types/api.types';

const REPLIES: Record<ErrorCode, { status: number; message: string }> = {
    bad_input: { status: 400, message: 'The request could not be read.' },
    too_large: { status: 413, message: 'The request is too large.' },
    no_route: { status: 404, message: 'This backend has no such call.' },
    not_found: { status: 404, message: 'Not found.' },
    quota_spent: { status: 429, message: 'The daily YouTube quota is spent. It resets at midnight Pacific time.' },
    client_limit: {
        status: 429,
        message: 'This address has used its daily share. It resets at midnight Pacific time.',
    },
    too_fast: { status: 429, message: 'Too many requests. Try again shortly.' },
    needs_key: { status: 503, message: 'That is not in the sample data, so it needs an API key (YOUTUBE_API_KEY).' },
    key_refused: { status: 502, message: 'YouTube refused this backend’s API key. Its log says why.' },
    youtube_unavailable: { status: 502, message: 'YouTube did not give a usable answer. Try again.' },
    internal: { status: 500, message: 'The backend failed unexpectedly.' },
};

interface FailureDetails {
    message?: string;
    status?: number;
    retryAfterMs?: number;
    /** The call spent no quota: a budget refused it, or it never left for YouTube. */
    costless?: boolean;
}

/** An error that is safe to send: its words are always ours, never Google's or a library's. */
export class Failure extends Error {
    readonly code: ErrorCode;
    readonly status: number;
    readonly retryAfterMs?: number;
    readonly costless: boolean;

    constructor(code: ErrorCode, details: FailureDetails = {}) {
        super(details.message ?? REPLIES[code].message);
        this.code = code;
        this.status = details.status ?? REPLIES[code].status;
        this.retryAfterMs = details.retryAfterMs;
        this.costless = details.costless ?? false;
    }

    get body(): string {
        return JSON.stringify({ error: { code: this.code, message: this.message } });
    }
}

export const failedWith = (error: unknown, code: ErrorCode): boolean => error instanceof Failure && error.code === code;
