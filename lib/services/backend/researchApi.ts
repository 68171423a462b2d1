import type { AxiosRequestConfig } from 'axios';

import { backendUrl } from '@/lib/services/backend/backendAddress';
import { send } from '@/lib/services/backend/http';
import { kindOfCode, LookupFailure } from '@/lib/services/backend/lookupFailure';
import { loadSchemas } from '@/lib/services/device/loadSchemas';
import type { FailureKind } from '@/types/lookup.types';
import type { SchemaPicker } from '@/types/schemas.types';
import type { ResearchApi } from '@/types/services.types';

// "Not found" removes a saved copy, so it takes the backend's own code and not just any 404.
function refusalKind(status: number, code: string | undefined): FailureKind {
    if (status === 429) return code === 'too_fast' ? 'tooFast' : 'quota';
    if (code) return kindOfCode(code);
    return status >= 500 ? 'server' : 'badReply';
}

async function call<T>(pick: SchemaPicker<T>, request: AxiosRequestConfig): Promise<T> {
    const { status, data } = await send({ baseURL: backendUrl(), ...request });
    const schemas = await loadSchemas();
    if (status !== 200)
        throw new LookupFailure(refusalKind(status, schemas.errorReply.safeParse(data).data?.error.code));
    const reply = pick(schemas).safeParse(data);
    if (!reply.success) throw new LookupFailure('badReply');
    return reply.data;
}

export const backendResearchApi: ResearchApi = {
    video: (id) => call(({ video }) => video, { url: '/video', params: { id } }),
    channel: (q) => call(({ channel }) => channel, { url: '/channel', params: { q } }),
    trends: (region, category) => call(({ chart }) => chart, { url: '/trends', params: { region, category } }),
    rising: (region, category) => call(({ rising }) => rising, { url: '/rising', params: { region, category } }),
    suggest: (term) => call(({ search }) => search, { url: '/suggest', params: { term } }),
    hashtags: (data) => call(({ hashtags }) => hashtags, { url: '/hashtags', method: 'POST', data }),
    health: () => call(({ health }) => health, { url: '/health' }),
};
