import type { TagCount } from '@/lib/utils/tagCounts';
import { toHashtag } from '@/lib/utils/hashtags';
import type { VideoLookup } from '@/types/video.types';

export type RankingVideo = Pick<VideoLookup, 'title' | 'description' | 'tags' | 'channelId' | 'channelTitle'>;

/** Each channel counts once. Its further videos add less than one more, so boilerplate never beats agreement. */
export const recurrence = ({ channelCount, videos }: TagCount<unknown>): number =>
    channelCount + 1 - channelCount / videos.length;

/** Letters and digits only, so that spacing and punctuation do not tell two spellings apart. */
export const squash = (text: string): string => toHashtag(text)?.slice(1) ?? '';

const SHORTEST_NAME_INSIDE = 5;

/** A test for phrases that name one of the ranking channels, other than a channel that the term itself names. */
export function channelNameTest(term: string, videos: readonly RankingVideo[]): (phrase: string) => boolean {
    const names = [...new Set(videos.map(({ channelTitle }) => squash(channelTitle.replace(/( - Topic|VEVO)$/, ''))))];
    const others = names.filter((name) => !squash(term).includes(name));
    return (phrase) => {
        const text = squash(phrase);
        return others.some((name) => (name.length < SHORTEST_NAME_INSIDE ? text === name : text.includes(name)));
    };
}
