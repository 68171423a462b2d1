import { KEYWORD_LENGTH, MAX_RAW_WORD_LENGTH, TERM_LENGTH } from '@/config/limits';
import { TERM_PROBLEMS } from '@/data/inputMessages';
import { toHashtag } from '@/lib/utils/hashtags';
import { accept, refuse } from '@/lib/utils/parsed';
import { cleanPasted, countCharacters, foldCase, foldWidth } from '@/lib/utils/text';
import type { Parsed } from '@/types/input.types';

/** Searches are scarce, so every spelling of a term shares one. */
export const normaliseTerm = (input: string): string =>
    foldCase(foldWidth(cleanPasted(input)))
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .replace(/^[# ]+| $/g, '');

function parseWithin(input: string, length: { min: number; max: number }): Parsed<string> {
    if (input.length > MAX_RAW_WORD_LENGTH) return refuse(TERM_PROBLEMS.tooLong(length.max));
    const term = normaliseTerm(input);
    if (countCharacters(term) > length.max) return refuse(TERM_PROBLEMS.tooLong(length.max));
    if (cleanPasted(input) && !toHashtag(term)) return refuse(TERM_PROBLEMS.noLetters);
    if (countCharacters(term) < length.min) return refuse(TERM_PROBLEMS.tooShort(length.min));
    return accept(term);
}

export const parseSearchTerm = (input: string): Parsed<string> => parseWithin(input, TERM_LENGTH);

export const parseHashtagKeyword = (input: string): Parsed<string> => parseWithin(input, KEYWORD_LENGTH);

export const searchUrl = (term: string): string =>
    `https://www.youtube.com/results?search_query=${encodeURIComponent(term)}`;
