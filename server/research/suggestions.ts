import { MAX_SUGGESTIONS } from '@/config/limits';
import { normaliseTerm } from '@/lib/utils/searchTerms';
import { countTags } from '@/lib/utils/tagCounts';
import { channelNameTest, type RankingVideo } from '@/server/research/recurrence';

export function suggestKeywords(term: string, videos: readonly RankingVideo[]): string[] {
    const namesChannel = channelNameTest(term, videos);
    return countTags(videos)
        .filter((count) => count.channelCount > 1)
        .map(({ key }) => normaliseTerm(key))
        .filter((phrase) => phrase !== term && !namesChannel(phrase))
        .slice(0, MAX_SUGGESTIONS);
}
