import { categoryMix, filterByLength } from '@/lib/utils/charts';
import { compareTags, compareVideos, listSharedTags } from '@/lib/utils/trendLists';
import { itemsOf, JP_ROWS, US_ROWS } from '@/testing/records';

const US = { region: 'US', videos: itemsOf(US_ROWS) };
const JP = { region: 'JP', videos: itemsOf(JP_ROWS) };

test('a length filter keeps true ranks, and three minutes exactly is short', () => {
    const ranks = (filter) => filterByLength(US.videos, filter).map(({ rank }) => rank);
    expect(['all', 'short', 'long', 'live'].map(ranks)).toEqual([[1, 2, 3], [2], [1], [3]]);
});

test('the mix names the three largest categories and adds up to the chart', () => {
    const items = itemsOf(
        ['20', '20', '10', '10', '10', '1', '17', '27'].map((categoryId, n) => [`v${n}`, { categoryId }]),
    );
    expect(categoryMix(items).map(({ name, count }) => `${name} ${count}`)).toEqual([
        'Music 3',
        'Gaming 2',
        'Sports 1',
        'Other 2',
    ]);
});

test("one channel's boilerplate ranks below a tag that two channels use", () => {
    const { rows, topTags } = listSharedTags(
        itemsOf([
            ['a', { channelId: 'one', tags: ['subscribe', 'bread'] }],
            ['b', { channelId: 'one', tags: ['subscribe'] }],
            ['c', { channelId: 'one', tags: ['subscribe'] }],
            ['d', { channelId: 'two', tags: ['Bread'] }],
        ]),
    );
    expect(rows.map((row) => row.usage ?? row.text)).toEqual([
        '2 of 4 videos · 2 channels',
        'Used by one channel only',
        '3 of 4 videos · 1 channel',
    ]);
    expect(topTags).toEqual(['bread', 'subscribe']);
});

test('compares videos, with both ranks for those in both', () => {
    const { counts, rows } = compareVideos(US, JP, 'both');
    expect(counts).toEqual({ both: 1, here: 2, there: 1 });
    expect(rows.map(({ note }) => note)).toEqual(['#2 in US · #1 in JP']);
    expect(compareVideos(US, JP, 'there').rows.map(({ video }) => video.videoId)).toEqual(['jpramen0001']);
});

test('compares tags whatever their case', () => {
    const { counts, rows } = compareTags(US, JP, 'both');
    expect(counts).toEqual({ both: 2, here: 1, there: 1 });
    expect(rows[0]).toMatchObject({ count: { tag: 'Gaming' }, usage: '2 videos in US · 1 in JP' });
});
