import * as fc from 'fast-check';

import { DOLLAR_PROBLEMS, EARNINGS_PROBLEMS, RPM_PROBLEMS, VIEWS_PROBLEMS } from '@/data/inputMessages';
import { VIEW_WORDS } from '@/data/viewWords';
import cases from '@/lib/utils/cases/typed-numbers.json';
import { parseEarnings, parseRpm } from '@/lib/utils/typedDollars';
import { parseViews } from '@/lib/utils/typedViews';

const PARSERS = { views: parseViews, rpm: parseRpm, earnings: parseEarnings };

test.each(cases)('$field "$typed": $why', (example) => {
    expect(PARSERS[example.field](example.typed).value?.toString() ?? null).toBe(example.expect);
});

test.each([
    ['views', '1,234,567 views', 1234567],
    ['views', '1.2M', 1200000],
    ['views', '1,2 M x ditonton', 1200000000],
    ['views', '12 B görüntüleme', 12000],
    ['views', '12 mil visualizações', 12000],
    ['views', '1,2 M de vues il y a 3 ans', 1200000],
    ['views', '1.2M views • 3 years ago', 1200000],
    ['views', '4.505 Aufrufe 01.08.2026', 4505],
    ['views', '9,999 回視聴 2026/08/01', 9999],
    ['views', '조회수 1.2만회 3년 전', 12000],
    ['views', '觀看次數：12萬次', 120000],
    ['views', 'การดู 1.2 แสน ครั้ง', 120000],
    ['views', '3.4 crore views', 34000000],
    ['earnings', '$1,234.50', '1234.5'],
    ['earnings', '1.234,50', '1234.5'],
    ['earnings', '1 234,50 $US', '1234.5'],
    ['earnings', '$1,500', '1500'],
    ['earnings', '5k', '5000'],
    ['earnings', '$1.25K', '1250'],
    ['earnings', '1,2 M USD', '1200000'],
    ['earnings', 'USD 1,23,456.78', '123456.78'],
    ['earnings', '99,999,999,999.99', '99999999999.99'],
    ['rpm', '$1.50 USD', '1.5'],
    ['rpm', '1,000.00', '1000'],
    ['rpm', '1.000,00', '1000'],
])('%s "%s" has one reading', (field, typed, value) => expect(PARSERS[field](typed).value).toBe(value));

test.each([
    ['views', '1,234K', VIEWS_PROBLEMS.twoReadings],
    ['views', '101B views', VIEWS_PROBLEMS.tooLarge],
    ['views', '1,5 views', VIEWS_PROBLEMS.notWhole],
    ['earnings', '100000000000.01', EARNINGS_PROBLEMS.tooLarge],
    ['earnings', '500 EUR', DOLLAR_PROBLEMS.otherCurrency],
    ['earnings', '€5k', DOLLAR_PROBLEMS.otherCurrency],
    ['earnings', '1,234k', EARNINGS_PROBLEMS.notDecimal],
    ['earnings', '$-5', DOLLAR_PROBLEMS.negative],
    ['views', '-4', VIEWS_PROBLEMS.negative],
    ['rpm', '1,500', RPM_PROBLEMS.twoReadings],
    ['rpm', '€2', DOLLAR_PROBLEMS.otherCurrency],
    ['rpm', '0.125', DOLLAR_PROBLEMS.tooPrecise],
])('%s "%s" is refused at once, with its cause', (field, typed, message) => {
    expect(PARSERS[field](typed)).toEqual({ ok: false, message });
});

test('no keystroke on the way to a grouped number is refused at once', () => {
    for (const whole of ['1,234,567', '12,34,56,789', '1.234.567', '1 234 567']) {
        for (let length = 0; length < whole.length; length += 1) {
            const parsed = parseViews(whole.slice(0, length));
            expect(parsed.ok || parsed.holdUntil).toBeTruthy();
        }
    }
});

const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR', 'bn-BD', 'th-u-nu-thai');

test('reads views as any locale writes them', () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 1e11 }), locales, (views, locale) => {
            expect(parseViews(views.toLocaleString(locale)).value).toBe(views);
        }),
        { seed: 31, numRuns: 1000 },
    );
});

test('reads an RPM as any locale writes it', () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 99_999 }), locales, (cents, locale) => {
            expect(parseRpm((cents / 100).toLocaleString(locale)).value).toBe(String(cents / 100));
        }),
        { seed: 32, numRuns: 1000 },
    );
});

test.each([
    '12 likes',
    '12 views per day',
    '12 views 500',
    '12K subscribers',
    'about 12K',
    '1億2000万',
    '12K+',
    'K',
    '12 views 5 million',
])('"%s" is refused for its unknown word, which is never dropped', (typed) =>
    expect(parseViews(typed).message).toBe(VIEWS_PROBLEMS.unknownWord),
);

test.each(Object.entries(VIEW_WORDS))(
    'reads views as %s writes them: in full, short and dated',
    (language, phrases) => {
        const date = new Date(2026, 7, 1).toLocaleDateString(language, { dateStyle: 'medium' });
        for (const views of [7, 1200, 45_000, 670_000, 1_200_000, 35_000_000, 890_000_000, 1_700_000_000]) {
            const figures = [{}, { notation: 'compact' }, { notation: 'compact', compactDisplay: 'long' }].map(
                (style) => views.toLocaleString(language, style),
            );
            for (const shown of figures.map((figure) => phrases[0].replace('#', figure))) {
                expect([shown, parseViews(shown).value]).toEqual([shown, views]);
                expect([shown, date, parseViews(`${shown}  ${date}`).value]).toEqual([shown, date, views]);
            }
        }
    },
);

test('reads earnings as any locale writes dollars', () => {
    const dollarLocales = fc.constantFrom('en-US', 'en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'es-MX', 'ja');
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 1e13 }), dollarLocales, (cents, locale) => {
            const shown = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'USD' });
            expect(parseEarnings(shown).value).toBe(String(cents / 100));
        }),
        { seed: 33, numRuns: 1000 },
    );
});
