import { z } from 'zod';

import { countSchema, fetchedRecordSchema } from '@/types/record.types';
import { chartSchema } from '@/types/trends.types';
import { videoFactsSchema } from '@/types/video.types';

export const risingTagSchema = z.object({
    tag: z.string(),
    /** Distinct channels: in the later span for a rising tag, and over all the days for a common one. */
    channels: countSchema,
    /** Distinct channels in the earlier span, and 0 until there are two spans. */
    channelsBefore: countSchema,
    /** Distinct channels on each of `days`. */
    byDay: z.array(countSchema),
    videos: z.array(videoFactsSchema.pick({ videoId: true, title: true, channelTitle: true })),
});

export const risingReportSchema = z.object({
    ...chartSchema.pick({ region: true, category: true }).shape,
    /** The recorded quota days that were used, oldest first. */
    days: z.array(z.iso.date()),
    rising: z.array(risingTagSchema),
    common: z.array(risingTagSchema),
    ...fetchedRecordSchema.shape,
});

export type RisingTag = z.infer<typeof risingTagSchema>;
export type RisingReport = z.infer<typeof risingReportSchema>;
