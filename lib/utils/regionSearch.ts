import OWN_NAMES from '@/data/cldr/regionNames.json';
import { REGION_ALIASES, REGIONS, type Region } from '@/data/regions';
import { foldForMatching } from '@/lib/utils/text';

const plain = (text: string): string =>
    foldForMatching(text)
        .normalize('NFD')
        .replace(/[\p{M}.]/gu, '')
        .replace(/\s+/g, ' ')
        .trim();

/** Spaces and dots alone narrow nothing. */
export const isRegionSearch = (query: string): boolean => plain(query) !== '';

const ownNames: Record<string, string> = OWN_NAMES;

const SEARCHABLE = REGIONS.map((region) => ({
    region,
    aliases: ` ${plain(REGION_ALIASES[region.code] ?? '')} `,
    name: ` ${plain(region.name)}`,
    ownNames: ` ${plain(ownNames[region.code] ?? '')}`,
}));

/** Regions that match by code, then by the start of a word in their English or own names, then anywhere in them. */
export function searchRegions(query: string): Region[] {
    const wanted = plain(query);
    if (!wanted) return [...REGIONS];
    const bestFirst: ((entry: (typeof SEARCHABLE)[number]) => boolean)[] = [
        ({ region }) => region.code.toLowerCase() === wanted,
        ({ aliases }) => aliases.includes(` ${wanted} `),
        ({ name, aliases }) => (name + aliases).includes(` ${wanted}`),
        (entry) => entry.ownNames.includes(` ${wanted}`),
        (entry) => (entry.name + entry.ownNames).includes(wanted),
    ];
    return [...new Set(bestFirst.flatMap((matches) => SEARCHABLE.filter(matches).map(({ region }) => region)))];
}

/** A region, or a note between regions. */
export interface RegionRow {
    key: string;
    code?: string;
    note?: string;
}

/** What the region sheet lists: the matches of a search, or else the recent regions and then the rest. */
export function regionRows(query: string, recent: readonly string[], except?: string): RegionRow[] {
    const rowsOf = (codes: readonly string[]): RegionRow[] =>
        codes.filter((code) => code !== except).map((code) => ({ key: code, code }));
    const note = (text: string): RegionRow => ({ key: text, note: text });
    const codes = searchRegions(query).map(({ code }) => code);
    const matches = rowsOf(codes);
    if (!matches.length) return [note('No other region with a chart matches that.')];
    if (isRegionSearch(query) || !rowsOf(recent).length) return matches;
    return [
        note('Recent'),
        ...rowsOf(recent),
        note('More regions'),
        ...rowsOf(codes.filter((code) => !recent.includes(code))),
    ];
}
