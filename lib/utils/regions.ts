import { REGION_ALIASES, REGIONS, type Region } from '@/data/regions';
import { cleanPasted, foldCase, foldWidth } from '@/lib/utils/text';

const NAME_BY_CODE = new Map(REGIONS.map(({ code, name }) => [code, name]));
const FLAG_LETTER_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export const hasChart = (code: string): boolean => NAME_BY_CODE.has(code);

export const regionName = (code: string): string => NAME_BY_CODE.get(code) ?? code;

export const regionFlag = (code: string): string =>
    String.fromCodePoint(...[...code].map((letter) => letter.charCodeAt(0) + FLAG_LETTER_OFFSET));

const plain = (text: string): string =>
    foldCase(foldWidth(cleanPasted(text)))
        .normalize('NFD')
        .replace(/[\p{M}.]/gu, '')
        .replace(/\s+/g, ' ');

/** Regions that match by code, then by the start of a word in their names, then anywhere in the name. */
export function searchRegions(query: string): Region[] {
    const wanted = plain(query);
    const byCode = REGIONS.filter(({ code }) => plain(code) === wanted);
    const byAlias = REGIONS.filter(({ code }) => ` ${plain(REGION_ALIASES[code] ?? '')} `.includes(` ${wanted} `));
    const byWord = REGIONS.filter(({ code, name }) =>
        ` ${plain(`${name} ${REGION_ALIASES[code] ?? ''}`)}`.includes(` ${wanted}`),
    );
    const anywhere = REGIONS.filter(({ name }) => plain(name).includes(wanted));
    return wanted ? [...new Set([...byCode, ...byAlias, ...byWord, ...anywhere])] : [...REGIONS];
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
    if (query.trim() || !rowsOf(recent).length) return matches;
    return [
        note('Recent'),
        ...rowsOf(recent),
        note('More regions'),
        ...rowsOf(codes.filter((code) => !recent.includes(code))),
    ];
}
