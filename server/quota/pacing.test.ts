import { DAY_MS, HOUR_MS } from '@/config/limits';
import { LOOKUPS, setUpRig, START_TIME } from '@/server/testing/rig';
import { syntheticId } from '@/server/testing/syntheticVideos';

const rig = setUpRig();
const [VIDEO, CHANNEL, CHART, SUGGEST] = LOOKUPS;
const PACED = { fetchedAt: START_TIME, staleReason: 'paced' };
let serial = 0;

async function spend(backend, count, pathOf = () => `/video?id=${syntheticId(serial++)}`) {
    for (let call = 0; call < count; call += 1) expect((await backend.get(pathOf())).outcome).toBe('200');
}

async function expectRenewed(backend, path) {
    const { fetchedAt, staleReason } = (await backend.get(path)).body;
    expect([fetchedAt, staleReason]).toEqual([new Date().toISOString(), undefined]);
}

describe.each([VIDEO, CHANNEL, CHART])('%s', (path) => {
    let backend;
    beforeEach(async () => {
        backend = await rig.start({ dailyUnits: 10 });
        await backend.get(path);
    });

    test('is served past its lifetime while spending is ahead, until the clock catches up', async () => {
        await spend(backend, 6);
        rig.moveClock(2 * HOUR_MS);
        expect([(await backend.get(path)).body, rig.spent().units]).toMatchObject([PACED, 7]);
        rig.moveClock(6 * HOUR_MS);
        await expectRenewed(backend, path);
    });

    test('is paced for no more than 24 hours', async () => {
        rig.moveClock(DAY_MS - 1);
        await spend(backend, 6);
        expect((await backend.get(path)).body).toMatchObject(PACED);
        rig.moveClock(1);
        await expectRenewed(backend, path);
    });
});

test('a search is paced by searches alone, for up to 7 days', async () => {
    const backend = await rig.start({ dailySearches: 2 });
    await backend.get(SUGGEST);
    rig.moveClock(7 * DAY_MS - 2 * HOUR_MS);
    await backend.get(VIDEO);
    await spend(backend, 2, () => `/suggest?term=nothing${serial++}`);
    rig.moveClock(2 * HOUR_MS - 1);
    expect((await backend.get(SUGGEST)).body).toMatchObject(PACED);
    expect((await backend.post('/hashtags', { keyword: 'trailer', count: 5 })).body).toMatchObject(PACED);
    await expectRenewed(backend, VIDEO);
    rig.moveClock(1);
    await expectRenewed(backend, SUGGEST);
});

test('charts are paced by their own share, and videos are not', async () => {
    const backend = await rig.start({ limits: { chartUnitsPerDay: 3 } });
    for (const path of [VIDEO, CHART, '/trends?region=US']) await backend.get(path);
    rig.moveClock(HOUR_MS);
    expect((await backend.get(CHART)).body).toMatchObject(PACED);
    await expectRenewed(backend, VIDEO);
});

test('"not found" is never paced', async () => {
    const backend = await rig.start({ dailyUnits: 1 });
    rig.fake.set({ removed: ['sampleBread'] });
    await backend.get(VIDEO);
    rig.fake.set({ removed: [] });
    rig.moveClock(HOUR_MS);
    await expectRenewed(backend, VIDEO);
});

test('a call shared by many videos counts as the one unit that it costs', async () => {
    const backend = await rig.start({ dailyUnits: 100 });
    await backend.get(VIDEO);
    rig.fake.set({ latencyMs: 50 });
    await Promise.all(Array.from({ length: 100 }, () => spend(backend, 1)));
    rig.moveClock(HOUR_MS);
    await expectRenewed(backend, VIDEO);
});
