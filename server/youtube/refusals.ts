import { z } from 'zod';

import { MINUTE_MS } from '@/config/limits';
import { Failure } from '@/server/failure';
import { spentForToday } from '@/server/quota/quotaDay';

export type Budget = 'units' | 'searches';

const refusalSchema = z.object({
    error: z.object({
        errors: z.array(z.object({ reason: z.string().optional() })).default([]),
        details: z
            .array(
                z.object({
                    reason: z.string().optional(),
                    metadata: z.object({ quota_unit: z.string().optional() }).optional(),
                }),
            )
            .default([]),
    }),
});

const KEY_PROBLEMS: [reason: RegExp, advice: string][] = [
    [/API_KEY_(INVALID|EXPIRED)|key(Invalid|Expired)/, 'the key is wrong or has expired. Check YOUTUBE_API_KEY'],
    [/accessNotConfigured|SERVICE_DISABLED/, 'the API is off. Enable YouTube Data API v3 in the key’s Google project'],
    [/API_KEY_\w+_BLOCKED|forbidden/, 'the key is blocked. Check that its restrictions allow this server and this API'],
];

/** Google's machine-readable reasons in one line. Its messages are never read, so they cannot be relayed. */
function reasonsOf(body: unknown): string {
    const { errors = [], details = [] } = refusalSchema.safeParse(body).data?.error ?? {};
    const reasons = [...errors, ...details].map(({ reason }) => reason);
    return [...reasons, ...details.map(({ metadata }) => metadata?.quota_unit)].join(' ');
}

export const isMissingChart = (body: unknown): boolean =>
    /\b(videoChartNotFound|notFound|invalidRegionCode)\b/.test(reasonsOf(body));

/** What the client is told about a refusal, and what the operator is. */
export function explainRefusal(status: number, body: unknown, budget: Budget): { failure: Failure; notice: string } {
    const reasons = reasonsOf(body);
    if (/quotaExceeded|dailyLimitExceeded|\b1\/d\//.test(reasons)) {
        const notice = `YouTube's daily ${budget} are spent until midnight Pacific time.`;
        return { failure: spentForToday('quota_spent'), notice };
    }
    if (status === 429 || /rateLimitExceeded/i.test(reasons)) {
        const failure = new Failure('too_fast', { retryAfterMs: MINUTE_MS });
        return { failure, notice: 'YouTube is limiting the rate of calls.' };
    }
    const [, advice] = KEY_PROBLEMS.find(([reason]) => reason.test(reasons)) ?? [];
    return advice
        ? { failure: new Failure('key_refused'), notice: `YouTube refused the API key: ${advice}.` }
        : { failure: new Failure('youtube_unavailable'), notice: `YouTube failed with status ${status}.` };
}
