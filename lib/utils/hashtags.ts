import { HASHTAG_SET_SIZE, MAX_HASHTAG_LENGTH } from '@/config/limits';
import { HASHTAG_PADDING_WORDS } from '@/data/hashtagPadding';
import { countCharacters, foldCase, narrowWidth } from '@/lib/utils/text';

// Unicode files these under marks, but they only turn the character before them into an emoji.
const EMOJI_MARKS = /[\uFE00-\uFE0F]|\u20E3/g;
const LETTERS_WITH_THEIR_MARKS = /[\p{L}\p{Nd}][\p{M}\u200C\u200D]*/gu;
const JOINERS = /\u200C|\u200D/g;

/** Lower case, one leading #, and only letters, digits and their marks. Undefined where nothing is left. */
export function toHashtag(raw: string): string | undefined {
    const kept = narrowWidth(raw).replace(EMOJI_MARKS, '').match(LETTERS_WITH_THEIR_MARKS);
    return kept ? `#${foldCase(kept.join('').replace(JOINERS, ''))}` : undefined;
}

/** The usable hashtags among raw tags, each once, in their first order. */
export function normaliseHashtags(rawTags: readonly string[]): string[] {
    const hashtags = rawTags.flatMap((raw) => toHashtag(raw) ?? []);
    return [...new Set(hashtags)].filter((hashtag) => countCharacters(hashtag) <= MAX_HASHTAG_LENGTH);
}

/** The fixed keyword combinations that bring `found` up to a full set. */
export function padHashtags(keyword: string, found: readonly string[]): string[] {
    const combinations = normaliseHashtags([keyword, ...HASHTAG_PADDING_WORDS.map((word) => keyword + word)]);
    return combinations.filter((hashtag) => !found.includes(hashtag)).slice(0, HASHTAG_SET_SIZE - found.length);
}
