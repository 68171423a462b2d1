import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/config/limits';
import { connection } from '@/testing/connection';
import { device } from '@/testing/device';
import { launchApp } from '@/testing/launchApp';
import { ago, BREAD, CAKE, US_ROWS, videoOf } from '@/testing/records';
import { storage } from '@/testing/storage';
import { all, extract, goOffline, goOnline, happen, open, switchApps, tap, tapText, texts } from '@/testing/user';

const SAVED_COPY = 'Showing a saved copy, 6 Jan 2027';
const OFFLINE = "You're offline. Tags need a connection the first time.";
const RETAGGED = { ...BREAD, tags: ['rye'] };

/** The app opened again, this long after it looked up the bread video. */
async function returnAfter(ms) {
    const app = await launchApp();
    await extract(BREAD);
    await app.restart('Tags', ms);
    app.api.calls = [];
    return app;
}

describe('offline', () => {
    test('acceptance 6: a saved video shows with its date, and a new one gets the offline message', async () => {
        await returnAfter(2 * DAY_MS);
        await goOffline();

        await extract(BREAD);
        expect(screen.getByText(SAVED_COPY)).toBeOnTheScreen();
        expect(texts('tag-chip')).toEqual(BREAD.tags);

        await extract(CAKE);
        expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
        expect(texts('tag-chip')).toEqual([]);
    });

    test('finishes the lookup when the connection returns', async () => {
        await launchApp();
        await goOffline();
        await extract(BREAD);
        await goOnline();

        expect(texts('tag-chip')).toEqual(BREAD.tags);
        expect(screen.queryByText(/offline/)).toBeNull();
    });

    test('is not assumed when the phone cannot tell', async () => {
        connection.isConnected = null;
        await launchApp();
        await extract(BREAD);

        expect(texts('tag-chip')).toEqual(BREAD.tags);
        expect(screen.queryByText(/offline/)).toBeNull();
    });
});

test('a lookup that could not reach the backend is finished on a return to its screen', async () => {
    const { api } = await launchApp('Tags', { backend: { failures: { video: 'unreachable' } } });
    await extract(BREAD);
    await open('Calculator');
    api.failures = {};
    await open('Tags');
    expect(texts('tag-chip')).toEqual(BREAD.tags);
});

describe('a saved copy', () => {
    test('under 24 hours old needs no request, until Refresh', async () => {
        const { api } = await returnAfter(DAY_MS - MINUTE_MS);
        api.videos = [RETAGGED];
        await extract(BREAD);
        expect(texts('tag-chip')).toEqual(BREAD.tags);
        expect(api.calls).toEqual([]);

        await tap('Refresh');
        expect(texts('tag-chip')).toEqual(['rye']);
    });

    test.each([
        ['over 24 hours old', DAY_MS + MINUTE_MS],
        ['dated in the future', -HOUR_MS],
    ])('%s shows at once and is then refreshed', async (_, ms) => {
        const { api } = await returnAfter(ms);
        api.videos = [RETAGGED];
        const release = api.hold('video');
        await extract(BREAD);
        expect(texts('tag-chip')).toEqual(BREAD.tags);

        await happen(release);
        expect(texts('tag-chip')).toEqual(['rye']);
        expect(screen.queryByText(/saved copy/)).toBeNull();
        expect(api.calls).toHaveLength(1);
    });

    test.each([
        ['timeout', 'The request timed out'],
        ['quota', 'Daily lookup limit reached, try later'],
        ['server', 'YouTube data is unavailable right now'],
        ['badReply', 'The reply could not be read'],
    ])('stays in view after a %s failure, beside the message and Retry', async (failure, message) => {
        const { api } = await returnAfter(2 * DAY_MS);
        api.failures = { video: failure };
        await extract(BREAD);
        expect(screen.getByText(SAVED_COPY)).toBeOnTheScreen();
        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(texts('tag-chip')).toEqual(BREAD.tags);

        api.failures = {};
        await tap('Retry');
        expect(screen.queryByText(/saved copy/)).toBeNull();
    });

    test('is removed once the backend says that the video is gone', async () => {
        const { api } = await returnAfter(2 * DAY_MS);
        api.videos = [];
        await extract(BREAD);

        expect(screen.getByText('Video not found or not public')).toBeOnTheScreen();
        expect(texts('tag-chip')).toEqual([]);
        expect(texts('recent-row')).toEqual([]);
        expect(storage.keys(BREAD.videoId)).toEqual([]);
    });

    test('is gone from the phone after 30 days, without being asked for', async () => {
        await returnAfter(31 * DAY_MS);

        expect(texts('recent-row')).toEqual([]);
        expect(storage.keys(BREAD.videoId)).toEqual([]);
    });

    test.each([
        ['quota_spent', 'Daily lookup limit reached, try later'],
        ['youtube_unavailable', 'YouTube data is unavailable right now'],
        ['paced', 'Updates are slower today, so that the daily lookup limit lasts'],
    ])(
        'is what a Refresh answered with an old record (%s) shows, with the reason and no success',
        async (staleReason, message) => {
            const { api } = await launchApp();
            await extract(BREAD);
            api.stamp = { fetchedAt: ago(0), staleReason };
            await tap('Refresh');
            expect(screen.getByText(SAVED_COPY)).toBeOnTheScreen();
            expect(screen.getByText(message)).toBeOnTheScreen();
            expect(screen.getByText(`Not refreshed. ${message}`)).toBeOnTheScreen();
            expect(screen.queryByText(/The latest data/)).toBeNull();

            api.stamp = undefined;
            await tap('Retry');
            expect(screen.queryByText(/saved copy/)).toBeNull();
        },
    );

    test('is not replaced by an older record that the backend falls back on', async () => {
        const { api } = await returnAfter(MINUTE_MS);
        Object.assign(api, { videos: [RETAGGED], stamp: { fetchedAt: ago(DAY_MS), staleReason: 'quota_spent' } });
        await extract(BREAD);
        await tap('Refresh');
        expect(texts('tag-chip')).toEqual(BREAD.tags);
    });

    test('is not what a fresh lookup is called when the phone’s clock is two hours fast', async () => {
        await launchApp('Tags', { backend: { stamp: { fetchedAt: ago(2 * HOUR_MS) } } });
        await extract(BREAD);
        expect(texts('tag-chip')).toEqual(BREAD.tags);
        expect(screen.queryByText(/saved copy/)).not.toBeOnTheScreen();
    });

    test('goes after 30 days while the app stays open, from the screen too', async () => {
        await launchApp();
        await extract(BREAD);
        await goOffline();
        await switchApps(31 * DAY_MS);
        expect([storage.keys('cache:'), texts('tag-chip')]).toEqual([[], []]);
    });

    test('that no screen shows also goes after 30 days, with no restart', async () => {
        await returnAfter(MINUTE_MS);
        await switchApps(31 * DAY_MS);
        expect([storage.keys('cache:'), texts('recent-row')]).toEqual([[], []]);
    });

    test('is not needed for a lookup to work', async () => {
        Object.assign(storage, { failsReads: true, failsWrites: true });
        await launchApp();
        await extract(BREAD);

        expect(texts('tag-chip')).toEqual(BREAD.tags);
    });
});

test('recent lookups are listed last used first, and open without a request', async () => {
    const { api } = await returnAfter(MINUTE_MS);
    await extract(CAKE);
    expect(texts('recent-row')).toEqual(['A lemon cake | Sweet Tooth', 'Sourdough for beginners | Crumb Kitchen']);

    await tapText(BREAD.title);
    expect(texts('tag-chip')).toEqual(BREAD.tags);
    expect(texts('recent-row')[0]).toContain(BREAD.title);
    expect(api.calls).toEqual([['video', CAKE.videoId]]);
});

describe('a backend without a key', () => {
    const samples = { videos: [BREAD], handles: ['@crumb'], terms: ['baking'], regions: ['US', 'JP'] };
    const backend = { samples, videos: [BREAD] };

    test('has its samples offered and labelled, and never calls another video not found', async () => {
        await launchApp('Tags', { backend });
        await tap(BREAD.title);
        expect(texts('tag-chip')).toEqual(BREAD.tags);
        expect(screen.getByText('Sample data')).toBeOnTheScreen();
        expect(screen.queryByText('Data from YouTube')).toBeNull();

        await extract(CAKE);
        expect(screen.getByText('This lookup needs an API key')).toBeOnTheScreen();
    });

    test.each([
        ['Keywords', 'baking'],
        ['Hashtags', 'baking'],
        ['Thumbnails', BREAD.title],
        ['Channel', '@crumb'],
    ])('has its samples labelled in %s', async (screenName, offer) => {
        await launchApp(screenName, { backend });
        await tap(offer);

        expect(screen.getByText('Sample data')).toBeOnTheScreen();
        expect(screen.getByText(/^Made up/)).toBeOnTheScreen();
    });

    test('leaves no samples on the phone once it has a key', async () => {
        const app = await launchApp('Tags', { backend });
        await extract(BREAD);
        await open('Trends');
        expect(screen.getByText('Sample data')).toBeOnTheScreen();
        expect(storage.keys(':cache:')).toHaveLength(2);

        app.api.samples = undefined;
        await app.restart();
        expect(screen.queryByText(/Sample data/)).toBeNull();
        expect(storage.keys(':cache:')).toEqual([]);
    });
});

describe('Clear lookup cache', () => {
    async function clear() {
        await open('Settings');
        await tap('Clear lookup cache');
    }

    test('stays cleared after a trip to another app, a reconnect and a return to Tags', async () => {
        const { api } = await launchApp();
        await extract(BREAD);
        await open('Trends');
        await clear();
        api.calls = [];
        await switchApps();
        await goOffline();
        await goOnline();
        await open('Tags');
        expect([api.calls, storage.keys('cache:'), texts('tag-chip')]).toEqual([[], [], []]);

        await open('Trends');
        expect(all('trend-row')).toHaveLength(US_ROWS.length);
    });

    test('is not undone by a reply that was on its way', async () => {
        const { api } = await launchApp();
        const release = api.hold('video');
        await extract(BREAD);
        await clear();
        await happen(release);
        expect(storage.keys('cache:')).toEqual([]);
    });

    test.each([
        ['at once', clear],
        ['or else a sweep an hour later', () => switchApps(HOUR_MS + MINUTE_MS)],
    ])('deletes shared thumbnails %s, and no other library’s files', async (_, tidy) => {
        device.files.set('file:///cache/other.tmp', { lastModified: 0 });
        await launchApp('Thumbnails');
        await extract(BREAD);
        await tap('Share', all('thumbnail-tile')[0]);
        await switchApps(MINUTE_MS);
        expect(device.files.size).toBe(2);
        await tidy();
        expect([...device.files.keys()]).toEqual(['file:///cache/other.tmp']);
    });
});

describe('a video opened from a chart', () => {
    const speedrun = videoOf('usgame00001', { tags: ['old tag'] });

    test('shows its row’s tags when the saved lookup is older, and is asked for again', async () => {
        const app = await launchApp('Tags', { backend: { videos: [speedrun] } });
        await extract(speedrun);
        await app.restart('Trends', HOUR_MS);
        app.api.videos = [{ ...speedrun, tags: ['newest'] }];
        const release = app.api.hold('video');
        await tapText('Speedrun');
        expect(texts('tag-chip')).toEqual(['Gaming', 'speedrun']);
        await happen(release);
        expect(texts('tag-chip')).toEqual(['newest']);
    });

    test('does not show its tags again on Retry or from its row, once it is known not to be public', async () => {
        const { api } = await launchApp('Trends');
        await tapText('Speedrun');
        expect(screen.getByText('Video not found or not public')).toBeOnTheScreen();
        api.hold('video');
        await tap('Retry');
        expect(texts('tag-chip')).toEqual([]);
        await open('Trends');
        await tapText('Speedrun');
        expect(texts('tag-chip')).toEqual([]);
    });
});
