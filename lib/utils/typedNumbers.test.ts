import * as fc from 'fast-check';

import { RPM_PROBLEMS, VIEWS_PROBLEMS } from '@/data/inputMessages';
import cases from '@/lib/utils/cases/typed-numbers.json';
import { parseRpm, parseViews } from '@/lib/utils/typedNumbers';

const PARSERS = { views: parseViews, rpm: parseRpm };

test.each(cases)('$field "$typed": $why', (example) => {
    expect(PARSERS[example.field](example.typed).value?.toString() ?? null).toBe(example.expect);
});

test.each([
    ['views', '1,234,567 views', 1234567],
    ['rpm', '1,000.00', '1000'],
    ['rpm', '1.000,00', '1000'],
])('%s "%s" has one reading', (field, typed, value) => expect(PARSERS[field](typed).value).toBe(value));

test.each([
    ['views', '1.2M', VIEWS_PROBLEMS.abbreviated],
    ['views', '-4', VIEWS_PROBLEMS.negative],
    ['rpm', '1,500', RPM_PROBLEMS.twoReadings],
    ['rpm', '€2', RPM_PROBLEMS.otherCurrency],
    ['rpm', '0.125', RPM_PROBLEMS.tooPrecise],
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
