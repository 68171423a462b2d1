import { compareCharts } from '@/lib/utils/chartComparison';
import { categoryMix, videosOfLength } from '@/lib/utils/charts';
import { listSharedTags } from '@/lib/utils/trendLists';
import { chartOf, numbered } from '@/testing/records';

const by = (channel, tags, fields) => [
    `${channel} ${tags}`,
    { channelId: channel, channelTitle: channel, tags, ...fields },
];
const read = (rows) => rows.map((row) => row.tag ?? row.text ?? row.kind);

test('shared tags lead and are all that is copied: no single channel’s, and no channel’s name', () => {
    const chart = chartOf([
        by('Oven', ['mine', 'oven tv', 'bread']),
        by('Oven', ['mine']),
        by('Fan', ['oven tv', 'Bread']),
    ]);
    const { rows, topTags } = listSharedTags(videosOfLength(chart, 'all'), true);
    expect(read(rows)).toEqual(['bread', 'mix', 'Used by one channel only', 'mine', 'Channel names', 'oven tv']);
    expect(topTags).toEqual(['bread']);
});

test('a bar is the share that its row states', () => {
    const chart = chartOf([by('Oven', ['rare']), ...numbered('v', 49)]);
    expect(listSharedTags(videosOfLength(chart, 'all'), false).rows[1]).toMatchObject({
        usage: '1 of 50 videos · 1 channel',
        shares: [0.02],
    });
});

test.each([
    ['short', ['at3min']],
    ['long', ['over']],
    ['live', ['live']],
])('the %s filter', (length, ids) => {
    const chart = chartOf([
        ['at3min', { durationSeconds: 180 }],
        ['over', { durationSeconds: 181 }],
        ['live', { durationSeconds: 0, live: true }],
        ['premiere', { durationSeconds: 0 }],
    ]);
    expect(videosOfLength(chart, length).map(({ videoId }) => videoId)).toEqual(ids);
});

test('the mix names the three largest categories', () => {
    const chart = chartOf(
        ['20', '20', '10', '10', '10', '1', '1', '24', '99'].map((categoryId) => ['v', { categoryId }]),
    );
    expect(categoryMix(chart.items).map(({ name, count }) => `${name} ${count}`)).toEqual([
        'Music 3',
        'Gaming 2',
        'Film & Animation 2',
        'Other 2',
    ]);
});

describe('comparing', () => {
    const germany = chartOf([by('A', ['trailer', 'music']), by('B', ['music'])], { region: 'DE' });
    const japan = chartOf([by('C', ['Trailer'], { durationSeconds: 90 }), by('D', ['ramen']), by('B', ['music'])], {
        region: 'JP',
    });
    const compare = (length, compareBy, part) => compareCharts(germany, japan, { length, compareBy, part });

    test('a caption names the rows that were compared, and each chart’s true size', () => {
        expect(compare('all', 'videos', 'there').caption).toBe(
            'In the top 3 in Japan, and not in the top 2 in Germany.',
        );
        const longer = compare('long', 'tags', 'here');
        expect([read(longer.rows), longer.caption]).toEqual([
            ['trailer'],
            'In the 2 longer videos of the top 2 in Germany, and not in the 2 longer videos of the top 3 in Japan.',
        ]);
        expect(compare('live', 'tags', 'both').caption).toMatch(/^No tags are in the 0 live videos/);
    });

    test('a tag in both lists each region’s videos, labelled', () => {
        const { counts, rows } = compare('all', 'tags', 'both');
        expect(counts).toEqual({ both: 2, here: 0, there: 1 });
        expect(rows[0]).toMatchObject({ tag: 'music', usage: '2 of 2 in DE · 1 of 3 in JP', shares: [1, 1 / 3] });
        expect(rows[0].videos.map(({ place }) => place)).toEqual(['#1 in DE', '#2 in DE', '#3 in JP']);
    });
});
