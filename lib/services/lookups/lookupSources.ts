import { DEVICE_CACHE } from '@/config/limits';
import { buildHashtagSet } from '@/lib/services/lookups/hashtagSets';
import type { LookupCache } from '@/lib/stores/lookupCache';
import type { Copies } from '@/lib/stores/shelf';
import { readChartKey } from '@/lib/utils/chartKeys';
import { isNewer } from '@/lib/utils/dates';
import type { ChannelLookup } from '@/types/channel.types';
import type { HashtagSet } from '@/types/hashtags.types';
import type { KeywordResult } from '@/types/keywords.types';
import type { LookupSubject } from '@/types/lookup.types';
import type { RisingReport } from '@/types/rising.types';
import type { ResearchApi } from '@/types/services.types';
import type { Chart } from '@/types/trends.types';
import type { VideoLookup } from '@/types/video.types';

export interface LookupSource<T> {
    subject: LookupSubject;
    copies: Copies<T>;
    /** How long a copy is shown without asking the backend. */
    freshForMs: number;
    /** Whether the app has seen something newer than this copy. */
    isSuperseded?(key: string, copy: T): boolean;
    /** A scarce lookup reaches the backend only when the user asks. */
    isScarce?: boolean;
    fetch(key: string): Promise<T>;
}

export interface LookupSources {
    video: LookupSource<VideoLookup>;
    chart: LookupSource<Chart>;
    rising: LookupSource<RisingReport>;
    channel: LookupSource<ChannelLookup>;
    search: LookupSource<KeywordResult>;
    hashtags: LookupSource<HashtagSet>;
}

function videoSource(api: ResearchApi, { videos, session }: LookupCache): LookupSource<VideoLookup> {
    return {
        subject: 'video',
        freshForMs: DEVICE_CACHE.video.freshForMs,
        copies: {
            ...videos,
            remove(id) {
                session.setState(({ goneIds }) => ({ goneIds: new Set(goneIds).add(id) }));
                return videos.remove(id);
            },
        },
        isSuperseded(id, copy) {
            const { openedRow } = session.getState();
            return openedRow?.videoId === id && isNewer(openedRow, copy);
        },
        fetch: (id) => api.video(id),
    };
}

export const createLookupSources = (api: ResearchApi, cache: LookupCache): LookupSources => ({
    video: videoSource(api, cache),
    channel: {
        subject: 'channel',
        copies: cache.channels,
        freshForMs: DEVICE_CACHE.channel.freshForMs,
        fetch: (key) => api.channel(key),
    },
    chart: {
        subject: 'chart',
        copies: cache.charts,
        freshForMs: DEVICE_CACHE.chart.freshForMs,
        fetch: (key) => api.trends(...readChartKey(key)),
    },
    rising: {
        subject: 'rising',
        copies: cache.rising,
        freshForMs: DEVICE_CACHE.rising.freshForMs,
        isSuperseded: (_, { days }) => !days.length,
        fetch: (key) => api.rising(...readChartKey(key)),
    },
    search: {
        subject: 'search',
        copies: cache.searches,
        freshForMs: DEVICE_CACHE.search.freshForMs,
        isScarce: true,
        fetch: (term) => api.suggest(term),
    },
    hashtags: {
        subject: 'hashtags',
        copies: cache.hashtags,
        freshForMs: DEVICE_CACHE.search.freshForMs,
        isScarce: true,
        fetch: (keyword) => buildHashtagSet(api, keyword),
    },
});
