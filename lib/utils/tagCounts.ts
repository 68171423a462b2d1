import { TAG_CHARACTER_LIMIT } from '@/config/limits';
import { countCharacters, foldForMatching } from '@/lib/utils/text';

const LEADING_HASH = /^[#＃]/;

export interface Tagged {
    channelId: string;
    tags: readonly string[];
}

export interface TagCount<Video> {
    key: string;
    /** The spelling of the best-ranked video that uses it, without a # where any video has it so. */
    tag: string;
    videos: Video[];
    channelCount: number;
}

/** What counts as the same tag: case, width, spacing and a leading # do not tell two apart. Never shown. */
export const tagKey = (tag: string): string =>
    foldForMatching(tag)
        .replace(/\s+/g, ' ')
        .replace(/^[# ]+/, '');

export const isShared = ({ channelCount }: { channelCount: number }): boolean => channelCount > 1;

/** Every tag with the videos that use it: most videos first, then most channels, then first seen. */
export function countTags<Video extends Tagged>(videos: readonly Video[]): TagCount<Video>[] {
    const uses = new Map<string, { tag: string; videos: Set<Video>; channels: Set<string> }>();
    for (const video of videos) {
        for (const tag of video.tags) {
            const key = tagKey(tag);
            if (!key) continue;
            const use = uses.get(key) ?? { tag, videos: new Set<Video>(), channels: new Set<string>() };
            if (LEADING_HASH.test(use.tag) && !LEADING_HASH.test(tag)) use.tag = tag;
            use.videos.add(video);
            use.channels.add(video.channelId);
            uses.set(key, use);
        }
    }
    return [...uses]
        .map(([key, use]) => ({ key, tag: use.tag, videos: [...use.videos], channelCount: use.channels.size }))
        .sort((a, b) => b.videos.length - a.videos.length || b.channelCount - a.channelCount);
}

/** YouTube counts the commas between tags, and the quotes that it puts around a tag with a space. */
export const tagCharacters = (tags: readonly string[]): number =>
    countCharacters(tags.map((tag) => (tag.includes(' ') ? `"${tag}"` : tag)).join(','));

/** The longest run of leading tags that YouTube would accept on one video. */
export function leadingTagsThatFit(tags: readonly string[]): string[] {
    let used = -1;
    const firstOver = tags.findIndex((tag) => (used += tagCharacters([tag]) + 1) > TAG_CHARACTER_LIMIT);
    return tags.slice(0, firstOver < 0 ? undefined : firstOver);
}

export const joinTags = (tags: readonly string[]): string => tags.join(', ');
