import { BACKEND_LIFETIME_MS } from '@/config/limits';
import { createEntryStore, type EntryKind } from '@/server/cache/entryStore';
import { createReadThrough, type Freshness, type ReadThrough } from '@/server/cache/readThrough';
import { MEGABYTE, PACED_LIFETIME_MS } from '@/server/limits';
import type { Log } from '@/server/log';
import type { Pacing, Use } from '@/server/quota/pacing';
import { searchRecordSchema, topicSchema, type SearchRecord, type Topic } from '@/server/research/topic.types';
import type { Store } from '@/server/store/store.types';
import { channelLookupSchema, type ChannelLookup } from '@/types/channel.types';
import type { FetchedRecord } from '@/types/record.types';
import { chartSchema, type Chart } from '@/types/trends.types';
import { videoLookupSchema, type VideoLookup } from '@/types/video.types';

export type Caches = {
    video: ReadThrough<VideoLookup>;
    channel: ReadThrough<ChannelLookup>;
    chart: ReadThrough<Chart>;
    search: ReadThrough<SearchRecord>;
    topic: ReadThrough<Topic>;
};

/**
 * Each kind has its own share of memory, so that a flood of videos cannot push out a scarce search.
 * The shares are small because V8 lets garbage grow to several times what is held, and the store is quick to read.
 */
export function createCaches(store: Store, { isScarce }: Pacing, log: Log): Caches {
    const cache = <T extends FetchedRecord>(kind: EntryKind<T> & Freshness<T>): ReadThrough<T> =>
        createReadThrough(createEntryStore(store, kind), kind, log);
    const pacedBy = (use: Use, lifetimeMs: number): Freshness<unknown>['pacing'] => ({
        lifetimeMs,
        isScarce: () => isScarce(use),
    });

    return {
        video: cache({
            schema: videoLookupSchema,
            shelf: 'video',
            listedShelf: 'listedVideo',
            memoryBytes: MEGABYTE,
            lifetimeMs: BACKEND_LIFETIME_MS.video,
            pacing: pacedBy('lookup', PACED_LIFETIME_MS.lookup),
        }),
        channel: cache({
            schema: channelLookupSchema,
            shelf: 'channel',
            memoryBytes: MEGABYTE / 2,
            lifetimeMs: BACKEND_LIFETIME_MS.channel,
            pacing: pacedBy('lookup', PACED_LIFETIME_MS.lookup),
        }),
        chart: cache({
            schema: chartSchema,
            shelf: 'chart',
            memoryBytes: 4 * MEGABYTE,
            lifetimeMs: BACKEND_LIFETIME_MS.chart,
            pacing: pacedBy('chart', PACED_LIFETIME_MS.lookup),
            isEmpty: (chart) => !chart,
        }),
        search: cache({
            schema: searchRecordSchema,
            shelf: 'search',
            memoryBytes: MEGABYTE / 4,
            lifetimeMs: BACKEND_LIFETIME_MS.search,
            isEmpty: (search) => !search?.videoIds.length,
        }),
        topic: cache({
            schema: topicSchema,
            shelf: 'topic',
            memoryBytes: 2 * MEGABYTE,
            lifetimeMs: BACKEND_LIFETIME_MS.search,
            pacing: pacedBy('search', PACED_LIFETIME_MS.search),
        }),
    };
}
