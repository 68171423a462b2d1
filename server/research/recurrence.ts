import { findChannelNames, type ChannelTagged } from '@/lib/utils/channelNames';
import { toHashtag } from '@/lib/utils/hashtags';
import { countTags, type TagCount } from '@/lib/utils/tagCounts';
import type { VideoLookup } from '@/types/video.types';

export type RankingVideo = Pick<VideoLookup, 'title' | 'description' | 'tags' | 'channelId' | 'channelTitle'>;

/** Each channel counts once. Its further videos add less than one more, so boilerplate never beats agreement. */
export const recurrence = ({ channelCount, videos }: TagCount<unknown>): number =>
    channelCount + 1 - channelCount / videos.length;

/** Letters and digits only, so that spacing and punctuation do not tell two spellings apart. */
export const squash = (text: string): string => toHashtag(text)?.slice(1) ?? '';

/** The keys of the counts that name a channel. A channel that the term itself names is the user's own choice. */
export function otherChannelNames(term: string, counts: readonly TagCount<ChannelTagged>[]): Set<string> {
    const names = [...findChannelNames(counts)];
    const isAskedFor = (channelTitle: string): boolean =>
        findChannelNames(countTags([{ channelId: '', channelTitle, tags: [term] }])).size > 0;
    const others = new Set([...new Set(names.map(([, title]) => title))].filter((title) => !isAskedFor(title)));
    return new Set(names.flatMap(([key, title]) => (others.has(title) ? key : [])));
}
