import { DAY_MS, HOUR_MS, MINUTE_MS, RETENTION_MS } from '@/config/limits';
import { createCaches } from '@/server/cache/caches';
import { LOOKUPS, setUpRig, START_TIME } from '@/server/testing/rig';

const rig = setUpRig();
const [VIDEO, CHANNEL, CHART, SUGGEST] = LOOKUPS;
let backend;
beforeEach(async () => (backend = await rig.start()));

test.each([
    [VIDEO, { units: 1, searches: 0 }],
    [CHANNEL, { units: 1, searches: 0 }],
    [CHART, { units: 1, searches: 0 }],
    [SUGGEST, { units: 1, searches: 1 }],
])('20 of %s at once share their calls', async (path, cost) => {
    rig.fake.set({ latencyMs: 50 });
    const answers = await Promise.all(Array.from({ length: 20 }, () => backend.get(path)));
    expect(answers.map(({ outcome }) => outcome)).toEqual(Array(20).fill('200'));
    expect(rig.spent()).toEqual(cost);
});

test.each([
    [VIDEO, HOUR_MS],
    [CHANNEL, HOUR_MS],
    [CHART, 30 * MINUTE_MS],
    [SUGGEST, DAY_MS],
    ['/video?id=unknown0000', 5 * MINUTE_MS],
])('%s is kept for %d ms', async (path, lifetime) => {
    const { body } = await backend.get(path);
    rig.moveClock(lifetime - 1);
    expect([(await backend.get(path)).body, rig.spent().units]).toEqual([body, 1]);
    rig.moveClock(1);
    await backend.get(path);
    expect(rig.spent().units).toBe(2);
});

test('a flood of videos does not push a search out of memory', async () => {
    const caches = createCaches();
    const record = { fetchedAt: START_TIME, description: 'x'.repeat(100_000) };
    const load = jest.fn(async () => record);
    await caches.search.fresh('baking', load);
    for (let serial = 0; serial < 500; serial += 1) caches.video.put(`${serial}`, record);
    await caches.search.fresh('baking', load);
    expect(load).toHaveBeenCalledTimes(1);
    await caches.video.fresh('0', load);
    expect(load).toHaveBeenCalledTimes(2);
});

test('a record from the future is stale once the clock is set back', async () => {
    await backend.get(VIDEO);
    rig.moveClock(-MINUTE_MS);
    expect((await backend.get(VIDEO)).body.fetchedAt).toBe(new Date().toISOString());
    expect(rig.spent().units).toBe(2);
});

test('replies that arrive out of order reach their own requests', async () => {
    const held = rig.holdNextCall();
    const slow = backend.get('/video?id=sampleShort');
    const release = await held;
    expect((await backend.get(VIDEO)).body.videoId).toBe('sampleBread');
    release();
    expect((await slow).body.videoId).toBe('sampleShort');
});

describe('an older record', () => {
    test.each([
        ['fails', { fault: 'backendError' }],
        ['sends HTML', { fault: 'html' }],
        ['refuses the key', { fault: 'keyInvalid' }],
        ['is out of quota', { unitsLeft: 0, searchesLeft: 0 }],
    ])('is served with its true date when YouTube %s', async (_, state) => {
        for (const path of LOOKUPS) await backend.get(path);
        rig.moveClock(29 * DAY_MS);
        rig.fake.set(state);
        for (const path of LOOKUPS) expect((await backend.get(path)).body.fetchedAt).toBe(START_TIME);
    });

    test('is not served past 30 days', async () => {
        for (const path of LOOKUPS) await backend.get(path);
        rig.moveClock(RETENTION_MS);
        rig.fake.set({ fault: 'backendError' });
        for (const path of LOOKUPS) expect((await backend.get(path)).outcome).toBe('502 youtube_unavailable');
    });

    test('is gone for good once its video turns private, and the old "not found" is not served either', async () => {
        await backend.get(VIDEO);
        rig.moveClock(HOUR_MS);
        rig.fake.set({ removed: ['sampleBread'] });
        expect((await backend.get(VIDEO)).outcome).toBe('404 not_found');
        rig.moveClock(HOUR_MS);
        rig.fake.set({ fault: 'backendError' });
        expect((await backend.get(VIDEO)).outcome).toBe('502 youtube_unavailable');
    });
});
