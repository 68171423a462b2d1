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
    for (const [key, record] of records) expect(await stores.cache[shelf].read(key)).toMatchObject(record);
});
