import { HOUR_MS } from '@/config/limits';
import { PROBE_INTERVAL_MS } from '@/server/quota/breaker';
import { LOOKUPS, setUpRig } from '@/server/testing/rig';

const rig = setUpRig();
const outcomes = async (backend) => (await Promise.all(LOOKUPS.map((path) => backend.get(path)))).map((a) => a.outcome);
const replyWith = (status, body) => ({ rewrite: () => ({ status, body }) });

test.each([
    ['hangs', { fault: 'hang' }, '502 youtube_unavailable', /did not answer in time/],
    ['resets', { fault: 'reset' }, '502 youtube_unavailable', /connection to YouTube failed/],
    ['sends HTML', { fault: 'html' }, '502 youtube_unavailable', /could not be read/],
    ['sends other JSON', replyWith(200, { ok: true }), '502 youtube_unavailable', /could not be read/],
    ['sends unreadable items', replyWith(200, { items: [7] }), '502 youtube_unavailable', /could not be read/],
    ['is a 404 page', replyWith(404, 'Not here'), '502 youtube_unavailable', /status 404/],
    ['fails', { fault: 'backendError' }, '502 youtube_unavailable', /status 503/],
    ['limits the rate', { fault: 'rateLimited' }, '429 too_fast', /limiting the rate/],
    ['does not know the key', { fault: 'keyInvalid' }, '502 key_refused', /key is wrong/],
    ['blocks the key', { fault: 'keyBlocked' }, '502 key_refused', /key is blocked/],
    ['has the API off', { fault: 'accessNotConfigured' }, '502 key_refused', /API is off/],
])(
    'when YouTube %s, each lookup tries once, the log says so once, and none is cached',
    async (_, state, outcome, notice) => {
        const backend = await rig.start({ limits: state.fault === 'hang' ? { youtubeTimeoutMs: 2000 } : {} });
        rig.fake.set(state);
        expect(await outcomes(backend)).toEqual(LOOKUPS.map(() => outcome));
        expect(rig.spent()).toEqual({ units: 3, searches: 1 });
        expect(rig.logs).toEqual([expect.stringMatching(notice)]);

        rig.fake.reset();
        expect(await outcomes(backend)).toEqual(LOOKUPS.map(() => '200'));
    },
);

test('a search and the reading of its videos share one deadline', async () => {
    const backend = await rig.start();
    const deadlines = jest.spyOn(AbortSignal, 'timeout');
    await backend.get('/suggest?term=baking');
    expect([deadlines.mock.calls, rig.spent()]).toEqual([[[8000]], { units: 1, searches: 1 }]);
    deadlines.mockRestore();
});

test('keeps a path in the root URL', async () => {
    await (await rig.start({ youtubeApiUrl: `${rig.fake.url}/gateway/` })).get('/video?id=sampleBread');
    expect(rig.fake.calls()[0].method).toMatch(/^\/gateway/);
});

test('stopping mid-request drops the connection and does not wait for YouTube', async () => {
    const backend = await rig.start({ limits: { youtubeTimeoutMs: HOUR_MS } });
    const reached = rig.holdNextCall();
    const dropped = expect(backend.get('/video?id=sampleBread')).rejects.toThrow('fetch failed');
    await reached;
    await backend.close();
    await dropped;
});

describe('a spent daily budget', () => {
    test('of searches leaves the other lookups working, and is not asked again', async () => {
        const backend = await rig.start();
        rig.fake.set({ searchesLeft: 0 });
        expect(await outcomes(backend)).toEqual(['200', '200', '200', '429 quota_spent']);
        const { outcome, headers } = await backend.post('/hashtags', { keyword: 'bread', count: 50 });
        expect([outcome, headers.get('retry-after')]).toEqual(['429 quota_spent', `${12 * 3600}`]);
        expect(rig.spent()).toEqual({ units: 3, searches: 1 });
    });

    test('of units stops every call, so that no search is wasted either', async () => {
        const backend = await rig.start();
        rig.fake.set({ unitsLeft: 0 });
        await backend.get('/video?id=sampleShort');
        expect(await outcomes(backend)).toEqual(LOOKUPS.map(() => '429 quota_spent'));
        expect(rig.spent()).toEqual({ units: 1, searches: 0 });
    });

    test('is probed now and then, and reopens when a probe succeeds', async () => {
        const backend = await rig.start();
        rig.fake.set({ unitsLeft: 0 });
        await backend.get('/video?id=sampleShort');
        rig.moveClock(PROBE_INTERVAL_MS);
        await outcomes(backend);
        expect(rig.spent().units).toBe(2);

        rig.fake.set({ unitsLeft: 100 });
        rig.moveClock(PROBE_INTERVAL_MS);
        expect((await backend.get('/video?id=sampleShort')).outcome).toBe('200');
        expect(await outcomes(backend)).toEqual(LOOKUPS.map(() => '200'));
    });

    test('of units lets no search through when a probe is due, only once one has succeeded', async () => {
        const backend = await rig.start();
        rig.fake.set({ unitsLeft: 0 });
        await backend.get('/video?id=sampleShort');
        rig.moveClock(PROBE_INTERVAL_MS);
        expect((await backend.get('/suggest?term=bread')).outcome).toBe('429 quota_spent');
        expect(rig.spent()).toEqual({ units: 1, searches: 0 });

        rig.fake.set({ unitsLeft: 100 });
        await backend.get('/video?id=sampleShort');
        expect((await backend.get('/suggest?term=bread')).outcome).toBe('200');
    });

    test('reopens at midnight Pacific', async () => {
        const backend = await rig.start();
        rig.fake.set({ unitsLeft: 0 });
        rig.moveClock(12 * HOUR_MS - 1000);
        expect((await backend.get('/video?id=sampleShort')).headers.get('retry-after')).toBe('1');
        rig.fake.set({ unitsLeft: 100 });
        rig.moveClock(1000);
        expect(await outcomes(backend)).toEqual(LOOKUPS.map(() => '200'));
    });
});
