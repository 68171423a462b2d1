import { DAY_MS, HOUR_MS, MINUTE_MS, RETENTION_MS } from '@/config/limits';
import { createReadThrough } from '@/server/cache/readThrough';
import { Failure } from '@/server/failure';
import { chartVideos } from '@/server/sample/queries';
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

test('a lookup that joins another is not refused for the other client’s limit', async () => {
    const cache = createReadThrough({ inMemory() {}, async newest() {}, keep() {} }, { lifetimeMs: HOUR_MS });
    const leader = cache.fresh('key', () => Promise.reject(new Failure('client_limit')));
    const joiner = cache.fresh('key', async () => 'record');
    expect(await Promise.allSettled([leader, joiner])).toMatchObject([{ status: 'rejected' }, { value: 'record' }]);
});

test('a video that a chart brings replaces an older lookup', async () => {
    const [{ id }] = chartVideos('JP', null, 0);
    await backend.get(`/video?id=${id}`);
    rig.moveClock(MINUTE_MS);
    const { fetchedAt } = (await backend.get(CHART)).body;
    expect([(await backend.get(`/video?id=${id}`)).body.fetchedAt, rig.spent().units]).toEqual([fetchedAt, 2]);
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
        ['fails', { fault: 'backendError' }, 'youtube_unavailable'],
        ['sends HTML', { fault: 'html' }, 'youtube_unavailable'],
        ['refuses the key', { fault: 'keyInvalid' }, 'key_refused'],
        ['is out of quota', { unitsLeft: 0, searchesLeft: 0 }, 'quota_spent'],
    ])('is served with its true date and the reason when YouTube %s', async (_, state, staleReason) => {
        const lookUpAll = async () => {
            const answers = [];
            for (const path of LOOKUPS) answers.push(await backend.get(path));
            answers.push(await backend.post('/hashtags', { keyword: 'trailer', count: 5 }));
            return answers.map(({ body }) => body);
        };
        const records = await lookUpAll();
        rig.moveClock(29 * DAY_MS);
        rig.fake.set(state);
        expect(await lookUpAll()).toEqual(records.map((record) => ({ ...record, fetchedAt: START_TIME, staleReason })));

        rig.fake.reset();
        rig.moveClock(HOUR_MS);
        expect((await lookUpAll()).filter((record) => 'staleReason' in record)).toEqual([]);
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

describe('an empty reply', () => {
    const emptyFor = (emptied) => ({
        rewrite: (answer, { method }) => (method === emptied ? { status: 200, body: { items: [] } } : answer),
    });

    describe.each([
        ['a chart', CHART, 'videos'],
        ['a search', SUGGEST, 'search'],
        ['a search’s videos', SUGGEST, 'videos'],
    ])('for %s that had rows', (_, path, method) => {
        test('is logged, leaves the older copy in place, and does not stick', async () => {
            const { body } = await backend.get(path);
            rig.moveClock(DAY_MS);
            rig.fake.set(emptyFor(method));
            expect((await backend.get(path)).body).toEqual({ ...body, staleReason: 'youtube_unavailable' });
            expect(rig.logs).toEqual([expect.stringContaining('empty list')]);
            rig.fake.reset();
            expect((await backend.get(path)).body.fetchedAt).toBe(new Date().toISOString());
        });
    });

    test('for the videos of a new search is a failure, and costs no second search', async () => {
        rig.fake.set(emptyFor('videos'));
        expect((await backend.get(SUGGEST)).outcome).toBe('502 youtube_unavailable');
        rig.fake.set(emptyFor('nothing'));
        expect((await backend.get(SUGGEST)).body.videos).not.toEqual([]);
        expect(rig.spent().searches).toBe(1);
    });

    test('that repeats is asked for again only once a lifetime', async () => {
        await backend.get(CHART);
        rig.fake.set(emptyFor('videos'));
        for (const cost of [2, 1]) {
            const before = rig.spent().units;
            rig.moveClock(30 * MINUTE_MS);
            for (let ask = 0; ask < 4; ask += 1) expect((await backend.get(CHART)).body.fetchedAt).toBe(START_TIME);
            expect(rig.spent().units - before).toBe(cost);
        }
    });
});
