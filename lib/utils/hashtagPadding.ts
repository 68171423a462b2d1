import { HASHTAG_SET_SIZE } from '@/config/limits';
import { PADDING_WORDS } from '@/data/paddingWords';
import { normaliseHashtags, toHashtag } from '@/lib/utils/hashtags';

/** The fixed combinations of a keyword that bring `found` up to a full set, the keyword itself first. */
export function padHashtags(keyword: string, found: readonly string[]): string[] {
    const own = toHashtag(keyword) ?? '';
    const words = PADDING_WORDS.find(({ script }) => script.test(own))?.words ?? [];
    const unused = words.filter((word) => !own.includes(word.replace(/s$/, '')));
    // Numbers belong to every script, so they fill whatever the words cannot.
    const numbers = Array.from({ length: HASHTAG_SET_SIZE }, (_, index) => String(index + 1));

    return normaliseHashtags(['', ...unused, ...numbers].map((ending) => own + ending))
        .filter((hashtag) => !found.includes(hashtag))
        .slice(0, HASHTAG_SET_SIZE - found.length);
}
