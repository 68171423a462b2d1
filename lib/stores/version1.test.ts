import { createDeviceStores } from '@/lib/stores/deviceStores';
import stored from '@/lib/stores/version1.fixture.json';
import { storage } from '@/testing/storage';

/** The fixture's values under a key prefix, by the rest of their key. */
const recordsUnder = (prefix) =>
    Object.entries(stored)
        .filter(([key]) => key.startsWith(`creator-toolkit:${prefix}`))
        .map(([key, text]) => [key.slice(`creator-toolkit:${prefix}`.length), JSON.parse(text).data]);

let stores;
beforeEach(() => {
    // The day that the fixture was written, so that its copies are within their 30 days.
    jest.setSystemTime(new Date('2027-01-06T18:00:00Z'));
    storage.values = new Map(Object.entries(stored));
    stores = createDeviceStores();
});

test('settings of format 1 open whole', async () => {
    await stores.settings.load();
    const [[, settings]] = recordsUnder('settings');
    expect(stores.settings.state.getState()).toMatchObject(settings);
});

test('estimates of format 1 open whole', async () => {
    await stores.estimates.readMore();
    const [[, older], [, newer]] = recordsUnder('estimate:');
    expect(stores.estimates.state.getState().calculations).toMatchObject([newer, older]);
});

test.each([
    ['video', 'videos', 2],
    ['chart', 'charts', 1],
    ['channel', 'channels', 1],
    ['search', 'searches', 1],
])('the %s copies of format 1 open whole', async (prefix, shelf, count) => {
    const records = recordsUnder(`cache:${prefix}:`);
    expect(records).toHaveLength(count);
    // A chart no longer keeps an earlier ranking: the backend does.
    for (const [key, { previous, ...record }] of records)
        expect(await stores.cache[shelf].read(key)).toMatchObject(record);
});

test('a chart of format 1 is kept for 30 days from its own date, and its earlier ranking is erased', async () => {
    jest.setSystemTime(new Date('2027-02-05T12:00:00Z'));
    await stores.cache.dropExpired();
    expect(await stores.cache.charts.read('US')).toMatchObject({ region: 'US' });
    expect(storage.values.get('creator-toolkit:cache:chart:US')).not.toContain('previous');
});

test('opening format 1 rewrites no estimate and no setting', async () => {
    await Promise.all([stores.settings.load(), stores.estimates.readMore(), stores.cache.dropExpired()]);
    const own = Object.entries(stored).filter(([key]) => /estimate|settings/.test(key));
    expect(own.map(([key]) => [key, storage.values.get(key)])).toEqual(own);
});
