import { HASHTAG_POOL_SIZE } from '@/config/limits';
import { hashtagsIn, normaliseHashtags } from '@/lib/utils/hashtags';
import { countTags } from '@/lib/utils/tagCounts';
import { countCharacters } from '@/lib/utils/text';
import { channelNameTest, recurrence, squash, type RankingVideo } from '@/server/research/recurrence';

const LONGEST_READABLE = 30;
const WEIGHT = { written: 1.5, namesKeyword: 1.5, unwieldy: 0.2 };

/** The hashtags and tags of the ranking videos, as hashtags, best first. */
export function rankHashtags(keyword: string, videos: readonly RankingVideo[]): string[] {
    const uses = videos.map((video) => {
        const written = hashtagsIn(`${video.title}\n${video.description}`);
        return { channelId: video.channelId, written, tags: [...written, ...normaliseHashtags(video.tags)] };
    });
    const written = new Set(uses.flatMap((use) => use.written));
    const namesChannel = channelNameTest(keyword, videos);
    const stem = squash(keyword);

    const weigh = (hashtag: string): number =>
        (written.has(hashtag) ? WEIGHT.written : 1) *
        (hashtag.includes(stem) ? WEIGHT.namesKeyword : 1) *
        (countCharacters(hashtag) > LONGEST_READABLE || namesChannel(hashtag) ? WEIGHT.unwieldy : 1);

    // "#12" is an episode number, and YouTube makes no link of it.
    return countTags(uses)
        .filter(({ key }) => /\p{L}/u.test(key))
        .map((count) => ({ hashtag: count.tag, score: recurrence(count) * weigh(count.tag) }))
        .sort((a, b) => b.score - a.score)
        .slice(0, HASHTAG_POOL_SIZE)
        .map(({ hashtag }) => hashtag);
}
