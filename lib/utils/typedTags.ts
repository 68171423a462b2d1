import { MAX_PASTE_LENGTH, MY_TAGS } from '@/config/limits';
import { MY_TAGS_PROBLEMS } from '@/data/inputMessages';
import { accept, refuse } from '@/lib/utils/parsed';
import { tagKey } from '@/lib/utils/tagCounts';
import { cleanPasted, countCharacters } from '@/lib/utils/text';
import type { Parsed } from '@/types/input.types';

// The commas of other scripts' keyboards, and the breaks of a pasted column.
const BETWEEN_TAGS = /[,，、､،\r\n\t]/;
const QUOTED = /^["“](.*)["”]$/;

/** One tag, or a list of them with commas between. */
export function parseTagList(input: string): Parsed<string[]> {
    if (input.length > MAX_PASTE_LENGTH) return refuse(MY_TAGS_PROBLEMS.tooMuchText);
    const tags = input
        .split(BETWEEN_TAGS)
        .map((piece) => cleanPasted(piece).replace(QUOTED, '$1').replace(/\s+/g, ' ').trim());
    if (tags.some((tag) => countCharacters(tag) > MY_TAGS.maxTagLength)) return refuse(MY_TAGS_PROBLEMS.longTag);
    const usable = tags.filter((tag) => tagKey(tag));
    return usable.length ? accept(usable) : refuse(MY_TAGS_PROBLEMS.empty);
}
