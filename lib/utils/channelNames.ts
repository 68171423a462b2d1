import type { TagCount, Tagged } from '@/lib/utils/tagCounts';
import { foldForMatching } from '@/lib/utils/text';

/** With this many channels using a name as a tag, it is a topic, as `minecraft` is. */
const CHANNELS_FOR_A_TOPIC = 3;
// YouTube and the labels add these to an artist's name.
const ADDED_TO_A_NAME = /( - Topic|VEVO)$/;
const LETTERS_AND_DIGITS = /[\p{L}\p{N}]\p{M}*/gu;

export interface ChannelTagged extends Tagged {
    channelTitle: string;
}

const bare = (text: string): string => foldForMatching(text).match(LETTERS_AND_DIGITS)?.join('') ?? '';
const nameOf = (channelTitle: string): string => bare(channelTitle.replace(ADDED_TO_A_NAME, ''));

/** A channel's name without case, spaces or punctuation, if one of these tags holds it. */
export function nameHeldBy(tags: readonly string[], channelTitle: string): string | undefined {
    const name = nameOf(channelTitle);
    return name && tags.some((tag) => bare(tag).includes(name)) ? name : undefined;
}

/**
 * The tags that hold the name of a channel whose video carries them, by key, each with that channel's title.
 * YouTube treats other people's names in tags as misleading, so the app never chooses one for the user.
 */
export function findChannelNames(counts: readonly TagCount<ChannelTagged>[]): Map<string, string> {
    const tags = counts.map(({ key, videos }) => ({ key, videos, text: bare(key) }));
    const channelsByText = new Map<string, Set<string>>();
    const nameByTitle = new Map<string, string>();
    for (const { text, videos } of tags) {
        const channels = channelsByText.get(text) ?? new Set<string>();
        channelsByText.set(text, channels);
        for (const { channelId, channelTitle } of videos) {
            channels.add(channelId);
            if (!nameByTitle.has(channelTitle)) nameByTitle.set(channelTitle, nameOf(channelTitle));
        }
    }

    const isNamedIn = (text: string, { channelTitle }: ChannelTagged): boolean => {
        const name = nameByTitle.get(channelTitle);
        return !!name && text.includes(name) && (channelsByText.get(name)?.size ?? 0) < CHANNELS_FOR_A_TOPIC;
    };
    return new Map(
        tags.flatMap(({ key, text, videos }) => {
            const owner = videos.find((video) => isNamedIn(text, video));
            return owner ? [[key, owner.channelTitle] as const] : [];
        }),
    );
}
