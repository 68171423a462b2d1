import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEVICE_CACHE } from '@/config/limits';
import { FORMATS } from '@/lib/stores/formats';
import { createShelf, type Copies, type Shelf } from '@/lib/stores/shelf';
import { isPastRetention } from '@/lib/utils/dates';
import { cardThumbnailUrl } from '@/lib/utils/thumbnails';
import type { ChannelLookup } from '@/types/channel.types';
import type { HashtagChoices, HashtagSet } from '@/types/hashtags.types';
import type { KeywordResult } from '@/types/keywords.types';
import type { RisingReport } from '@/types/rising.types';
import type { ShelfEntry } from '@/types/shelf.types';
import type { Chart } from '@/types/trends.types';
import type { VideoLookup, VideoPreview } from '@/types/video.types';

/** What outlives a screen but not the app. */
export interface SessionMemory {
    /** Goes up each time that the cache is cleared, which empties the screens too. */
    clearCount: number;
    /** The list row that was last opened in Tags. */
    openedRow?: VideoPreview;
    /** Videos that were reported as not public, though a list may still have their rows. */
    goneIds?: ReadonlySet<string>;
    /** By keyword. */
    hashtagChoices: ReadonlyMap<string, HashtagChoices>;
}

export interface LookupCache {
    videos: Shelf<VideoLookup>;
    charts: Shelf<Chart>;
    rising: Shelf<RisingReport>;
    searches: Shelf<KeywordResult>;
    channels: Shelf<ChannelLookup>;
    /** In memory only. */
    hashtags: Copies<HashtagSet>;
    session: StoreApi<SessionMemory>;
    dropExpired(): Promise<void>;
    dropSamples(): Promise<void>;
    clear(): Promise<void>;
    /** Frees some space for the user's own work. False if there is no cache left to give up. */
    makeRoom(): Promise<boolean>;
    /** Takes in what another window stored under a key. */
    follow(key: string): void;
}

/** Every copy of YouTube data on the device. */
export function createLookupCache(): LookupCache {
    const videos = createShelf({
        name: 'video',
        format: FORMATS.video,
        ...DEVICE_CACHE.video,
        describe: (video) => ({
            title: video.title,
            subtitle: video.channelTitle,
            imageUrl: cardThumbnailUrl(video.thumbnails),
        }),
    });
    const charts = createShelf({ name: 'chart', format: FORMATS.chart, ...DEVICE_CACHE.chart });
    const rising = createShelf({ name: 'rising', format: FORMATS.rising, ...DEVICE_CACHE.rising });
    const searches = createShelf({ name: 'search', format: FORMATS.search, ...DEVICE_CACHE.search });
    const channels = createShelf({ name: 'channel', format: FORMATS.channel, ...DEVICE_CACHE.channel });
    const hashtagSets = new Map<string, HashtagSet>();
    const session = createStore<SessionMemory>(() => ({ clearCount: 0, hashtagChoices: new Map() }));

    // Cheapest to lose first: searches are scarce, and videos are the offline promise.
    const shelves = [rising, charts, channels, searches, videos];
    const keepOnly = async (test: (entry: ShelfEntry) => boolean): Promise<void> => {
        await Promise.all(shelves.map((shelf) => shelf.keepOnly(test)));
    };

    return {
        videos,
        charts,
        rising,
        searches,
        channels,
        hashtags: {
            read: async (keyword) => hashtagSets.get(keyword),
            save: async (keyword, set) => void hashtagSets.set(keyword, set),
            remove: async (keyword) => void hashtagSets.delete(keyword),
        },
        session,
        dropExpired() {
            hashtagSets.forEach((set, keyword) => isPastRetention(set.fetchedAt) && hashtagSets.delete(keyword));
            return keepOnly(() => true).catch(() => undefined);
        },
        dropSamples: () => keepOnly(({ sample }) => !sample).catch(() => undefined),
        clear() {
            hashtagSets.clear();
            session.setState(({ clearCount }) => ({ clearCount: clearCount + 1, hashtagChoices: new Map() }), true);
            return keepOnly(() => false);
        },
        async makeRoom() {
            for (const shelf of shelves) if (await shelf.makeRoom()) return true;
            return false;
        },
        follow: (key) => shelves.forEach((shelf) => shelf.follow(key)),
    };
}
