import { MAX_SUGGESTIONS } from '@/config/limits';
import { normaliseTerm, parseHashtagKeyword } from '@/lib/utils/searchTerms';
import { countTags, type TagCount } from '@/lib/utils/tagCounts';
import { isFiller, isLoneWord, phrasesIn, stemsOf, wordsOf } from '@/server/research/phrases';
import { channelNameTest, recurrence, type RankingVideo } from '@/server/research/recurrence';

const WEIGHT = { withTerm: 2.5, loneWord: 0.3, oneChannel: 0.3 };
const PIECE_SHARE = 0.75;

type Count = TagCount<unknown>;

const countPhrases = (videos: readonly RankingVideo[], read: (video: RankingVideo) => string[]): Count[] =>
    countTags(videos.map((video) => ({ channelId: video.channelId, tags: read(video) })));

const wholeTags = ({ tags }: RankingVideo): string[] => tags.map(normaliseTerm);

const allPhrases = (video: RankingVideo): string[] => [
    ...wholeTags(video),
    ...[video.title, ...video.tags].flatMap(phrasesIn),
];

/** "cream cheese" is only a piece if it hardly appears without "frosting". */
const isPiece = ({ key, channelCount }: Count, phrases: Count[]): boolean =>
    phrases.some(
        (whole) =>
            whole.key !== key &&
            whole.channelCount >= channelCount * PIECE_SHARE &&
            ` ${whole.key} `.includes(` ${key} `),
    );

function rankPhrases(term: string, videos: readonly RankingVideo[]): string[] {
    const asTag = new Map(countPhrases(videos, wholeTags).map((count) => [count.key, count]));
    const recurring = countPhrases(videos, allPhrases).filter((count) => count.videos.length > 1);

    function isKeyword(count: Count): boolean {
        const { key, channelCount } = count;
        const taggingChannels = asTag.get(key)?.channelCount ?? 0;
        // The longer a phrase, the more channels it takes to tell it from a copied title.
        if (wordsOf(key).length > channelCount + 2) return false;
        if (taggingChannels > 1) return true;
        if (isLoneWord(key)) return false;
        // What only one channel repeats is its boilerplate, unless it is a variation on the term.
        if (channelCount === 1) return taggingChannels === 1 && key.includes(term);
        // A number that ends a run of words mostly belongs to the next word, as in "minecraft 100 days".
        return !isPiece(count, recurring) && (taggingChannels === 1 || !/\d$/.test(key));
    }

    function score(count: Count): number {
        const tagged = asTag.get(count.key);
        return (
            (recurrence(count) + (tagged ? recurrence(tagged) : 0)) *
            (count.key.includes(term) ? WEIGHT.withTerm : 1) *
            (isLoneWord(count.key) ? WEIGHT.loneWord : 1) *
            (count.channelCount > 1 ? 1 : WEIGHT.oneChannel)
        );
    }

    return recurring
        .filter(isKeyword)
        .sort((a, b) => score(b) - score(a))
        .map(({ key }) => key);
}

/** The phrases that recur in the tags and titles of the videos that rank for a term, best first. */
export function suggestKeywords(term: string, videos: readonly RankingVideo[]): string[] {
    const namesChannel = channelNameTest(term, videos);
    const termStems = stemsOf(term);
    // Two phrases are the same if they differ only in spacing, or add the same words to the term in any order.
    const identities = (phrase: string): string[] => {
        const stems = stemsOf(phrase);
        const added = new Set(stems.filter((stem) => !termStems.includes(stem)));
        return [stems.join(''), [...added].sort().join('')];
    };

    const taken = new Set(identities(term));
    const suggestions: string[] = [];
    for (const phrase of rankPhrases(term, videos)) {
        // Each suggestion offers "Make hashtags", so it has to be a valid keyword.
        if (isFiller(phrase) || namesChannel(phrase) || !parseHashtagKeyword(phrase).ok) continue;
        if (identities(phrase).some((identity) => taken.has(identity))) continue;
        identities(phrase).forEach((identity) => taken.add(identity));
        if (suggestions.push(phrase) === MAX_SUGGESTIONS) break;
    }
    return suggestions;
}
