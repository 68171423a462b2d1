import { HASHTAG_POOL_SIZE } from '@/config/limits';
import { hashtagsIn, normaliseHashtags } from '@/lib/utils/hashtags';
import { countTags } from '@/lib/utils/tagCounts';
import { countCharacters } from '@/lib/utils/text';
import { otherChannelNames, recurrence, squash, type RankingVideo } from '@/server/research/recurrence';

const LONGEST_READABLE = 30;
const WEIGHT = { written: 1.5, namesKeyword: 1.5, unwieldy: 0.2 };

/** The keyword's own hashtag, then the hashtags and tags of the ranking videos, best first. */
export function rankHashtags(keyword: string, videos: readonly RankingVideo[]): string[] {
    if (!videos.length) return [];
    const uses = videos.map((video) => {
        const written = hashtagsIn(`${video.title}\n${video.description}`);
        return { ...video, written, tags: [...written, ...normaliseHashtags(video.tags)] };
    });
    const written = new Set(uses.flatMap((use) => use.written));
    const counts = countTags(uses);
    const channelNames = otherChannelNames(keyword, counts);
    const stem = squash(keyword);

    const weigh = (hashtag: string): number =>
        (written.has(hashtag) ? WEIGHT.written : 1) *
        (hashtag.includes(stem) ? WEIGHT.namesKeyword : 1) *
        (countCharacters(hashtag) > LONGEST_READABLE ? WEIGHT.unwieldy : 1);

    // "#12" is an episode number, and YouTube makes no link of it.
    const ranked = counts
        .filter(({ key }) => /\p{L}/u.test(key) && !channelNames.has(key))
        .map((count) => ({ hashtag: count.tag, score: recurrence(count) * weigh(count.tag) }))
        .sort((a, b) => b.score - a.score)
        .map(({ hashtag }) => hashtag);
    return [...new Set([...normaliseHashtags([keyword]), ...ranked])].slice(0, HASHTAG_POOL_SIZE);
}
