import { z } from 'zod';

import { instantSchema } from '@/types/record.types';
import { trendItemSchema, type Chart } from '@/types/trends.types';
import { videoFactsSchema } from '@/types/video.types';

export type ChartRef = Pick<Chart, 'region' | 'category'>;

/** What movement and Rising need of one chart on one quota day. */
export const chartDaySchema = z.object({
    date: z.iso.date(),
    fetchedAt: instantSchema,
    ranks: z.array(z.tuple([videoFactsSchema.shape.videoId, trendItemSchema.shape.rank])),
    /** The videos that have tags, best ranked first. */
    videos: z.array(videoFactsSchema.pick({ videoId: true, title: true, channelId: true, channelTitle: true })),
    /** Each tag's key, its spelling and its places in `videos`. Folding a fortnight's tags anew would be slow. */
    tags: z.array(z.tuple([z.string(), z.string(), z.array(z.number())])),
});

export type ChartDay = z.infer<typeof chartDaySchema>;

export interface History {
    /** Keeps a chart as its day's, unless that day has one already. */
    record(chart: Chart): Promise<void>;
    /** Undefined for a gap. */
    day(chart: ChartRef, date: string): Promise<ChartDay | undefined>;
    /** A gap that is found while this rises may be a day that could not be reached. */
    failureCount(): number;
}
