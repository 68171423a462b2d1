import { MAX_PASTE_LENGTH, MY_TAGS } from '@/config/limits';
import { MY_TAGS_PROBLEMS } from '@/data/inputMessages';
import { accept, refuse } from '@/lib/utils/parsed';
import { tagKey } from '@/lib/utils/tagCounts';
import { cleanPasted, countCharacters } from '@/lib/utils/text';
import type { Parsed } from '@/types/input.types';

// The commas of other scripts' keyboards, the breaks of a pasted column, and the spaces in a run of hashtags.
const BETWEEN_TAGS = /[,，、､،\r\n\t]|\s(?=[#＃]\p{L})/u;
const OUTER_QUOTES = /^["“]|["”]$/g;

/** After a hashtag, every # starts another, as in `#fyp#2026`. Elsewhere it can be a number's, as in `day #1`. */
const splitHashtags = (piece: string): string[] =>
    /^[#＃]/.test(cleanPasted(piece)) ? piece.split(/(?=[#＃][\p{L}\p{N}])/u) : [piece];

/** One tag, or a list of them with commas between. */
export function parseTagList(input: string): Parsed<string[]> {
    if (input.length > MAX_PASTE_LENGTH) return refuse(MY_TAGS_PROBLEMS.tooMuchText);
    const tags = input
        .split(BETWEEN_TAGS)
        .flatMap(splitHashtags)
        .map((piece) => cleanPasted(piece).replace(OUTER_QUOTES, '').replace(/\s+/g, ' ').trim());
    if (tags.some((tag) => countCharacters(tag) > MY_TAGS.maxTagLength)) return refuse(MY_TAGS_PROBLEMS.longTag);
    const keys = tags.map(tagKey);
    const usable = tags.filter((_, index) => keys[index] && keys.indexOf(keys[index]) === index);
    return usable.length ? accept(usable) : refuse(MY_TAGS_PROBLEMS.empty);
}
