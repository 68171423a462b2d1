export interface PastedLink {
    site: 'youtube' | 'short' | 'studio' | 'other';
    /** The path's segments, still percent-encoded. */
    path: string[];
    query: string;
    /** A dot came right after the path, and was taken for punctuation. */
    lostDot: boolean;
}

const SITE_BY_HOST = new Map<string, PastedLink['site']>([
    ['youtube.com', 'youtube'],
    ['m.youtube.com', 'youtube'],
    ['music.youtube.com', 'youtube'],
    ['youtube-nocookie.com', 'youtube'],
    ['youtubekids.com', 'youtube'],
    ['youtu.be', 'short'],
    ['studio.youtube.com', 'studio'],
]);

// Spaces, quotes, brackets, emoji and other scripts' punctuation set a link apart. A handle can hold a middle dot.
const SEPARATORS = /(?:[\s"<>()[\]{}`|\p{Extended_Pictographic}\uFE0F]|(?![!-~·])[\p{P}\p{S}])+/u;
const NEXT_LINK = /(?<=[,;]|[^!-~])(?=https?:\/\/)/i;
// Words that touch a link end at its scheme, or at the last character that no host or path would hold.
const LEADING_TEXT = /^[^/]*?(?=https?:\/\/)|^[^/]*(?:[^!-~]|[:,;!])(?=[a-z][\w-]*\.)|^['*_~]+/i;
const TRAILING_PUNCTUATION = new Set(".,;:!?'*~");
const LINK = /^(https?:\/\/|\/\/)?([^/?#]+)(\/[^?#]*)?(?:\?([^#]*))?/i;
const ID_CHARACTERS = /^[\w-]*/;

const decodeAscii = (text: string): string =>
    text.replace(/%([0-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** Undoes the backslashes of Markdown, JSON and shells, and the percent signs of a link that was encoded whole. */
const unescape = (text: string): string =>
    text
        .replace(/\\u00([2-7][\da-f])/gi, (_, hex: string) => decodeAscii(`%${hex}`))
        .replace(/\\(?=[!-/:-@[-`{-~])/g, '')
        .replace(/\S+/g, (word) => (word.includes('=') ? word : word.replace(/%(?:2[6F]|3[ADF])/gi, decodeAscii)));

function readLink(word: string): PastedLink | undefined {
    let end = word.length;
    while (TRAILING_PUNCTUATION.has(word.charAt(end - 1))) end -= 1;
    const [, scheme, host = '', path = '', query] = LINK.exec(word.slice(0, end).replace(LEADING_TEXT, '')) ?? [];
    const site = SITE_BY_HOST.get(host.toLowerCase().replace(/^www\./, ''));
    // Without a scheme or a path, `dr.mike.clips` is a name and not a host.
    if (!site && !(host.includes('.') && (scheme || path))) return undefined;
    return {
        site: site ?? 'other',
        path: path.split('/').filter(Boolean),
        query: query ?? '',
        lostDot: word.charAt(end) === '.' && word.slice(0, end).endsWith(path) && !path.endsWith('/'),
    };
}

function readWord(word: string): PastedLink[] {
    const pieces = readLink(word)?.site === 'other' ? word.split(/[,;](?=https?:\/\/)/i) : word.split(NEXT_LINK);
    return pieces.flatMap((piece) => readLink(piece) ?? []);
}

/** The links that stand apart in a text. A link inside another link is part of that link. */
export const findLinks = (text: string): PastedLink[] => unescape(text).split(SEPARATORS).flatMap(readWord);

/** The ID at the start of a path segment or a value. Whatever cannot be part of an ID has only touched it. */
export const leadingId = (text = ''): string => ID_CHARACTERS.exec(decodeAscii(text))?.[0] ?? '';

export const queryValues = (link: PastedLink, name: string): string[] =>
    link.query
        .split(/&(?:amp;)?/)
        .filter((pair) => pair.startsWith(`${name}=`))
        .map((pair) => pair.slice(name.length + 1));
