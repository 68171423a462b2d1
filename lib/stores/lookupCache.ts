import { DEVICE_CACHE } from '@/config/limits';
import { createShelf, type Copies, type Shelf } from '@/lib/stores/shelf';
import { cardThumbnailUrl } from '@/lib/utils/thumbnails';
import { channelLookupSchema, type ChannelLookup } from '@/types/channel.types';
import type { HashtagSet } from '@/types/hashtags.types';
import { keywordResultSchema, type KeywordResult } from '@/types/keywords.types';
import type { ShelfEntry } from '@/types/shelf.types';
import { trackedChartSchema, type TrackedChart } from '@/types/trends.types';
import { videoLookupSchema, type VideoLookup } from '@/types/video.types';

export interface LookupCache {
    videos: Shelf<VideoLookup>;
    charts: Shelf<TrackedChart>;
    searches: Shelf<KeywordResult>;
    channels: Shelf<ChannelLookup>;
    /** In memory only. */
    hashtags: Copies<HashtagSet>;
    dropExpired(): Promise<void>;
    dropSamples(): Promise<void>;
    clear(): Promise<void>;
    /** Frees some space for the user's own work. False if there is no cache left to give up. */
    makeRoom(): Promise<boolean>;
}

/** Every copy of YouTube data on the device. */
export function createLookupCache(): LookupCache {
    const videos = createShelf({
        name: 'video',
        schema: () => videoLookupSchema,
        ...DEVICE_CACHE.video,
        describe: (video) => ({
            title: video.title,
            subtitle: video.channelTitle,
            imageUrl: cardThumbnailUrl(video.thumbnails),
        }),
    });
    const charts = createShelf({
        name: 'chart',
        schema: () => trackedChartSchema,
        ...DEVICE_CACHE.chart,
        describe: (chart) => ({ datedAt: chart.previous?.fetchedAt ?? chart.fetchedAt }),
    });
    const searches = createShelf({ name: 'search', schema: () => keywordResultSchema, ...DEVICE_CACHE.search });
    const channels = createShelf({ name: 'channel', schema: () => channelLookupSchema, ...DEVICE_CACHE.channel });
    const hashtagSets = new Map<string, HashtagSet>();

    // Cheapest to lose first: searches are scarce, and videos are the offline promise.
    const shelves = [charts, channels, searches, videos];
    const keepOnly = async (test: (entry: ShelfEntry) => boolean): Promise<void> => {
        await Promise.all(shelves.map((shelf) => shelf.keepOnly(test)));
    };

    return {
        videos,
        charts,
        searches,
        channels,
        hashtags: {
            read: async (keyword) => hashtagSets.get(keyword),
            save: async (keyword, set) => void hashtagSets.set(keyword, set),
            remove: async (keyword) => void hashtagSets.delete(keyword),
        },
        dropExpired: () => keepOnly(() => true).catch(() => undefined),
        dropSamples: () => keepOnly(({ sample }) => !sample).catch(() => undefined),
        clear() {
            hashtagSets.clear();
            return keepOnly(() => false);
        },
        async makeRoom() {
            for (const shelf of shelves) if (await shelf.makeRoom()) return true;
            return false;
        },
    };
}
