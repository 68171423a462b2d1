import { LookupFailure } from '@/lib/services/backend/lookupFailure';
import { device } from '@/testing/device';
import { ago, BREAD, CAKE, CRUMB_CHANNEL, itemsOf, JP_ROWS, numbered, US_ROWS } from '@/testing/records';

const LATENCY_MS = 10;

/** A `ResearchApi` over fixed records. What it has no record of is a 404, and an offline phone never reaches it. */
export function createStandInApi() {
    const holds = [];

    async function answer(call, find) {
        if (device.isConnected === false) throw new LookupFailure('offline');
        const [method] = call;
        if (method !== 'health') api.calls.push(call);
        const failure = api.failures[method];
        const found = find();

        await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
        await holds.find(({ start }) => start.every((part, index) => part === call[index]))?.released;
        if (failure) throw new LookupFailure(failure);
        if (!found) throw new LookupFailure(api.samples ? 'needsKey' : 'notFound');
        return { fetchedAt: ago(0), ...(api.samples && { sample: true }), ...found };
    }

    const api = {
        videos: [BREAD, CAKE],
        channels: [CRUMB_CHANNEL],
        /** Rows by region, or by region and category as in `US/26`. */
        charts: { US: US_ROWS, JP: JP_ROWS },
        suggestions: ['sourdough starter', 'easy bread'],
        ranking: [BREAD, CAKE],
        hashtagPool: numbered('bake', 120),
        /** Set to act as a backend without a key. */
        samples: undefined,
        /** How each method fails, such as `{ video: 'timeout', suggest: 'quota' }`. */
        failures: {},
        /** Every lookup that reached the backend, as `[method, ...arguments]`. */
        calls: [],

        /** Holds back the replies to calls that start like this, until the returned function is called. */
        hold(...start) {
            let release;
            holds.push({ start, released: new Promise((resolve) => (release = resolve)) });
            return release;
        },

        video: (id) => answer(['video', id], () => api.videos.find(({ videoId }) => videoId === id)),
        channel: (q) =>
            answer(['channel', q], () => api.channels.find(({ handle, channelId }) => [handle, channelId].includes(q))),
        trends: (region, category) =>
            answer(['trends', region, category], () => {
                const rows = api.charts[category ? `${region}/${category}` : region];
                return rows && { region, category: category ?? null, items: itemsOf(rows) };
            }),
        suggest: (term) =>
            answer(['suggest', term], () => ({
                term,
                suggestions: api.suggestions,
                rankingVideoIds: api.ranking.map(({ videoId }) => videoId),
                videos: api.ranking.map((video) => ({ fetchedAt: ago(0), ...video })),
            })),
        hashtags: (request) =>
            answer(['hashtags', request], () => ({
                tags: api.hashtagPool.filter((tag) => !request.exclude?.includes(`#${tag}`)).slice(0, request.count),
            })),
        health: () => answer(['health'], () => ({ status: 'ok', samples: api.samples })),
    };
    return api;
}
