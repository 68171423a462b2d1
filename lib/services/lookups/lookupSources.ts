import { BACKEND_LIFETIME_MS, DEVICE_CACHE } from '@/config/limits';
import { buildHashtagSet } from '@/lib/services/lookups/hashtagSets';
import type { LookupCache } from '@/lib/stores/lookupCache';
import type { Copies } from '@/lib/stores/shelf';
import { trackChart } from '@/lib/utils/movement';
import type { ChannelLookup } from '@/types/channel.types';
import type { HashtagSet } from '@/types/hashtags.types';
import type { KeywordResult } from '@/types/keywords.types';
import type { LookupSubject } from '@/types/lookup.types';
import type { ResearchApi } from '@/types/services.types';
import type { TrackedChart } from '@/types/trends.types';
import type { VideoLookup } from '@/types/video.types';

export interface LookupSource<T> {
    subject: LookupSubject;
    copies: Copies<T>;
    /** How long a copy is shown without asking the backend. */
    freshForMs: number;
    /** A reply older than this is the backend's own saved copy. */
    backendLifetimeMs: number;
    /** A scarce lookup is made only when the user asks, never on reconnecting or reopening. */
    isScarce?: boolean;
    fetch(key: string, context: { saved?: T; forced: boolean }): Promise<T>;
}

export interface LookupSources {
    video: LookupSource<VideoLookup>;
    chart: LookupSource<TrackedChart>;
    channel: LookupSource<ChannelLookup>;
    search: LookupSource<KeywordResult>;
    hashtags: LookupSource<HashtagSet>;
}

const lifetimesOf = (kind: keyof typeof DEVICE_CACHE): { freshForMs: number; backendLifetimeMs: number } => ({
    freshForMs: DEVICE_CACHE[kind].freshForMs,
    backendLifetimeMs: BACKEND_LIFETIME_MS[kind],
});

export const createLookupSources = (api: ResearchApi, cache: LookupCache): LookupSources => ({
    video: { subject: 'video', copies: cache.videos, ...lifetimesOf('video'), fetch: (id) => api.video(id) },
    channel: {
        subject: 'channel',
        copies: cache.channels,
        ...lifetimesOf('channel'),
        fetch: (key) => api.channel(key),
    },
    chart: {
        subject: 'chart',
        copies: cache.charts,
        ...lifetimesOf('chart'),
        async fetch(key, { saved }) {
            const [region = key, category] = key.split('/');
            return trackChart(saved, await api.trends(region, category));
        },
    },
    search: {
        subject: 'search',
        copies: cache.searches,
        ...lifetimesOf('search'),
        isScarce: true,
        fetch: (term) => api.suggest(term),
    },
    hashtags: {
        subject: 'hashtags',
        copies: cache.hashtags,
        ...lifetimesOf('search'),
        isScarce: true,
        fetch: (keyword, { saved, forced }) => buildHashtagSet(api, keyword, forced ? saved : undefined),
    },
});
