import * as fc from 'fast-check';

import cases from '@/lib/utils/cases/hashtags.json';
import { padHashtags } from '@/lib/utils/hashtagPadding';
import { normaliseHashtags, toHashtag } from '@/lib/utils/hashtags';
import { parseHashtagKeyword, parseSearchTerm } from '@/lib/utils/searchTerms';

test.each(cases)('$why: $raw', (example) => expect(toHashtag(example.raw) ?? null).toBe(example.expect));

test('normalising twice changes nothing, so an exclude list matches', () => {
    fc.assert(
        fc.property(fc.array(fc.string({ unit: 'grapheme' })), (raw) => {
            const once = normaliseHashtags(raw);
            expect(normaliseHashtags(once)).toEqual(once);
        }),
        { seed: 51, numRuns: 500 },
    );
});

test.each([[[]], [['#baking', '#bakingtips', '#bread']]])('pads %j to 50 different hashtags', (found) => {
    expect(new Set([...found, ...padHashtags('Baking', found)]).size).toBe(50);
});

test('spellings of a term share one search', () => {
    const terms = ['Sour Dough', ' sour\u00a0 dough\n', '#SOUR DOUGH', 'ｓｏｕｒ　ｄｏｕｇｈ'];
    expect(new Set(terms.map((term) => parseSearchTerm(term).value))).toEqual(new Set(['sour dough']));
});

test('terms and keywords keep to their lengths and need a letter', () => {
    const accepted = (parse, inputs) => inputs.map((input) => parse(input).ok);
    expect(accepted(parseSearchTerm, ['a', 'ab', 'a'.repeat(100), 'a'.repeat(101)])).toEqual([
        false,
        true,
        true,
        false,
    ]);
    expect(accepted(parseHashtagKeyword, ['', 'a', '𠮷'.repeat(60), 'a'.repeat(61), '!!!', '❤️'])).toEqual([
        false,
        true,
        true,
        false,
        false,
        false,
    ]);
});

test.each([
    ['F# minor', '#fsharpminor'],
    ['C#入門', '#csharp入門'],
    ['Notepad++', '#notepadpp'],
    ['Disney+', '#disneyplus'],
    ['salt+pepper', '#saltpepper'],
    ['.NET 9', '#dotnet9'],
])('%s keeps its meaning as %s', (raw, hashtag) => expect(toHashtag(raw)).toBe(hashtag));

test('padding never doubles a word of the keyword', () => {
    expect(padHashtags('baking tips', []).filter((hashtag) => /tip.*tip/.test(hashtag))).toEqual([]);
    expect(padHashtags('cat video', []).filter((hashtag) => /video.*video/.test(hashtag))).toEqual([]);
});

test.each(['ゲーム実況', '料理', '먹방', 'выпечка', 'طبخ', 'खाना', 'อาหาร', 'ዳቦ', 'ψωμί'])(
    'padding for %s leads with it, and adds no English',
    (keyword) => {
        const padding = padHashtags(keyword, []);
        expect([padding[0], new Set(padding).size]).toEqual([`#${keyword}`, 50]);
        expect(padding.join()).not.toMatch(/[a-z]/);
    },
);
