export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DEFAULT_PORT = 8787;
export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** YouTube's developer policies allow its data to be kept this long, on any machine. */
export const RETENTION_MS = 30 * DAY_MS;

/** How long the backend answers from its cache before it asks YouTube again. */
export const BACKEND_LIFETIME_MS = {
    video: HOUR_MS,
    channel: HOUR_MS,
    chart: 30 * MINUTE_MS,
    search: DAY_MS,
    notFound: 5 * MINUTE_MS,
} as const;

export const MAX_PASTE_LENGTH = 5000;
/** Normalising takes quadratic time on a run of combining marks, so a term, hashtag or handle is measured first. */
export const MAX_RAW_WORD_LENGTH = 500;
export const MAX_VIEWS = 100_000_000_000;
export const MAX_RPM = 1000;
export const MAX_EARNINGS = (MAX_VIEWS * MAX_RPM) / 1000;
export const MAX_LABEL_LENGTH = 100;
export const TAG_CHARACTER_LIMIT = 500;

export const CHART_SIZE = 50;
export const SHORT_VIDEO_SECONDS = 180;

/** Rising compares two spans of up to `spanDays` recorded days, once there are `firstDays` in all. */
export const RISING = { spanDays: 7, firstDays: 10 } as const;

export const TERM_LENGTH = { min: 2, max: 100 } as const;
export const MAX_SUGGESTIONS = 20;
export const RANKING_SIZE = 10;

export const KEYWORD_LENGTH = { min: 1, max: 60 } as const;
export const HASHTAG_SET_SIZE = 50;
/** The most hashtags the backend keeps for one keyword, and so the longest `exclude` list. */
export const HASHTAG_POOL_SIZE = 300;
export const MAX_HASHTAG_LENGTH = 100;

const KB = 1000;

/** What the device keeps. Together the budgets leave over 1 MB of Android's 6 MB for the user's own work. */
export const DEVICE_CACHE = {
    video: { maxEntries: 200, maxBytes: 3400 * KB, freshForMs: DAY_MS },
    chart: { maxEntries: 40, maxBytes: 900 * KB, freshForMs: BACKEND_LIFETIME_MS.chart },
    rising: { maxEntries: 10, maxBytes: 200 * KB, freshForMs: BACKEND_LIFETIME_MS.chart },
    search: { maxEntries: 20, maxBytes: 400 * KB, freshForMs: BACKEND_LIFETIME_MS.search },
    channel: { maxEntries: 30, maxBytes: 100 * KB, freshForMs: BACKEND_LIFETIME_MS.channel },
} as const;

export const MY_TAGS = { maxVideos: 50, maxOwnTags: 300, maxTagLength: 100 } as const;

export const DEFAULT_RPM = '1.5';
export const UNDO_MS = 5 * SECOND_MS;
export const DOUBLE_TAP_MS = 500;
export const RECENT_REGION_COUNT = 4;

export const INTERSTITIAL_GAP_MS = 4 * MINUTE_MS;
export const LOOKUPS_PER_INTERSTITIAL = 3;
export const REWARDED_AD_SECONDS = 5;
