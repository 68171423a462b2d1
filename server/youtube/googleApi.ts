import { youtube, type MethodOptions } from '@googleapis/youtube';
import { EnvHttpProxyAgent, fetch, type Dispatcher, type RequestInit } from 'undici';

import { CHART_SIZE } from '@/config/limits';
import { Failure } from '@/server/failure';
import { IDS_PER_CALL } from '@/server/limits';
import type { Log } from '@/server/log';
import { createBreaker } from '@/server/quota/breaker';
import { spentForToday } from '@/server/quota/quotaDay';
import type { DataApi } from '@/server/youtube/dataApi.types';
import { explainRefusal, isMissingChart, type Budget } from '@/server/youtube/refusals';

interface GoogleApiOptions {
    key: string;
    rootUrl: string;
    log: Log;
}

interface Answer {
    status: number;
    data: unknown;
}

export const GOOGLE_API_URL = 'https://youtube.googleapis.com/';

const PARTS = ['snippet', 'statistics'];
const NO_CONNECTION = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ENETUNREACH|EHOSTUNREACH)$/;

/** Whether an error, or one of its causes, says that no connection was made. */
const neverLeft = ({ code = '', cause }: NodeJS.ErrnoException): boolean =>
    NO_CONNECTION.test(code) || (!!cause && neverLeft(cause as Error));

/** Connects as `HTTPS_PROXY` and `NO_PROXY` say. */
function createDispatcher(): Dispatcher {
    try {
        return new EnvHttpProxyAgent();
    } catch {
        throw new Error('HTTPS_PROXY and HTTP_PROXY must be http:// or https:// URLs.');
    }
}

export function createGoogleApi({ key, rootUrl, log }: GoogleApiOptions): DataApi {
    const dispatcher = createDispatcher();
    const api = youtube('v3');
    const breakers = { units: createBreaker(), searches: createBreaker() };
    const transport: MethodOptions = {
        rootUrl,
        headers: { 'x-goog-api-key': key },
        fetchImplementation: ((url: string, init: RequestInit) => fetch(url, { ...init, dispatcher })) as never,
        // A retry spends quota again, and a redirect would carry the key to another host.
        retry: false,
        redirect: 'error',
        validateStatus: () => true,
    };

    const call = (budget: Budget, signal: AbortSignal, send: (options: MethodOptions) => Promise<Answer>) =>
        breakers[budget].guard(async () => {
            // The library's error holds the request, key and all, so it goes no further.
            const { status, data } = await send({ ...transport, signal }).catch((error: Error) => {
                log(signal.aborted ? 'YouTube did not answer in time.' : 'The connection to YouTube failed.');
                throw new Failure('youtube_unavailable', { costless: neverLeft(error) });
            });
            if (status === 200) return data;
            const { failure, notice } = explainRefusal(status, data, budget);
            log(notice);
            throw failure;
        });

    return {
        videos: (ids, signal) =>
            call('units', signal, (options) => api.videos.list({ part: PARTS, id: [ids.join()] }, options)),

        chart: (region, category, signal) =>
            call('units', signal, async (options) => {
                const chart = { chart: 'mostPopular', regionCode: region, videoCategoryId: category ?? undefined };
                const part = [...PARTS, 'contentDetails'];
                const answer = await api.videos.list({ ...chart, part, maxResults: CHART_SIZE }, options);
                return isMissingChart(answer.data) ? { status: 200, data: { items: [] } } : answer;
            }),

        channel(channel, signal) {
            const filter = 'id' in channel ? { id: [channel.id] } : { forHandle: channel.handle };
            return call('units', signal, (options) => api.channels.list({ ...filter, part: PARTS }, options));
        },

        async search(term, signal) {
            // A search gives only IDs, so it would be wasted without a unit to read them with.
            if (breakers.units.isSpent()) throw spentForToday('quota_spent');
            const query = { q: term, part: ['snippet'], type: ['video'], regionCode: 'US', maxResults: IDS_PER_CALL };
            return call('searches', signal, (options) => api.search.list(query, options));
        },

        close: () => dispatcher.destroy(),
    };
}
