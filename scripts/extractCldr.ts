// Writes data/cldr/ from the CLDR data in Node, because Hermes lacks these parts of Intl.
import { writeFileSync } from 'node:fs';

import { REGIONS } from '@/data/regions';
import { VIEW_WORDS } from '@/data/viewWords';

const LARGEST_EXPONENT = 11;
/** Between them these reach every plural form. */
const AMOUNTS = [1, 1.5, 2, 3, 5, 11, 21];
const TIME_UNITS = ['second', 'minute', 'hour', 'day', 'week', 'month', 'year'] as const;
/** Official languages besides the one that CLDR calls the likeliest. */
const FURTHER_LANGUAGES: Record<string, string[]> = {
    BE: ['fr', 'de'],
    BY: ['be', 'ru'],
    CH: ['fr', 'it'],
    CY: ['tr'],
    DZ: ['fr'],
    FI: ['sv'],
    IE: ['ga'],
    IN: ['bn', 'ta', 'te'],
    KZ: ['kk'],
    LK: ['ta'],
    LU: ['lb', 'de'],
    MA: ['fr'],
    ME: ['sr-Cyrl'],
    PY: ['es'],
    RS: ['sr-Latn'],
    SG: ['zh', 'ms'],
    TN: ['fr'],
};

function scalesOf(language: string): Record<string, number> {
    const scales: Record<string, number> = {};
    for (const compactDisplay of ['short', 'long'] as const) {
        const format = new Intl.NumberFormat(`${language}-u-nu-latn`, { notation: 'compact', compactDisplay });
        for (let exponent = 3; exponent <= LARGEST_EXPONENT; exponent += 1) {
            for (const value of AMOUNTS.map((amount) => amount * 10 ** exponent)) {
                const parts = format.formatToParts(value);
                const joined = (type: string, glue: string): string =>
                    parts.flatMap((part) => (part.type === type ? part.value : [])).join(glue);
                const [word, whole] = [joined('compact', ' '), Number(joined('integer', ''))];
                if (word && whole && value <= 10 ** LARGEST_EXPONENT)
                    scales[word] ??= Math.floor(Math.log10(value / whole) + 0.01);
            }
        }
    }
    return scales;
}

function dateWordsOf(language: string): string {
    const dates = (['medium', 'long'] as const).flatMap((dateStyle) =>
        Array.from({ length: 12 }, (_, month) => new Date(2020, month).toLocaleDateString(language, { dateStyle })),
    );
    const relative = new Intl.RelativeTimeFormat(language);
    const ages = TIME_UNITS.flatMap((unit) => AMOUNTS.map((amount) => relative.format(-amount, unit)));
    return [...new Set([...dates, ...ages].join(' ').match(/[\p{L}\p{M}]+/gu))].join(' ');
}

function ownNamesOf(code: string, englishName: string): string[] {
    const likeliest = new Intl.Locale(`und-${code}`).maximize().toString();
    const names = [likeliest, ...(FURTHER_LANGUAGES[code] ?? [])].map((language) =>
        new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code),
    );
    return [...new Set(names)].flatMap((name) => (name && name !== englishName ? name : []));
}

const save = (name: string, entries: [string, unknown][]): void =>
    writeFileSync(`data/cldr/${name}.json`, JSON.stringify(Object.fromEntries(entries)));

save(
    'numberWords',
    Object.keys(VIEW_WORDS).map((language) => [language, { scales: scalesOf(language), dates: dateWordsOf(language) }]),
);
save(
    'regionNames',
    REGIONS.map(({ code, name }) => [code, ownNamesOf(code, name).join(' ')]),
);
