import { toHashtag } from '@/lib/utils/hashtags';
import type { TagCount } from '@/lib/utils/tagCounts';
import type { VideoLookup } from '@/types/video.types';

export type RankingVideo = Pick<VideoLookup, 'title' | 'description' | 'tags' | 'channelId' | 'channelTitle'>;

/** Each channel counts once. Its further videos add less than one more, so boilerplate never beats agreement. */
export const recurrence = ({ channelCount, videos }: TagCount<unknown>): number =>
    channelCount + 1 - channelCount / videos.length;

/** Letters and digits only, so that spacing and punctuation do not tell two spellings apart. */
export const squash = (text: string): string => toHashtag(text)?.slice(1) ?? '';

// A shorter name turns up inside ordinary words. Counting bytes lets two or three CJK characters qualify.
const DISTINCTIVE_NAME_BYTES = 6;
const MOST_OF_A_NAME = 0.75;

const mentions = (text: string, name: string): boolean =>
    (name.startsWith(text) && text.length >= name.length * MOST_OF_A_NAME) ||
    (Buffer.byteLength(name) >= DISTINCTIVE_NAME_BYTES && text.includes(name));

/** A test for phrases that name one of the ranking channels, other than a channel that the term itself names. */
export function channelNameTest(term: string, videos: readonly RankingVideo[]): (phrase: string) => boolean {
    const names = [...new Set(videos.map(({ channelTitle }) => squash(channelTitle.replace(/( - Topic|VEVO)$/, ''))))];
    const others = names.filter((name) => !squash(term).includes(name));
    return (phrase) => {
        const text = squash(phrase);
        const words = phrase.split(' ').map(squash);
        return others.some((name) => words.includes(name) || mentions(text, name));
    };
}
