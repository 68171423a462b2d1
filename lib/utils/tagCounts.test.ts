import { countTags, leadingTagsThatFit, tagCharacters } from '@/lib/utils/tagCounts';

test('counts a tag once per video whatever its case, and counts channels apart', () => {
    const counts = countTags([
        { channelId: 'a', tags: ['Mine', 'Food', 'food', 'constructor'] },
        { channelId: 'a', tags: ['mine'] },
        { channelId: 'b', tags: ['FOOD', '__proto__'] },
    ]);
    expect(counts.map(({ tag, videos, channelCount }) => [tag, videos.length, channelCount])).toEqual([
        ['Food', 2, 2],
        ['Mine', 2, 1],
        ['constructor', 1, 1],
        ['__proto__', 1, 1],
    ]);
});

test.each([
    [[], 0],
    [['bread'], 5],
    [['bread', 'rye'], 9],
    [['sour dough', 'rye'], 16],
    [['𠮷野家'], 3],
])('%j uses %i characters', (tags, used) => expect(tagCharacters(tags)).toBe(used));

test('takes whole tags up to exactly 500 characters', () => {
    const tags = ['a'.repeat(250), 'b'.repeat(249), 'c'];
    expect(leadingTagsThatFit(tags)).toEqual(tags.slice(0, 2));
    expect(leadingTagsThatFit(['a', 'b'])).toEqual(['a', 'b']);
});
