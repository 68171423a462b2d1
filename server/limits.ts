import { DAY_MS, REQUEST_TIMEOUT_MS, SECOND_MS } from '@/config/limits';
import type { Shelf } from '@/server/store/store.types';

export interface BackendLimits {
    dailyUnits: number;
    dailySearches: number;
    clientUnitsPerDay: number;
    clientSearchesPerDay: number;
    clientRequestsPerMinute: number;
    chartUnitsPerDay: number;
    /** For all the calls of one lookup together, so that our reply beats the app's own timeout. */
    youtubeTimeoutMs: number;
    /** How often the backend looks whether regular work is due. */
    clockCheckMs: number;
    /** How long open requests have to finish when the backend stops. */
    shutdownGraceMs: number;
}

/** What Google gives a new key. */
const STANDARD = { dailyUnits: 10_000, dailySearches: 100 };
const CHART_SHARE = 0.4;

export function limitsFor({
    dailyUnits = STANDARD.dailyUnits,
    dailySearches = STANDARD.dailySearches,
}: Partial<typeof STANDARD>): BackendLimits {
    return {
        dailyUnits,
        dailySearches,
        clientUnitsPerDay: 500,
        clientSearchesPerDay: 15,
        clientRequestsPerMinute: 600,
        // A budget set low paces harder, but only Google may say that the key is spent.
        chartUnitsPerDay: Math.max(dailyUnits, STANDARD.dailyUnits) * CHART_SHARE,
        youtubeTimeoutMs: REQUEST_TIMEOUT_MS - 2 * SECOND_MS,
        clockCheckMs: SECOND_MS,
        shutdownGraceMs: 2 * SECOND_MS,
    };
}

/** How old a record may grow while spending runs ahead of the clock. */
export const PACED_LIFETIME_MS = { lookup: DAY_MS, search: 7 * DAY_MS } as const;

export const MEGABYTE = 1024 * 1024;

/** The most that the embedded store keeps of each kind. */
export const SHELF_MEGABYTES: Record<Shelf, number> = {
    video: 128,
    listedVideo: 128,
    channel: 16,
    chart: 96,
    search: 8,
    topic: 64,
    chartDay: 768,
    note: 8,
};

/** The most IDs that one call takes, and the most results that one search gives. */
export const IDS_PER_CALL = 50;
