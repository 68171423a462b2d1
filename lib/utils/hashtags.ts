import { MAX_HASHTAG_LENGTH } from '@/config/limits';
import { countCharacters, foldCase, foldWidth } from '@/lib/utils/text';

// Unicode files these under marks, but they only turn the character before them into an emoji.
const EMOJI_MARKS = /[\uFE00-\uFE0F]|\u20E3/g;
const LETTERS_WITH_THEIR_MARKS = /[\p{L}\p{Nd}][\p{M}\u200C\u200D]*/gu;
const JOINERS = /\u200C|\u200D/g;

// Without its sign each of these is another word, so the sign is spelt as hashtags spell it.
const SPELT_SIGNS: readonly [sign: RegExp, word: string][] = [
    [/(?<=(?<![\p{sc=Latin}\d])[a-gj])[#♯]/giu, 'sharp'],
    [/(?<=[a-z])\+\+/gi, 'pp'],
    [/(?<=[a-z\d])\+(?![\p{sc=Latin}\d])/giu, 'plus'],
    [/(?<!\S)\.(?=net(?![a-z]))/gi, 'dot'],
];

// A # inside a word or a link starts no hashtag, and a joiner does not end one.
const WRITTEN_HASHTAG = /(?<![\w/&=])[#＃][\p{L}\p{M}\p{N}_\u200C\u200D]+(?:\+\+|#(?![\p{L}\p{N}]))?/gu;

/** Lower case, one leading #, and only letters, digits and their marks. Undefined where nothing is left. */
export function toHashtag(raw: string): string | undefined {
    const spelt = SPELT_SIGNS.reduce((text, [sign, word]) => text.replace(sign, word), foldWidth(raw));
    const kept = spelt.replace(EMOJI_MARKS, '').match(LETTERS_WITH_THEIR_MARKS);
    return kept ? `#${foldCase(kept.join('').replace(JOINERS, ''))}` : undefined;
}

/** The usable hashtags among raw tags, each once, in their first order. */
export function normaliseHashtags(rawTags: readonly string[]): string[] {
    const hashtags = rawTags.flatMap((raw) => toHashtag(raw) ?? []);
    return [...new Set(hashtags)].filter((hashtag) => countCharacters(hashtag) <= MAX_HASHTAG_LENGTH);
}

/** The hashtags that a creator wrote in a title or a description. */
export const hashtagsIn = (text: string): string[] => normaliseHashtags(text.match(WRITTEN_HASHTAG) ?? []);
