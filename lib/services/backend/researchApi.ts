import type { AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

import { backendUrl } from '@/lib/services/backend/backendAddress';
import { send } from '@/lib/services/backend/http';
import { LookupFailure } from '@/lib/services/backend/lookupFailure';
import { errorReplySchema, healthSchema, type ErrorCode } from '@/types/api.types';
import { channelLookupSchema } from '@/types/channel.types';
import { hashtagReplySchema, keywordResultSchema } from '@/types/keywords.types';
import type { FailureKind } from '@/types/lookup.types';
import type { ResearchApi } from '@/types/services.types';
import { chartSchema } from '@/types/trends.types';
import { videoLookupSchema } from '@/types/video.types';

// "Not found" removes a saved copy, so it takes the backend's own code and not just any 404.
const FAILURE_BY_CODE = new Map<string | undefined, FailureKind>([
    ['not_found', 'notFound'],
    ['too_fast', 'tooFast'],
    ['needs_key', 'needsKey'],
    ['key_refused', 'keyRefused'],
] satisfies [ErrorCode, FailureKind][]);

function refusalKind(status: number, body: unknown): FailureKind {
    const code = errorReplySchema.safeParse(body).data?.error.code;
    if (FAILURE_BY_CODE.has(code) || status === 429) return FAILURE_BY_CODE.get(code) ?? 'quota';
    return code || status >= 500 ? 'server' : 'badReply';
}

async function call<T>(schema: ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    const { status, data } = await send({ baseURL: backendUrl(), ...request });
    if (status !== 200) throw new LookupFailure(refusalKind(status, data));
    const reply = schema.safeParse(data);
    if (!reply.success) throw new LookupFailure('badReply');
    return reply.data;
}

export const backendResearchApi: ResearchApi = {
    video: (id) => call(videoLookupSchema, { url: '/video', params: { id } }),
    channel: (q) => call(channelLookupSchema, { url: '/channel', params: { q } }),
    trends: (region, category) => call(chartSchema, { url: '/trends', params: { region, category } }),
    suggest: (term) => call(keywordResultSchema, { url: '/suggest', params: { term } }),
    hashtags: (data) => call(hashtagReplySchema, { url: '/hashtags', method: 'POST', data }),
    health: () => call(healthSchema, { url: '/health' }),
};
