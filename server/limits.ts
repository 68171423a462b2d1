import { REQUEST_TIMEOUT_MS, SECOND_MS } from '@/config/limits';

export const BACKEND_LIMITS = {
    clientUnitsPerDay: 500,
    clientSearchesPerDay: 15,
    clientRequestsPerMinute: 600,
    chartUnitsPerDay: 4000,
    /** For all the calls of one lookup together, so that our reply beats the app's own timeout. */
    youtubeTimeoutMs: REQUEST_TIMEOUT_MS - 2 * SECOND_MS,
};

export type BackendLimits = typeof BACKEND_LIMITS;

/** The most IDs that one call takes, and the most results that one search gives. */
export const IDS_PER_CALL = 50;
