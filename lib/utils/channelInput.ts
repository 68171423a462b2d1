import { MAX_PASTE_LENGTH, MAX_RAW_WORD_LENGTH } from '@/config/limits';
import { CHANNEL_PROBLEMS, LINK_PROBLEMS } from '@/data/inputMessages';
import { accept, refuse } from '@/lib/utils/parsed';
import { findLinks, leadingId, type PastedLink } from '@/lib/utils/pastedLinks';
import { cleanPasted, countCharacters, foldWidth } from '@/lib/utils/text';
import { parseVideoLink } from '@/lib/utils/videoLinks';
import type { ChannelRef } from '@/types/channel.types';
import type { Parsed } from '@/types/input.types';

const CHANNEL_ID = /^UC[A-Za-z0-9_-]{22}$/;
const HANDLE = /^[\p{L}\p{N}_.·-][\p{L}\p{M}\p{N}_.·-]*$/u;
const LINK_ALONE = /^["'(<]?[\w/]\S*$/;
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

function judgeLink(link: PastedLink, standsAlone: boolean): Parsed<ChannelRef> {
    const [first = '', second] = link.path;
    const id = leadingId(second);
    if (link.site === 'other') return refuse(CHANNEL_PROBLEMS.otherSite);
    if (first === 'channel') return CHANNEL_ID.test(id) ? accept({ id }) : refuse(CHANNEL_PROBLEMS.cutOff);
    if (link.site === 'studio') return refuse(CHANNEL_PROBLEMS.studio);
    if (first === 'c' || first === 'user') return refuse(CHANNEL_PROBLEMS.legacy);
    if (!/^(@|%40)/.test(first)) return refuse(CHANNEL_PROBLEMS.notChannel);

    // A handle can end in a dot. In a sentence it is the full stop, unless the handle is one that is written with dots.
    const endsInDot = link.lostDot && !second;
    if (endsInDot && !standsAlone && first.includes('.')) return refuse(CHANNEL_PROBLEMS.lastDot);
    try {
        return judgeHandle(decodeURIComponent(first).trim() + (endsInDot && standsAlone ? '.' : ''));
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

    const verdicts = findLinks(text).map((link) => judgeLink(link, LINK_ALONE.test(text)));
    const channels = new Set(verdicts.flatMap((verdict) => (verdict.ok ? [channelKey(verdict.value)] : [])));
    if (channels.size > 1) return refuse(CHANNEL_PROBLEMS.twoChannels);

    const [firstVerdict] = verdicts;
    if (!firstVerdict) return judgeHandle(text);
    return (
        verdicts.find((verdict) => verdict.ok) ??
        (parseVideoLink(text).ok ? refuse(CHANNEL_PROBLEMS.video) : firstVerdict)
    );
}
