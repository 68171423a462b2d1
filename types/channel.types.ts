import { z } from 'zod';

import { countSchema, fetchedRecordSchema, imageUrlSchema, instantSchema } from '@/types/record.types';

export const channelLookupSchema = z.object({
    channelId: z.string(),
    handle: z.string().optional(),
    title: z.string(),
    description: z.string(),
    avatarUrl: imageUrlSchema.optional(),
    subscriberCount: countSchema.optional(),
    hiddenSubscribers: z.boolean(),
    viewCount: countSchema.optional(),
    videoCount: countSchema.optional(),
    publishedAt: instantSchema,
    ...fetchedRecordSchema.shape,
});

export type ChannelLookup = z.infer<typeof channelLookupSchema>;
export type ChannelRef = { handle: string } | { id: string };
