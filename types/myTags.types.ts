import { z } from 'zod';

import { fetchedRecordSchema, instantSchema } from '@/types/record.types';

const sourceVideoSchema = z.object({
    videoId: z.string(),
    channelId: z.string(),
    /** The channel's name as its tags hold it, and absent if none does. */
    channelName: z.string().optional(),
    tags: z.array(z.string()),
    ...fetchedRecordSchema.pick({ fetchedAt: true, sample: true }).shape,
});

const tagChoiceSchema = z.object({
    tag: z.string(),
    isTicked: z.boolean(),
    origin: z.enum(['typed', 'trends', 'video']),
    /** The date of the YouTube data that the tag came from. */
    datedAt: instantSchema,
    sample: fetchedRecordSchema.shape.sample,
});

export const myTagsSchema = z.object({
    videos: z.array(sourceVideoSchema),
    /** What the user ticked, unticked or typed. */
    choices: z.array(tagChoiceSchema),
    /** The tags that the app ticked when the videos last changed. */
    picked: z.array(z.string()),
});

const soundEntries = <T>(entry: z.ZodType<T>): z.ZodType<T[]> =>
    z
        .array(z.unknown())
        .transform((entries) => entries.flatMap((value) => entry.safeParse(value).data ?? []))
        .catch([]);

/** What is left of a damaged list, so that one bad entry does not take the others with it. */
export const salvagedMyTagsSchema = z.object({
    videos: soundEntries(sourceVideoSchema),
    choices: soundEntries(tagChoiceSchema),
    picked: soundEntries(z.string()),
});

export type SourceVideo = z.infer<typeof sourceVideoSchema>;
export type TagChoice = z.infer<typeof tagChoiceSchema>;
export type MyTags = z.infer<typeof myTagsSchema>;
