import { DAY_MS, DEVICE_CACHE } from '@/config/limits';
import { createLookupCache } from '@/lib/stores/lookupCache';
import { ago, chartOf, numbered, videoOf } from '@/testing/records';
import { storage } from '@/testing/storage';

const record = (id, fields = {}) => videoOf(id, { fetchedAt: ago(0), ...fields });
const saveAll = (cache, ids, fields) => Promise.all(ids.map((id) => cache.videos.save(id, record(id, fields))));

async function listedAfterRestart() {
    const cache = createLookupCache();
    await cache.dropExpired();
    return cache.videos.index.getState().map(({ key }) => key);
}

test('keeps the 200 most recently used videos, across a restart', async () => {
    const cache = createLookupCache();
    await saveAll(cache, numbered('v', 200));
    await cache.videos.read('v1');
    await saveAll(cache, ['newest']);

    const listed = await listedAfterRestart();
    expect(listed.slice(0, 3)).toEqual(['newest', 'v1', 'v200']);
    expect(listed).not.toContain('v2');
    expect(storage.keys('cache:video:')).toHaveLength(200);
});

test('200 of the largest videos and a flood of charts leave room for estimates on Android', async () => {
    const cache = createLookupCache();
    await saveAll(cache, numbered('v', 200), { description: '語'.repeat(5000) });
    const rows = numbered('row', 50).map((id) => [id, { tags: numbered('a long tag ', 60) }]);
    for (const key of numbered('chart', 40)) await cache.charts.save(key, chartOf(rows));

    expect(await listedAfterRestart()).toHaveLength(200);
    expect(cache.charts.index.getState().length).toBeLessThan(DEVICE_CACHE.chart.maxEntries);
    expect(await cache.charts.read('chart40')).toBeDefined();
    expect(storage.usedBytes()).toBeLessThan(5_000_000);
});

test('drops a record after 30 days, whether the app is open or restarted', async () => {
    const cache = createLookupCache();
    await saveAll(cache, ['read', 'unread']);
    jest.setSystemTime(Date.now() + 30 * DAY_MS);
    expect(await listedAfterRestart()).toHaveLength(2);

    jest.setSystemTime(Date.now() + 1);
    expect(await listedAfterRestart()).toEqual([]);
    expect(await cache.videos.read('read')).toBeUndefined();
    expect(storage.keys('cache:')).toEqual([]);
});

test('a clock set back loses nothing and keeps the order of use', async () => {
    const cache = createLookupCache();
    await saveAll(cache, ['before']);
    jest.setSystemTime(Date.now() - 400 * DAY_MS);
    await saveAll(cache, ['after']);
    expect(await listedAfterRestart()).toEqual(['after', 'before']);
});

test('a damaged index is rebuilt, and a damaged record takes no other with it', async () => {
    await saveAll(createLookupCache(), ['sound', 'damaged']);
    for (const key of [...storage.keys('index:'), ...storage.keys('damaged')]) storage.values.set(key, '{"vers');
    expect(await listedAfterRestart()).toEqual(['sound']);
});

test.each([0, 1, 2, 3])('a cut after %i writes leaves every stored record listed and readable', async (writes) => {
    const cache = createLookupCache();
    await saveAll(cache, numbered('v', 200));
    storage.writesUntilCut = writes;
    void saveAll(cache, ['cut']);
    await jest.advanceTimersByTimeAsync(100);
    storage.mend();

    const listed = await listedAfterRestart();
    expect(listed).toHaveLength(200);
    expect(listed[0]).toBe(writes ? 'cut' : 'v200');
    expect(
        storage
            .keys('cache:video:')
            .map((key) => key.split(':').at(-1))
            .sort(),
    ).toEqual(listed.sort());
});

test('on a full disk a new video replaces old ones', async () => {
    const cache = createLookupCache();
    await saveAll(cache, numbered('v', 8));
    storage.fill();
    await saveAll(cache, ['newest']);
    expect((await listedAfterRestart()).slice(0, 2)).toEqual(['newest', 'v8']);
});

test('failing storage is a miss, and the record is there once it mends', async () => {
    await saveAll(createLookupCache(), ['constructor']);
    const cache = createLookupCache();
    storage.failsReads = true;
    expect(await cache.videos.read('constructor')).toBeUndefined();
    storage.mend();
    expect(await cache.videos.read('constructor')).toMatchObject({ videoId: 'constructor' });
});
