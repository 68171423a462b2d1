import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/config/limits';
import { REGION_FALLBACK_NOTICE } from '@/data/notices';
import { device } from '@/testing/device';
import { launchApp } from '@/testing/launchApp';
import { JP_ROWS, US_ROWS, videoOf } from '@/testing/records';
import { storage } from '@/testing/storage';
import { all, control, goOffline, goOnline, open, pickRegion, tap, tapText, texts } from '@/testing/user';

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
    await tap('Sports');
    expect(screen.getByText('YouTube has no chart for this category here')).toBeOnTheScreen();
    expect(ranks()).toEqual([]);
    await tap('Howto & Style');
    await app.restart('Trends');
    expect(texts('trend-row')).toEqual([expect.stringContaining('Knots')]);
});

test('videos: a length filter keeps the true ranks and says how many remain', async () => {
    await launchApp('Trends');
    expect(texts('trend-row')[0]).toMatch(
        /^#1 \| 1:02:05 \| Speedrun \| Crumb Kitchen \| 1,200 views · 14\sMar\s2026$/,
    );
    await tap('Up to 3 min');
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

test('movement: nothing at first, marks a day later, and the same snapshot keeps them', async () => {
    const app = await launchApp('Trends');
    expect(marks()).toEqual([]);
    app.api.charts.US = [US_ROWS[1], US_ROWS[0], JP_ROWS[1]];
    await app.restart('Trends', DAY_MS);
    await tap('Refresh');
    expect(marks()).toEqual(['Up 1', 'Down 1', 'New']);
    expect(screen.getByText('1 of 3 is new since yesterday 12:00')).toBeOnTheScreen();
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
    expect(device.clipboard).toBe('Gaming, speedrun, music');
    await tap('Copy speedrun');
    expect(device.clipboard).toBe('speedrun');
    await tapText('speedrun');
    expect(texts('tag-video')).toEqual([expect.stringContaining('Speedrun'), expect.stringContaining('Launch stream')]);
});

test('compare: both ranks, the three counts, and "not in the top 50"', async () => {
    await launchApp('Trends');
    await tap('Compare');
    await pickRegion('Japan', /^Compare with/);
    expect(texts('trend-row')).toEqual([expect.stringContaining('#2 in US · #1 in JP')]);
    await tap('Only in US: 2');
    expect(ranks()).toEqual(['#1', '#3']);
    expect(screen.getByText(/not in the top 50 in Japan/)).toBeOnTheScreen();
    await tap('By tag');
    await tap('Only in JP: 1');
    expect(texts('shared-tag-row')).toEqual([expect.stringContaining('ramen')]);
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
