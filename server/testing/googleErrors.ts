/** Starts every message, so that tests can show that Google's words are never relayed. */
export const GOOGLE_MARKER = 'GOOGLE-SAYS';

const refusal = (code: number, reason: string, detail?: { reason: string; metadata?: object }) => ({
    status: code,
    body: {
        error: { code, message: `${GOOGLE_MARKER} ${reason}`, errors: [{ reason }], details: detail && [detail] },
    },
});

const rateLimit = (unit: string) =>
    refusal(429, 'rateLimitExceeded', { reason: 'RATE_LIMIT_EXCEEDED', metadata: { quota_unit: unit } });

/** The Data API's documented refusals. */
export const GOOGLE_ERRORS = {
    unitsSpent: refusal(403, 'quotaExceeded'),
    searchesSpent: rateLimit('1/d/{project}'),
    rateLimited: rateLimit('1/min/{project}'),
    keyInvalid: refusal(400, 'badRequest', { reason: 'API_KEY_INVALID' }),
    accessNotConfigured: refusal(403, 'accessNotConfigured', { reason: 'SERVICE_DISABLED' }),
    keyBlocked: refusal(403, 'forbidden', { reason: 'API_KEY_HTTP_REFERRER_BLOCKED' }),
    backendError: refusal(503, 'backendError'),
    invalidFilters: refusal(400, 'invalidFilters'),
    chartNotFound: refusal(400, 'videoChartNotFound'),
    notFound: refusal(404, 'notFound'),
};
