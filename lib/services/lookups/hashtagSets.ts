import { HASHTAG_POOL_SIZE, HASHTAG_SET_SIZE } from '@/config/limits';
import { padHashtags } from '@/lib/utils/hashtagPadding';
import { normaliseHashtags } from '@/lib/utils/hashtags';
import type { HashtagSet } from '@/types/hashtags.types';
import type { ResearchApi } from '@/types/services.types';

/** A full set: ask, ask once more for the remainder, then pad. Given `before`, it leads with what is not yet shown. */
export async function buildHashtagSet(api: ResearchApi, keyword: string, before?: HashtagSet): Promise<HashtagSet> {
    const exclude = before?.shown ?? [];
    const { tags, ...source } = await api.hashtags({ keyword, count: HASHTAG_SET_SIZE, exclude });
    const unseen = normaliseHashtags(tags).slice(0, HASHTAG_SET_SIZE);

    const count = HASHTAG_SET_SIZE - unseen.length;
    const more = count ? (await api.hashtags({ keyword, count, exclude: unseen })).tags : [];
    const found = normaliseHashtags([...unseen, ...more]).slice(0, HASHTAG_SET_SIZE);

    return {
        ...source,
        keyword,
        tags: [...found, ...padHashtags(keyword, found)],
        foundCount: found.length,
        // Once everything has been shown, the round starts again.
        shown: unseen.length ? [...new Set([...exclude, ...found])].slice(-HASHTAG_POOL_SIZE) : found,
        repeated: before && found.every((hashtag) => before.tags.includes(hashtag)),
    };
}
