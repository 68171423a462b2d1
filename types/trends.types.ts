import { z } from 'zod';

import { countSchema, fetchedRecordSchema, imageUrlSchema } from '@/types/record.types';
import { videoFactsSchema } from '@/types/video.types';

export const trendItemSchema = z.object({
    rank: z.int().positive(),
    ...videoFactsSchema.shape,
    thumbUrl: imageUrlSchema.optional(),
    categoryId: z.string().optional(),
    durationSeconds: countSchema,
    live: z.boolean(),
    /** Absent where the video was not in the chart on `previousDay`. */
    previousRank: z.int().positive().optional(),
});

export const chartSchema = z.object({
    region: z.string(),
    /** A YouTube category ID, or null for the overall chart. */
    category: z.string().nullable(),
    items: z.array(trendItemSchema),
    /** The last recorded quota day before this chart's own. */
    previousDay: z.iso.date().optional(),
    ...fetchedRecordSchema.shape,
});

export type TrendItem = z.infer<typeof trendItemSchema>;
export type Chart = z.infer<typeof chartSchema>;
