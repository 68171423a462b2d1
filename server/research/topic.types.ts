import { z } from 'zod';

import { keywordResultSchema } from '@/types/keywords.types';
import { fetchedRecordSchema } from '@/types/record.types';

export const searchRecordSchema = z.object({ videoIds: z.array(z.string()), ...fetchedRecordSchema.shape });

/** All that one search yields, for Keywords and Hashtags alike. */
export const topicSchema = z.object({ ...keywordResultSchema.shape, hashtags: z.array(z.string()) });

export type SearchRecord = z.infer<typeof searchRecordSchema>;
export type Topic = z.infer<typeof topicSchema>;
