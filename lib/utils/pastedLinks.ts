export interface PastedLink {
    site: 'youtube' | 'short' | 'studio' | 'other';
    /** The path's segments, still percent-encoded. */
    path: string[];
    query: string;
}

const SITE_BY_HOST = new Map<string, PastedLink['site']>([
    ['youtube.com', 'youtube'],
    ['m.youtube.com', 'youtube'],
    ['music.youtube.com', 'youtube'],
    ['youtube-nocookie.com', 'youtube'],
    ['youtu.be', 'short'],
    ['studio.youtube.com', 'studio'],
]);

// Spaces, quotes, brackets, emoji and East Asian punctuation set a link apart from the text around it.
const SEPARATORS = /[\s"<>()[\]{}“”‘’«»„`|、。「」『』【】（），！？：\p{Extended_Pictographic}\uFE0F]+/u;
const LEADING_TEXT = /^[^/]*?(?=https?:\/\/)|^['*]+/i;
const TRAILING_PUNCTUATION = new Set(".,;:!?'*…");
const LINK = /^(https?:\/\/|\/\/)?([^/?#]+)(\/[^?#]*)?(?:\?([^#]*))?/i;

function trimPunctuation(word: string): string {
    let end = word.length;
    while (TRAILING_PUNCTUATION.has(word.charAt(end - 1))) end -= 1;
    return word.slice(0, end).replace(LEADING_TEXT, '');
}

function readLink(word: string): PastedLink[] {
    const [, scheme, host = '', path, query = ''] = LINK.exec(trimPunctuation(word)) ?? [];
    const site = SITE_BY_HOST.get(host.toLowerCase().replace(/^www\./, ''));
    // Without a scheme or a path, `dr.mike.clips` is a name and not a host.
    if (!site && !(host.includes('.') && (scheme || path))) return [];
    return [{ site: site ?? 'other', path: (path ?? '').split('/').filter(Boolean), query }];
}

/** The links that stand apart in a text. A link inside another link is part of that link. */
export const findLinks = (text: string): PastedLink[] =>
    text.split(SEPARATORS).flatMap((word) => word.split(/[,;](?=https?:\/\/)/i).flatMap(readLink));

export const queryValues = (link: PastedLink, name: string): string[] =>
    link.query
        .split(/&(?:amp;)?/)
        .filter((pair) => pair.startsWith(`${name}=`))
        .map((pair) => pair.slice(name.length + 1));
