import { fireEvent, screen, within } from '@testing-library/react-native';

import { DAY_MS } from '@/config/limits';
import { REGION_FALLBACK_NOTICE } from '@/data/notices';
import { device } from '@/testing/device';
import { launchApp } from '@/testing/launchApp';
import { JP_ROWS, numbered, US_ROWS, videoOf } from '@/testing/records';
import { storage } from '@/testing/storage';
import {
    all,
    choose,
    control,
    field,
    goOffline,
    goOnline,
    happen,
    open,
    pickRegion,
    submit,
    tap,
    tapText,
    texts,
    wait,
} from '@/testing/user';

const ranks = () => texts('trend-row').map((row) => row.split(' | ')[0]);
const marks = () => all('move-mark').map(({ props }) => props['aria-label'] ?? props.accessibilityLabel ?? 'New');

test('regions: a device region without a chart falls back and says so, until one is picked in Settings', async () => {
    device.region = 'AQ';
    const { api } = await launchApp('Trends');
    expect(screen.getByText(new RegExp(REGION_FALLBACK_NOTICE))).toBeOnTheScreen();
    expect(api.calls).toEqual([['trends', 'US', undefined]]);

    await open('Settings');
    await pickRegion('Japan');
    await open('Trends');
    expect(ranks()).toHaveLength(JP_ROWS.length);
    expect(screen.queryByText(new RegExp(REGION_FALLBACK_NOTICE))).toBeNull();
});

test('categories: each is its own chart, a missing one gets a message, and the choice is remembered', async () => {
    const app = await launchApp('Trends', {
        backend: { charts: { US: US_ROWS, 'US/26': [['howto000001', { title: 'Knots' }]] } },
    });
    await choose('Category', 'Sports');
    expect(screen.getByText('YouTube has no chart for this category here')).toBeOnTheScreen();
    expect(ranks()).toEqual([]);
    await choose('Category', 'Howto & Style');
    await app.restart('Trends');
    expect(texts('trend-row')).toEqual([expect.stringContaining('Knots')]);
});

test('videos: a length filter keeps the true ranks and says how many remain', async () => {
    await launchApp('Trends');
    expect(texts('trend-row')[0]).toMatch(
        /^#1 \| 1:02:05 \| Speedrun \| Crumb Kitchen \| 1,200 views · 14\sMar\s2026$/,
    );
    await choose('Length', 'Up to 3 min');
    expect(ranks()).toEqual(['#2']);
    expect(screen.getByText('1 of 3 videos')).toBeOnTheScreen();
});

test('videos: a row opens offline as a partial card, and only the full record is saved', async () => {
    await launchApp('Trends', { backend: { videos: [videoOf('usgame00001', { description: 'In full' })] } });
    await goOffline();
    await tapText('Speedrun');
    expect(texts('tag-chip')).toEqual(['Gaming', 'speedrun']);
    expect(storage.keys('cache:video')).toEqual([]);
    await goOnline();
    expect(screen.getByText('In full')).toBeOnTheScreen();
    expect(storage.keys('cache:video')).toHaveLength(1);
});

test('movement: a first visit shows what rose, fell and is new, and names the day', async () => {
    const US = [['up', { previousRank: 2 }], ['down', { previousRank: 1 }], 'new'];
    await launchApp('Trends', { backend: { charts: { US }, previousDay: '2027-01-04' } });
    expect(marks()).toEqual(['Up 1', 'Down 1', 'New']);
    expect(screen.getByText('1 of 3 is new since 4 Jan 2027')).toBeOnTheScreen();
});

test('shared tags: counted by videos and channels, with their videos and copying', async () => {
    await launchApp('Trends');
    await tap('Shared tags');
    expect(texts('shared-tag-row').slice(0, 2)).toEqual([
        'Gaming | 2 of 3 videos · 2 channels',
        'speedrun | 2 of 3 videos · 1 channel',
    ]);
    expect(texts('category-mix')).toEqual(['Mix of categories | Gaming 2 | Music 1']);
    await tap('Copy top tags');
    expect(device.clipboard).toBe('Gaming');
    await tap('Copy speedrun');
    expect(device.clipboard).toBe('speedrun');
    await tapText('speedrun');
    await tapText('music');
    expect(texts('tag-video').map((row) => row.split(' | ')[1])).toEqual(['Speedrun', 'Launch stream', 'World song']);
});

test('shared tags: with none to copy, Copy top tags is off and the screen says why', async () => {
    await launchApp('Trends');
    await tap('Shared tags');
    await choose('Length', 'Live');
    expect(control('Copy top tags')).toBeDisabled();
    expect(screen.getByText(/^No tag here is shared/)).toBeOnTheScreen();
});

test('shared tags: a channel’s name is not copied, even when another channel uses it', async () => {
    const US = [
        ['own', { channelId: 'UCa', channelTitle: 'Oven Tales', tags: ['oven tales', 'bread'] }],
        ['fan', { channelId: 'UCb', tags: ['oven tales', 'bread'] }],
    ];
    await launchApp('Trends', { backend: { charts: { US } } });
    await tap('Shared tags');
    await tap('Copy top tags');
    expect(device.clipboard).toBe('bread');
});

test.each([
    ['case', 'şarkı', 'ŞARKI'],
    ['width', 'ゲーム', 'ｹﾞｰﾑ'],
    ['a leading #', 'roblox', '#roblox'],
])('shared tags: two that differ only by %s are one', async (_, tag, twin) => {
    const US = [tag, twin].map((spelling) => [spelling, { channelId: spelling, tags: [spelling] }]);
    await launchApp('Trends', { backend: { charts: { US } } });
    await tap('Shared tags');
    expect(texts('shared-tag-row')).toEqual([`${tag} | 2 of 2 videos · 2 channels`]);
});

test('shared tags: the bar of 1 video in 50 is nearly empty', async () => {
    const US = [['tagged', { tags: ['rare'] }], ...numbered('bare', 49)];
    await launchApp('Trends', { backend: { charts: { US } } });
    await tap('Shared tags');
    expect(within(all('shared-tag-row')[0]).getByTestId('meter-fill')).toHaveStyle({ width: '2%' });
});

test('compare: both ranks, the three counts, and each chart’s true size', async () => {
    await launchApp('Trends');
    await tap('Compare');
    await pickRegion('Japan', /^Compare with/);
    expect(texts('trend-row')).toEqual([expect.stringContaining('#2 in US · #1 in JP')]);
    await tap('Only in US: 2');
    expect(ranks()).toEqual(['#1', '#3']);
    expect(screen.getByText(/not in the top 2 in Japan/)).toBeOnTheScreen();
    await tap('By tag');
    await tap('Only in JP: 1');
    expect(texts('shared-tag-row')).toEqual([expect.stringContaining('ramen')]);
});

describe('compare by tag', () => {
    beforeEach(async () => {
        const US = [['film', { title: 'Full trailer', tags: ['trailer'] }]];
        const DE = ['talk', ['clip', { title: 'Kurzer Trailer', tags: ['trailer'], durationSeconds: 90 }]];
        await launchApp('Trends', { backend: { charts: { US, DE } } });
        await tap('Compare');
        await pickRegion('Germany', /^Compare with/);
        await tap('By tag');
    });

    test('a tag that the length hides is not called missing from the whole chart', async () => {
        await choose('Length', 'Longer');
        await tap('Only in US: 1');
        expect(screen.getByText(/and not in/)).toHaveTextContent(/not in the 1 longer video of the top 2 in Germany/);
    });

    test('a tag in both opens to each region’s videos, labelled', async () => {
        await tapText('trailer');
        expect(texts('tag-video')).toEqual([
            '#1 in US | Full trailer | Crumb Kitchen',
            '#2 in DE | Kurzer Trailer | Crumb Kitchen',
        ]);
    });
});

test('compare: a region that fails is an error, not an empty list', async () => {
    const { api } = await launchApp('Trends');
    await tap('Compare');
    api.failures.trends = 'timeout';
    await pickRegion('Japan', /^Compare with/);
    expect(screen.getByText('Japan: The request timed out')).toBeOnTheScreen();
    expect(screen.queryByText('In both')).toBeNull();
    api.failures = {};
    await tap('Retry');
    expect(control('In both: 1')).toBeOnTheScreen();
});

test('freshness: skeleton rows first, and the dated copy when over quota or offline', async () => {
    const app = await launchApp();
    const release = app.api.hold('trends');
    await open('Trends');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    release();
    await tap('Videos');

    app.api.failures.trends = 'quota';
    await app.restart('Trends', 2 * DAY_MS);
    expect(screen.getByText('Showing a saved copy, 6 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('Daily lookup limit reached, try later')).toBeOnTheScreen();
    await goOffline();
    await tap('Refresh');
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(ranks()).toEqual(['#1', '#2', '#3']);
});

test.each(['', ' ', '. .'])('regions: the Search key on %j picks nothing', async (text) => {
    const { api } = await launchApp('Trends');
    await tap(/^Region/);
    await fireEvent.changeText(field('Search regions'), text);
    await fireEvent(field('Search regions'), 'submitEditing');
    await wait();
    expect(api.calls).toEqual([['trends', 'US', undefined]]);
});

test('regions: one is found by its own name', async () => {
    await launchApp('Trends');
    await tap(/^Region/);
    await submit('Search regions', '日本', /^Japan/);
    expect(ranks()).toHaveLength(JP_ROWS.length);
});

test('compare: the second region is remembered, and its chart is renewed on a return too', async () => {
    const app = await launchApp('Trends');
    await tap('Compare');
    await pickRegion('Japan', /^Compare with/);
    await open('Tags');
    app.api.charts.JP = [JP_ROWS[1]];
    jest.setSystemTime(Date.now() + DAY_MS);
    await open('Trends');
    expect(control('In both: 0')).toBeOnTheScreen();

    await app.restart('Trends');
    await tap('Compare');
    expect(control('Compare with: Japan')).toBeOnTheScreen();
});

describe('Rising', () => {
    const daysOf = (count) => Array.from({ length: count }, (_, index) => `2026-12-${10 + index}`);
    const videos = [{ videoId: 'bread000001', title: 'A charted loaf', channelTitle: 'Crumb Kitchen' }];
    const entry = (tag, channels, channelsBefore, byDay) => ({ tag, channels, channelsBefore, byDay, videos });
    const BY_DAY = [0, 1, 0, 1, 0, 2, 3, 1, 4, 5];
    const US = {
        days: daysOf(10),
        rising: [entry('rye', 9, 2, BY_DAY)],
        common: [
            entry(
                'bread',
                20,
                11,
                BY_DAY.map(() => 3),
            ),
        ],
    };

    async function openRising(histories) {
        const app = await launchApp('Trends', { backend: { histories } });
        await tap('Rising');
        return app;
    }

    test('gives plain counts and a line in words, and its tags can be copied, kept and opened', async () => {
        await openRising({ US });
        expect(texts('rising-tag-row')).toEqual([
            '#1 | rye | 9 channels, up from 2 | peak 5 a day',
            '#1 | bread | 20 channels in 10 days | peak 3 a day',
        ]);
        expect(
            screen.getByText(/last 5 recorded days, to 19 Dec 2026, against the 5 before\. Counts are this app’s own/),
        ).toBeOnTheScreen();
        expect(screen.getByLabelText('Channels by day: 0, 1, 0, 1, 0, 2, 3, 1, 4, 5')).toBeOnTheScreen();
        await tap('Copy top tags');
        expect(device.clipboard).toBe('rye');
        await tap('Add rye to My tags');
        await tapText('rye');
        await tapText('A charted loaf');
        expect(texts('tag-chip')).toContain('Sourdough');
        expect(control('My tags (1)')).toBeOnTheScreen();
    });

    test('before ten days says how many it has and when, and offers the most used', async () => {
        await openRising({ US: { days: daysOf(3), rising: [], common: [entry('bread', 4, 0, [2, 2, 1])] } });
        expect(
            screen.getByText(/^3 days recorded so far\. Rising tags show from 10, in 7 more days/),
        ).toBeOnTheScreen();
        await tap('Copy top tags');
        expect(device.clipboard).toBe('bread');
    });

    test('follows the region and category, after the chart that records the day', async () => {
        const { api } = await openRising({ US });
        api.calls = [];
        await pickRegion('Japan');
        expect([api.calls.map(([method]) => method), all('rising-tag-row')]).toEqual([['trends', 'rising'], []]);
        await choose('Category', 'Sports');
        expect(screen.getByText('YouTube has no chart for this category here')).toBeOnTheScreen();
    });

    test('shows why today’s chart could not be fetched, and takes in the day once it is', async () => {
        const { api } = await launchApp('Trends', { backend: { failures: { trends: 'quota' } } });
        await tap('Rising');
        expect(screen.getByText('Daily lookup limit reached, try later')).toBeOnTheScreen();
        expect(screen.queryByText(/days recorded/)).toBeNull();

        api.failures = {};
        const release = api.hold('trends');
        await tap('Retry');
        api.histories = { US };
        await happen(release);
        expect(all('rising-tag-row')).toHaveLength(2);

        api.stamp = { staleReason: 'quota_spent' };
        await tap('Refresh');
        expect(screen.getByText('Daily lookup limit reached, try later')).toBeOnTheScreen();
        expect(all('rising-tag-row')).toHaveLength(2);
    });

    test('has a chart’s error, saved-copy and offline states', async () => {
        const app = await launchApp('Trends', { backend: { histories: { US }, failures: { rising: 'timeout' } } });
        await tap('Rising');
        expect(screen.getByText('The request timed out')).toBeOnTheScreen();
        app.api.failures = {};
        await tap('Retry');
        await goOffline();
        await app.restart('Trends', DAY_MS);
        await tap('Rising');
        expect(screen.getByText('Showing a saved copy, 6 Jan 2027')).toBeOnTheScreen();
        expect(all('rising-tag-row')).toHaveLength(2);
    });
});
