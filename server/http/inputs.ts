import { z } from 'zod';

import { HASHTAG_POOL_SIZE, HASHTAG_SET_SIZE, MAX_RAW_WORD_LENGTH } from '@/config/limits';
import { CHARTED_CATEGORIES } from '@/data/categories';
import { parseChannelInput } from '@/lib/utils/channelInput';
import { hasChart } from '@/lib/utils/regions';
import { parseHashtagKeyword, parseSearchTerm } from '@/lib/utils/searchTerms';
import { isVideoId } from '@/lib/utils/videoLinks';
import type { Parsed } from '@/types/input.types';

const text = z.string('Give it once, as text.');

/** A field that is judged by the same rule, and in the same words, as in the app. */
const judgedBy = <T>(parse: (input: string) => Parsed<T>) =>
    text.transform((input, context) => {
        const parsed = parse(input);
        if (parsed.ok) return parsed.value;
        context.addIssue(parsed.message);
        return z.NEVER;
    });

const CATEGORY_IDS = CHARTED_CATEGORIES.map(({ id }) => id);
const COUNT_RULE = `Use a whole number from 1 to ${HASHTAG_SET_SIZE}.`;
const EXCLUDE_RULE = `Use a list of at most ${HASHTAG_POOL_SIZE} hashtags.`;

export const videoQuery = z.object({ id: text.refine(isVideoId, 'Use an 11-character video ID.') });

export const channelQuery = z.object({ q: judgedBy(parseChannelInput) });

export const chartQuery = z.object({
    region: text.toUpperCase().refine(hasChart, 'Use the two-letter code of a region that has charts.'),
    category: z
        .enum(['', '0', ...CATEGORY_IDS], `Leave it out, or use one of ${CATEGORY_IDS.join(', ')}.`)
        .optional()
        .transform((id) => (id && id !== '0' ? id : null)),
});

export const suggestQuery = z.object({ term: judgedBy(parseSearchTerm) });

export const hashtagsBody = z.object(
    {
        keyword: judgedBy(parseHashtagKeyword),
        count: z.int(COUNT_RULE).min(1, COUNT_RULE).max(HASHTAG_SET_SIZE, COUNT_RULE),
        exclude: z
            .array(z.string(EXCLUDE_RULE).max(MAX_RAW_WORD_LENGTH, EXCLUDE_RULE), EXCLUDE_RULE)
            .max(HASHTAG_POOL_SIZE, EXCLUDE_RULE)
            .default([]),
    },
    'Send a JSON object with keyword and count.',
);
