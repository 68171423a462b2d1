import { z } from 'zod';

import { countSchema, fetchedRecordSchema } from '@/types/record.types';
import { videoLookupSchema } from '@/types/video.types';

export const keywordResultSchema = z.object({
    term: z.string(),
    suggestions: z.array(z.string()),
    rankingVideoIds: z.array(z.string()),
    videos: z.array(videoLookupSchema),
    /** How many ranking videos the suggestions were drawn from. */
    videoCount: countSchema.optional(),
    ...fetchedRecordSchema.shape,
});

export const hashtagReplySchema = z.object({ tags: z.array(z.string()), ...fetchedRecordSchema.shape });

export type KeywordResult = z.infer<typeof keywordResultSchema>;
export type HashtagReply = z.infer<typeof hashtagReplySchema>;

export interface HashtagRequest {
    keyword: string;
    count: number;
    exclude?: string[];
}
