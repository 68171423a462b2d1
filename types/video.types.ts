import { z } from 'zod';

import {
    countSchema,
    fetchedRecordSchema,
    imageUrlSchema,
    instantSchema,
    type FetchedRecord,
} from '@/types/record.types';

export const thumbnailSchema = z.object({
    key: z.string(),
    url: imageUrlSchema,
    width: countSchema.optional(),
    height: countSchema.optional(),
});

/** What a video's own record and its row in a chart have in common. */
export const videoFactsSchema = z.object({
    videoId: z.string(),
    title: z.string(),
    channelTitle: z.string(),
    channelId: z.string(),
    tags: z.array(z.string()),
    viewCount: countSchema.optional(),
    publishedAt: instantSchema,
});

export const videoLookupSchema = z.object({
    ...videoFactsSchema.shape,
    description: z.string(),
    thumbnails: z.array(thumbnailSchema),
    ...fetchedRecordSchema.shape,
});

export type Thumbnail = z.infer<typeof thumbnailSchema>;
export type VideoFacts = z.infer<typeof videoFactsSchema>;
export type VideoLookup = z.infer<typeof videoLookupSchema>;

/** What a list row knows of a video: enough for a card until its full record arrives. */
export type VideoPreview = VideoFacts & FetchedRecord & { thumbUrl?: string };

/** A thumbnail that really loads, with its measured size. */
export type LoadedThumbnail = Required<Thumbnail>;
