import { MAX_SUGGESTIONS } from '@/config/limits';
import type { ChannelTagged } from '@/lib/utils/channelNames';
import { normaliseTerm, parseHashtagKeyword } from '@/lib/utils/searchTerms';
import { countTags, tagKey, type TagCount } from '@/lib/utils/tagCounts';
import { dangles, isFiller, isLoneWord, phrasesIn, stemsOf, wordsOf } from '@/server/research/phrases';
import { otherChannelNames, recurrence, type RankingVideo } from '@/server/research/recurrence';

const WEIGHT = { withTerm: 2.5, loneWord: 0.3, oneChannel: 0.3 };
const PIECE_SHARE = 0.75;
const LONGEST_RUN = 4;

type Count = TagCount<ChannelTagged>;

const countPhrases = (videos: readonly RankingVideo[], read: (video: RankingVideo) => string[]): Count[] =>
    countTags(videos.map((video) => ({ ...video, tags: read(video) })));

const wholeTags = ({ tags }: RankingVideo): string[] => tags.map(normaliseTerm);

// Runs one word too long to suggest are counted too, since they show which others are cut from a longer text.
const allPhrases = (video: RankingVideo): string[] => [
    ...wholeTags(video),
    ...[video.title, ...video.tags].flatMap((text) => phrasesIn(text, LONGEST_RUN + 1)),
];

/** For each run inside a longer phrase, the most channels that any such phrase has. */
function channelsOfWholes(phrases: readonly Count[]): Map<string, number> {
    const most = new Map<string, number>();
    for (const { key, channelCount } of phrases) {
        for (const piece of phrasesIn(key, LONGEST_RUN)) {
            if (piece !== key) most.set(piece, Math.max(channelCount, most.get(piece) ?? 0));
        }
    }
    return most;
}

function rankPhrases(term: string, videos: readonly RankingVideo[]): string[] {
    const termKey = tagKey(term);
    const asTag = new Map(countPhrases(videos, wholeTags).map((count) => [count.key, count]));
    const recurring = countPhrases(videos, allPhrases).filter((count) => count.videos.length > 1);
    // A name turns into a topic by being a whole tag, not by standing inside other channels' tags.
    const channelNames = otherChannelNames(term, [
        ...asTag.values(),
        ...recurring.filter(({ key }) => !asTag.has(key)),
    ]);
    const wholes = channelsOfWholes(recurring);

    function isKeyword({ key, channelCount }: Count): boolean {
        const taggingChannels = asTag.get(key)?.channelCount ?? 0;
        const { length } = wordsOf(key);
        // The longer a phrase, the more channels it takes to tell it from a copied title.
        if (length > channelCount + 2 || channelNames.has(key) || dangles(key)) return false;
        if (taggingChannels > 1) return true;
        if (isLoneWord(key) || length > LONGEST_RUN) return false;
        // What only one channel repeats is its boilerplate, unless it is a variation on the term.
        if (channelCount === 1) return taggingChannels === 1 && key.includes(termKey);
        // "cream cheese" is only a piece if it hardly appears without "frosting".
        if ((wholes.get(key) ?? 0) >= channelCount * PIECE_SHARE) return false;
        // A run with a number is mostly cut in the wrong place: "minecraft 100", "chapter 7 season".
        return taggingChannels === 1 || !/\d/.test(key);
    }

    function score(count: Count): number {
        const tagged = asTag.get(count.key);
        return (
            (recurrence(count) + (tagged ? recurrence(tagged) : 0)) *
            (count.key.includes(termKey) ? WEIGHT.withTerm : 1) *
            (isLoneWord(count.key) ? WEIGHT.loneWord : 1) *
            (count.channelCount > 1 ? 1 : WEIGHT.oneChannel)
        );
    }

    return recurring
        .filter(isKeyword)
        .sort((a, b) => score(b) - score(a))
        .map(({ key, tag }) => asTag.get(key)?.tag ?? tag);
}

/** The phrases that recur in the tags and titles of the videos that rank for a term, best first. */
export function suggestKeywords(term: string, videos: readonly RankingVideo[]): string[] {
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
        if (isFiller(phrase) || !parseHashtagKeyword(phrase).ok) continue;
        if (identities(phrase).some((identity) => taken.has(identity))) continue;
        identities(phrase).forEach((identity) => taken.add(identity));
        if (suggestions.push(phrase) === MAX_SUGGESTIONS) break;
    }
    return suggestions;
}
