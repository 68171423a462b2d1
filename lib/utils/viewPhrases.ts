import NUMBER_WORDS from '@/data/cldr/numberWords.json';
import { FURTHER_DATE_WORDS, FURTHER_SCALES, SCALES_ALONE, VIEW_WORDS, type ViewLanguage } from '@/data/viewWords';
import { foldForMatching } from '@/lib/utils/text';

// Words, numbers and single signs. Spacing and the dots of abbreviations carry no meaning.
const TOKEN = /[\p{L}\p{M}]+|\d+|[^\s.,:•·॰]/gu;
const NUMERIC_DATE = /^\d+ ([/-] )?\d+ ([/-] )?\d+$/;

const tokensOf = (text: string): string[] => foldForMatching(text).match(TOKEN) ?? [];
const squash = (text: string): string => tokensOf(text).join('');

const LANGUAGES = (Object.keys(VIEW_WORDS) as ViewLanguage[]).map((code) => ({
    phrases: VIEW_WORDS[code].map((phrase) => phrase.split('#').map(squash)),
    scales: new Map(
        Object.entries<number>({ '': 0, ...NUMBER_WORDS[code].scales, ...FURTHER_SCALES[code] }).map(
            ([word, exponent]) => [squash(word), exponent],
        ),
    ),
    dateWords: new Set(tokensOf(`${NUMBER_WORDS[code].dates} ${FURTHER_DATE_WORDS[code] ?? ''}`)),
}));

type Language = (typeof LANGUAGES)[number];

/** YouTube puts the date beside the views, so it gets selected along with them. */
const isDateOrNothing = (tokens: string[], { dateWords }: Language): boolean =>
    NUMERIC_DATE.test(tokens.join(' ')) ||
    (tokens.every((token) => dateWords.has(token) || /^\d+$/.test(token)) && !/^\d+$/.test(tokens.join('')));

function scalesIn(language: Language, before: string, after: string[]): number[] {
    const endings = language.phrases.flatMap(([start, end = '']) => (start === before ? end : []));
    return Array.from({ length: after.length + 1 }, (_, cut) => cut)
        .filter((cut) => isDateOrNothing(after.slice(cut), language))
        .map((cut) => after.slice(0, cut).join(''))
        .flatMap((words) =>
            endings
                .filter((ending) => words.endsWith(ending))
                .flatMap((ending) => language.scales.get(words.slice(0, words.length - ending.length)) ?? []),
        );
}

/** The powers of ten that the words around a figure can stand for. None if any word is unknown. */
export function scalesAround(before: string, after: string): number[] {
    const [lead, tokens] = [squash(before), tokensOf(after)];
    const named = LANGUAGES.flatMap((language) => scalesIn(language, lead, tokens));
    if (named.length || lead) return [...new Set(named)];
    const word = tokens.join('');
    return SCALES_ALONE.get(word) ?? [...new Set(LANGUAGES.flatMap(({ scales }) => scales.get(word) ?? []))];
}
