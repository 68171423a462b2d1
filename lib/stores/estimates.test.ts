import { DAY_MS } from '@/config/limits';
import { createDeviceStores } from '@/lib/stores/deviceStores';
import { ago, ESTIMATE, numbered, videoOf } from '@/testing/records';
import { storage } from '@/testing/storage';

const saveAll = (estimates, labels) =>
    Promise.all(labels.map((label) => estimates.save({ ...ESTIMATE, label }, { id: label })));
const labelsOf = (estimates) => estimates.state.getState().calculations.map(({ label }) => label);

async function reopen() {
    const { estimates } = createDeviceStores();
    await estimates.readMore();
    return estimates;
}

test('reads a page at a time, newest first, even when all were saved in one millisecond', async () => {
    const labels = numbered('e', 45);
    await saveAll(createDeviceStores().estimates, labels);
    const estimates = await reopen();
    expect(labelsOf(estimates).length).toBeLessThan(45);
    await estimates.readMore();
    await estimates.readMore();
    expect(labelsOf(estimates)).toEqual(labels.reverse());
});

test('a full disk gives up cache before a save fails, and never an estimate', async () => {
    const { estimates, cache } = createDeviceStores();
    await saveAll(estimates, ['first']);
    await cache.videos.save('cached', videoOf('cached', { fetchedAt: ago(0) }));
    storage.fill();
    await saveAll(estimates, ['second']);
    expect(storage.keys('cache:')).toEqual([]);

    storage.fill();
    await expect(saveAll(estimates, ['third'])).rejects.toThrow('full');
    expect(labelsOf(await reopen())).toEqual(['second', 'first']);
});

test.each([
    ['cut short', '{"version":1,"da'],
    ['of a later version', '{"version":2,"data":{}}'],
    ['too large for Android to read', 'x'.repeat(2_200_000)],
])('a record that is %s stays untouched and hides no other', async (_, text) => {
    await saveAll(createDeviceStores().estimates, ['older', 'damaged', 'newer']);
    const damagedKey = storage.keys('estimate:')[1];
    storage.values.set(damagedKey, text);
    jest.setSystemTime(Date.now() + DAY_MS);

    const estimates = await reopen();
    await saveAll(estimates, ['latest']);
    expect(labelsOf(estimates)).toEqual(['latest', 'newer', 'older']);
    expect(estimates.state.getState().unreadableCount).toBe(1);
    expect(storage.values.get(damagedKey) === text).toBe(true);
});

test('failing storage is an error and not an empty history, until it mends', async () => {
    await saveAll(createDeviceStores().estimates, ['kept']);
    storage.failsReads = true;
    const estimates = await reopen();
    expect(estimates.state.getState().status).toBe('failed');
    storage.mend();
    await estimates.readMore();
    expect(labelsOf(estimates)).toEqual(['kept']);
});

test('a save during a slow load keeps both the old and the new', async () => {
    await saveAll(createDeviceStores().estimates, ['old']);
    jest.setSystemTime(Date.now() + DAY_MS);
    storage.delayMs = 3000;
    const { estimates } = createDeviceStores();
    void estimates.readMore();
    void saveAll(estimates, ['new']);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(labelsOf(estimates)).toEqual(['new', 'old']);
});

test.each([
    [0, 'before'],
    [1, 'after'],
])('an edit cut after %i writes leaves one whole record', async (writes, label) => {
    const estimates = await reopen();
    await saveAll(estimates, ['before']);
    storage.writesUntilCut = writes;
    void estimates.save({ ...ESTIMATE, label: 'after' }, estimates.state.getState().calculations[0]);
    await jest.advanceTimersByTimeAsync(100);
    storage.mend();
    expect(labelsOf(await reopen())).toEqual([label]);
});

test('a clock set back overwrites nothing', async () => {
    const estimates = await reopen();
    await saveAll(estimates, ['first']);
    jest.setSystemTime(Date.now() - DAY_MS);
    await saveAll(estimates, ['second']);
    expect(labelsOf(await reopen())).toEqual(['first', 'second']);
});

test('an undo that cannot be written can be tried again', async () => {
    const estimates = await reopen();
    await saveAll(estimates, ['precious']);
    const [original] = estimates.state.getState().calculations;
    await estimates.remove(original);
    storage.failsWrites = true;
    await expect(estimates.undo()).rejects.toThrow();
    storage.mend();
    await estimates.undo();
    expect((await reopen()).state.getState().calculations).toEqual([original]);
});

test('Clear all leaves an unreadable record where it is, and still counts it', async () => {
    await saveAll(createDeviceStores().estimates, numbered('e', 30));
    const [oldest] = storage.keys('estimate:');
    storage.values.set(oldest, '{"version":2,"data":{}}');
    const estimates = await reopen();
    await estimates.clear();
    expect([...storage.values]).toEqual([[oldest, '{"version":2,"data":{}}']]);
    expect(estimates.state.getState()).toMatchObject({ calculations: [], unreadableCount: 1 });
});
