import { youtube, type MethodOptions } from '@googleapis/youtube';
import { fetch, type Dispatcher, type RequestInit } from 'undici';

import { CHART_SIZE } from '@/config/limits';
import { Failure } from '@/server/failure';
import { IDS_PER_CALL } from '@/server/limits';
import type { Log } from '@/server/log';
import { createBreaker } from '@/server/quota/breaker';
import { spentForToday } from '@/server/quota/quotaDay';
import { createDispatcher, nameOfFault, withSendNotice } from '@/server/youtube/connection';
import type { DataApi } from '@/server/youtube/dataApi.types';
import { NO_SUCH_CHART } from '@/server/youtube/emptyLists';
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

const fetchThrough = (dispatcher: Dispatcher): MethodOptions['fetchImplementation'] =>
    ((url: string, init: RequestInit) => fetch(url, { ...init, dispatcher })) as never;

export function createGoogleApi({ key, rootUrl, log }: GoogleApiOptions): DataApi {
    const dispatcher = createDispatcher();
    const api = youtube('v3');
    const breakers = { units: createBreaker(), searches: createBreaker() };
    const transport: MethodOptions = {
        rootUrl,
        headers: { 'x-goog-api-key': key },
        // A retry spends quota again, and a redirect would carry the key to another host.
        retry: false,
        redirect: 'error',
        validateStatus: () => true,
    };

    const call = (budget: Budget, signal: AbortSignal, send: (options: MethodOptions) => Promise<Answer>) =>
        breakers[budget].guard(async () => {
            let sent = false;
            const fetchImplementation = fetchThrough(withSendNotice(dispatcher, () => (sent = true)));
            // The library's error holds the request, key and all, so it goes no further.
            const { status, data } = await send({ ...transport, fetchImplementation, signal }).catch((error: Error) => {
                if (signal.aborted) log('YouTube did not answer in time.');
                else log(`The connection to YouTube failed: ${nameOfFault(error) ?? 'no cause was given'}.`);
                throw new Failure('youtube_unavailable', { costless: !sent });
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
                return isMissingChart(answer.data) ? { status: 200, data: NO_SUCH_CHART } : answer;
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
