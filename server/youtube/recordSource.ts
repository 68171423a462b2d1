import type { z } from 'zod';

import { Failure } from '@/server/failure';
import type { Log } from '@/server/log';
import type { SearchRecord } from '@/server/research/topic.types';
import type { DataApi } from '@/server/youtube/dataApi.types';
import { NO_SUCH_CHART } from '@/server/youtube/emptyLists';
import {
    channelResourceSchema,
    identifiedSchema,
    listSchema,
    searchHitSchema,
    toChannelLookup,
    toTrendItem,
    toVideoLookup,
    videoResourceSchema,
} from '@/server/youtube/resources';
import type { ChannelLookup, ChannelRef } from '@/types/channel.types';
import type { FetchedRecord } from '@/types/record.types';
import type { Chart } from '@/types/trends.types';
import type { VideoLookup } from '@/types/video.types';

interface ChartWithVideos {
    chart: Chart;
    videos: VideoLookup[];
}

/** The Data API in the app's own records. Null means that YouTube has no such thing. */
export interface RecordSource {
    /** One result per ID, in order. A video that YouTube sent in a form we cannot read is a Failure. */
    videos(ids: readonly string[], signal: AbortSignal): Promise<(VideoLookup | Failure | null)[]>;
    chart(region: string, category: string | null, signal: AbortSignal): Promise<ChartWithVideos | 'empty' | null>;
    channel(channel: ChannelRef, signal: AbortSignal): Promise<ChannelLookup | null>;
    search(term: string, signal: AbortSignal): Promise<SearchRecord>;
}

export function createRecordSource({ api, sample, log }: { api: DataApi; sample: boolean; log: Log }): RecordSource {
    const stampNow = (): FetchedRecord => ({
        fetchedAt: new Date(Date.now()).toISOString(),
        ...(sample && { sample }),
    });

    function unreadable(): Failure {
        log('YouTube sent a reply that could not be read. Check YOUTUBE_API_URL and the network in between.');
        return new Failure('youtube_unavailable');
    }

    function itemsOf(body: unknown): unknown[] {
        const items = listSchema.safeParse(body).data;
        if (!items) throw unreadable();
        return items;
    }

    /** The readable items with their places. A list with none must not pass for an empty one. */
    function readRows<T>(body: unknown, schema: z.ZodType<T>): { item: T; rank: number }[] {
        const items = itemsOf(body);
        const rows = items.flatMap((raw, index) => {
            const item = schema.safeParse(raw).data;
            return item ? { item, rank: index + 1 } : [];
        });
        if (items.length && !rows.length) throw unreadable();
        return rows;
    }

    return {
        async videos(ids, signal) {
            const items = itemsOf(await api.videos(ids, signal));
            const byId = new Map(items.map((item) => [identifiedSchema.safeParse(item).data?.id, item]));
            const stamp = stampNow();
            return ids.map((id) => {
                // An item without an ID could be any of the missing ones.
                if (!byId.has(id) && !byId.has(undefined)) return null;
                const video = videoResourceSchema.safeParse(byId.get(id)).data;
                return video ? toVideoLookup(video, stamp) : unreadable();
            });
        },

        async chart(region, category, signal) {
            const body = await api.chart(region, category, signal);
            if (body === NO_SUCH_CHART) return null;
            const rows = readRows(body, videoResourceSchema);
            if (!rows.length) return 'empty';
            const stamp = stampNow();
            return {
                chart: { region, category, items: rows.map(({ item, rank }) => toTrendItem(item, rank)), ...stamp },
                videos: rows.map(({ item }) => toVideoLookup(item, stamp)),
            };
        },

        async channel(channel, signal) {
            const [row] = readRows(await api.channel(channel, signal), channelResourceSchema);
            return row ? toChannelLookup(row.item, stampNow()) : null;
        },

        async search(term, signal) {
            const rows = readRows(await api.search(term, signal), searchHitSchema);
            return { videoIds: [...new Set(rows.flatMap(({ item }) => item))], ...stampNow() };
        },
    };
}
