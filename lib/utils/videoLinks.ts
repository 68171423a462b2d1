import { MAX_PASTE_LENGTH } from '@/config/limits';
import { LINK_PROBLEMS } from '@/data/inputMessages';
import { accept, refuse } from '@/lib/utils/parsed';
import { findLinks, leadingId, queryValues, type PastedLink } from '@/lib/utils/pastedLinks';
import { cleanPasted } from '@/lib/utils/text';
import type { Parsed } from '@/types/input.types';

const VIDEO_PATHS = new Set(['shorts', 'embed', 'live']);
const CHANNEL_PATHS = new Set(['channel', 'c', 'user']);

export const isVideoId = (text: string): boolean => /^[A-Za-z0-9_-]{11}$/.test(text);

export const watchUrl = (videoId: string): string => `https://www.youtube.com/watch?v=${videoId}`;

export const shortUrl = (videoId: string): string => `https://youtu.be/${videoId}`;

const judgeId = (id: string): Parsed<string> => (isVideoId(id) ? accept(id) : refuse(LINK_PROBLEMS.brokenId));

function judgeLink(link: PastedLink): Parsed<string> {
    const [first = '', second] = link.path;
    if (link.site === 'other') return refuse(LINK_PROBLEMS.otherSite);
    if (link.site === 'studio') return refuse(LINK_PROBLEMS.studio);
    if (link.site === 'short') return second ? refuse(LINK_PROBLEMS.notVideo) : judgeId(leadingId(first));

    const watched = new Set(first === 'watch' ? queryValues(link, 'v').map((value) => leadingId(value)) : []);
    if (watched.size > 1) return refuse(LINK_PROBLEMS.twoVideos);
    const [watchedId] = watched;
    if (watchedId !== undefined) return judgeId(watchedId);

    // Both are 11 characters long, so they would pass for IDs.
    const id = leadingId(second);
    if (id === 'videoseries') return refuse(LINK_PROBLEMS.playlist);
    if (id === 'live_stream') return refuse(LINK_PROBLEMS.channel);
    if (VIDEO_PATHS.has(first)) return judgeId(id);
    if (first === 'playlist' || queryValues(link, 'list').length) return refuse(LINK_PROBLEMS.playlist);
    if (/^(@|%40)/.test(first) || CHANNEL_PATHS.has(first)) return refuse(LINK_PROBLEMS.channel);
    return refuse(LINK_PROBLEMS.notVideo);
}

/** The ID of the one video that a link, a share text or a bare ID names. */
export function parseVideoLink(input: string): Parsed<string> {
    if (input.length > MAX_PASTE_LENGTH) return refuse(LINK_PROBLEMS.tooLong);
    const text = cleanPasted(input);
    if (!text) return refuse(LINK_PROBLEMS.empty);
    if (isVideoId(text)) return accept(text);

    const links = findLinks(text);
    const ours = links.filter((link) => link.site !== 'other');
    const verdicts = (ours.length ? ours : links).map(judgeLink);
    const ids = new Set(verdicts.flatMap((verdict) => (verdict.ok ? [verdict.value] : [])));
    if (ids.size > 1) return refuse(LINK_PROBLEMS.twoVideos);

    const notLink = refuse(/^@\S+$/.test(text) ? LINK_PROBLEMS.channel : LINK_PROBLEMS.notLink);
    return verdicts.find((verdict) => verdict.ok) ?? verdicts[0] ?? notLink;
}
