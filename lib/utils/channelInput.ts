import { MAX_PASTE_LENGTH, MAX_RAW_WORD_LENGTH } from '@/config/limits';
import { CHANNEL_PROBLEMS, LINK_PROBLEMS } from '@/data/inputMessages';
import { accept, refuse } from '@/lib/utils/parsed';
import { findLinks, type PastedLink } from '@/lib/utils/pastedLinks';
import { cleanPasted, countCharacters, foldWidth } from '@/lib/utils/text';
import { parseVideoLink } from '@/lib/utils/videoLinks';
import type { ChannelRef } from '@/types/channel.types';
import type { Parsed } from '@/types/input.types';

const CHANNEL_ID = /^UC[A-Za-z0-9_-]{22}$/;
const HANDLE = /^[\p{L}\p{N}_.·-][\p{L}\p{M}\p{N}_.·-]*$/u;
const MAX_HANDLE_LENGTH = 30;

export const channelUrl = (channelId: string): string => `https://www.youtube.com/channel/${channelId}`;

/** One spelling per channel, which parses back to the same channel. Handles ignore case; IDs do not. */
export const channelKey = (channel: ChannelRef): string =>
    // Lowering İ adds a character, so it is left alone.
    'id' in channel ? channel.id : channel.handle.replace(/[^İ]+/g, (run) => run.toLowerCase());

function judgeHandle(text: string): Parsed<ChannelRef> {
    if (text.length > MAX_RAW_WORD_LENGTH) return refuse(CHANNEL_PROBLEMS.longHandle);
    const name = foldWidth(text).replace(/^@/, '').normalize('NFC');
    if (/\s/.test(name)) return refuse(CHANNEL_PROBLEMS.spaces);
    if (!HANDLE.test(name)) return refuse(CHANNEL_PROBLEMS.characters);
    if (countCharacters(name) > MAX_HANDLE_LENGTH) return refuse(CHANNEL_PROBLEMS.longHandle);
    return accept({ handle: `@${name}` });
}

function judgeLink(link: PastedLink): Parsed<ChannelRef> {
    const [first = '', second = ''] = link.path;
    if (link.site === 'other') return refuse(CHANNEL_PROBLEMS.otherSite);
    if (link.site === 'studio') return refuse(CHANNEL_PROBLEMS.studio);
    if (first === 'channel') return CHANNEL_ID.test(second) ? accept({ id: second }) : refuse(CHANNEL_PROBLEMS.cutOff);
    if (first === 'c' || first === 'user') return refuse(CHANNEL_PROBLEMS.legacy);
    if (!/^(@|%40)/.test(first)) return refuse(CHANNEL_PROBLEMS.notChannel);
    try {
        return judgeHandle(decodeURIComponent(first));
    } catch {
        return refuse(CHANNEL_PROBLEMS.cutOff);
    }
}

/** The one channel that a handle, a channel ID, a link or a share text names. */
export function parseChannelInput(input: string): Parsed<ChannelRef> {
    if (input.length > MAX_PASTE_LENGTH) return refuse(LINK_PROBLEMS.tooLong);
    const text = cleanPasted(input);
    if (!text) return refuse(CHANNEL_PROBLEMS.empty);
    if (CHANNEL_ID.test(text)) return accept({ id: text });

    const verdicts = findLinks(text).map(judgeLink);
    const channels = new Set(verdicts.flatMap((verdict) => (verdict.ok ? [channelKey(verdict.value)] : [])));
    if (channels.size > 1) return refuse(CHANNEL_PROBLEMS.twoChannels);

    const [firstVerdict] = verdicts;
    if (!firstVerdict) return judgeHandle(text);
    return (
        verdicts.find((verdict) => verdict.ok) ??
        (parseVideoLink(text).ok ? refuse(CHANNEL_PROBLEMS.video) : firstVerdict)
    );
}
