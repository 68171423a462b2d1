import { milliseconds } from 'date-fns/milliseconds';
import { parse as parseDuration } from 'tinyduration';
import { z } from 'zod';

import { SECOND_MS } from '@/config/limits';
import { cardThumbnailUrl } from '@/lib/utils/thumbnails';
import { isVideoId } from '@/lib/utils/videoLinks';
import type { ChannelLookup } from '@/types/channel.types';
import { countSchema, instantSchema, type FetchedRecord } from '@/types/record.types';
import type { TrendItem } from '@/types/trends.types';
import { thumbnailSchema, type VideoFacts, type VideoLookup } from '@/types/video.types';

// An odd figure or image is left out, rather than costing the user the whole record.
const figureSchema = z.string().regex(/^\d+$/).transform(Number).pipe(countSchema).optional().catch(undefined);
const imagesSchema = z
    .record(z.string(), thumbnailSchema.omit({ key: true }).optional().catch(undefined))
    .transform((images) => Object.entries(images).flatMap(([key, image]) => (image ? { key, ...image } : [])))
    .catch([]);

const snippetShape = {
    title: z.string(),
    description: z.string().default(''),
    publishedAt: instantSchema,
    thumbnails: imagesSchema,
};

/** With no match, some calls leave `items` out. Any other body without it is not YouTube's answer. */
export const listSchema = z.union([
    z.object({ items: z.array(z.unknown()) }).transform(({ items }) => items),
    z.object({ pageInfo: z.object({ totalResults: z.literal(0) }) }).transform((): unknown[] => []),
]);

export const identifiedSchema = z.object({ id: z.string() });

/** A search for videos can still bring channels and playlists, which stand for no video. */
export const searchHitSchema = z.union([
    z.object({ id: z.object({ videoId: z.string().refine(isVideoId) }) }).transform(({ id }) => [id.videoId]),
    z
        .object({ id: z.union([z.object({ channelId: z.string() }), z.object({ playlistId: z.string() })]) })
        .transform((): string[] => []),
]);

export const videoResourceSchema = identifiedSchema.extend({
    snippet: z.object({
        ...snippetShape,
        channelId: z.string(),
        channelTitle: z.string().default(''),
        tags: z.array(z.string()).default([]),
        categoryId: z.string().optional(),
        liveBroadcastContent: z.string().optional(),
    }),
    statistics: z.object({ viewCount: figureSchema }).optional(),
    contentDetails: z.object({ duration: z.string().optional() }).optional(),
});

export const channelResourceSchema = identifiedSchema.extend({
    snippet: z.object({ ...snippetShape, customUrl: z.string().optional() }),
    statistics: z
        .object({
            hiddenSubscriberCount: z.boolean().default(false),
            subscriberCount: figureSchema,
            viewCount: figureSchema,
            videoCount: figureSchema,
        })
        .prefault({}),
});

type VideoResource = z.infer<typeof videoResourceSchema>;
type ChannelResource = z.infer<typeof channelResourceSchema>;

const toFacts = ({ id, snippet, statistics }: VideoResource): VideoFacts => ({
    videoId: id,
    title: snippet.title,
    channelTitle: snippet.channelTitle,
    channelId: snippet.channelId,
    tags: snippet.tags,
    viewCount: statistics?.viewCount,
    publishedAt: snippet.publishedAt,
});

export const toVideoLookup = (video: VideoResource, stamp: FetchedRecord): VideoLookup => ({
    ...toFacts(video),
    description: video.snippet.description,
    thumbnails: video.snippet.thumbnails,
    ...stamp,
});

/** Zero where the length is not known, as for a stream or a premiere. */
function toSeconds(duration = ''): number {
    try {
        return Math.abs(Math.round(milliseconds(parseDuration(duration)) / SECOND_MS));
    } catch {
        return 0;
    }
}

export function toTrendItem(video: VideoResource, rank: number): TrendItem {
    const { thumbnails, categoryId, liveBroadcastContent: broadcast } = video.snippet;
    const duration = video.contentDetails?.duration;
    return {
        rank,
        ...toFacts(video),
        thumbUrl: cardThumbnailUrl(thumbnails),
        categoryId,
        durationSeconds: toSeconds(duration),
        live: broadcast === 'live' || (duration === 'P0D' && broadcast !== 'upcoming'),
    };
}

export const toChannelLookup = ({ id, snippet, statistics }: ChannelResource, stamp: FetchedRecord): ChannelLookup => ({
    channelId: id,
    // A custom URL from before handles has no @, and the same name as a handle can be someone else's.
    handle: snippet.customUrl?.startsWith('@') ? snippet.customUrl : undefined,
    title: snippet.title,
    description: snippet.description,
    avatarUrl: cardThumbnailUrl(snippet.thumbnails),
    subscriberCount: statistics.hiddenSubscriberCount ? undefined : statistics.subscriberCount,
    hiddenSubscribers: statistics.hiddenSubscriberCount,
    viewCount: statistics.viewCount,
    videoCount: statistics.videoCount,
    publishedAt: snippet.publishedAt,
    ...stamp,
});
