import { HOUR_MS, MINUTE_MS } from '@/config/limits';
import { BACKEND_LIMITS } from '@/server/limits';
import { createAllowances } from '@/server/quota/allowances';
import { LOOKUPS, setUpRig, START_TIME } from '@/server/testing/rig';

const rig = setUpRig();
const [VIDEO, CHANNEL, CHART, SUGGEST] = LOOKUPS;
const [FIRST, SECOND] = ['192.0.2.1', '192.0.2.2'];
const ONE_UNIT = { limits: { clientUnitsPerDay: 1 } };

test.each([
    ['unit', true, 500, 'client_limit'],
    ['search', true, 15, 'client_limit'],
    ['chart', true, 500, 'client_limit'],
    ['chart', false, 4000, 'quota_spent'],
])('by default the %s allowance, with client limits %s, gives %d a day', async (kind, clientLimits, perDay, code) => {
    const spend = createAllowances({ limits: BACKEND_LIMITS, clientLimits })[kind];
    for (let call = 0; call < perDay; call += 1) await spend(FIRST, async () => call);
    await expect(spend(FIRST, async () => 0)).rejects.toMatchObject({ code });
});

test('a client over its units keeps cached replies, blocks nobody else, and starts again at midnight', async () => {
    const backend = await rig.start(ONE_UNIT);
    await backend.get(VIDEO, FIRST);
    const { outcome, headers } = await backend.get(CHANNEL, FIRST);
    expect([outcome, headers.get('retry-after')]).toEqual(['429 client_limit', `${12 * 3600}`]);
    expect((await backend.get(CHANNEL, SECOND)).outcome).toBe('200');
    expect((await backend.get(CHANNEL, FIRST)).outcome).toBe('200');
    expect(rig.spent().units).toBe(2);

    rig.moveClock(2 * HOUR_MS);
    expect((await backend.get(VIDEO, FIRST)).body.fetchedAt).toBe(START_TIME);
    rig.moveClock(10 * HOUR_MS);
    expect((await backend.get(CHART, FIRST)).outcome).toBe('200');
});

test('a client over its searches can still look up videos', async () => {
    const backend = await rig.start({ limits: { clientSearchesPerDay: 1 } });
    await backend.get(SUGGEST);
    expect((await backend.post('/hashtags', { keyword: 'bread', count: 5 })).outcome).toBe('429 client_limit');
    expect((await backend.get(VIDEO)).outcome).toBe('200');
    expect(rig.spent().searches).toBe(1);
});

test('identical lookups at once are charged once', async () => {
    const backend = await rig.start({ limits: { clientUnitsPerDay: 2 } });
    await Promise.all(Array.from({ length: 20 }, () => backend.get(VIDEO)));
    expect([(await backend.get(CHANNEL)).outcome, (await backend.get(CHART)).status]).toEqual(['200', 429]);
});

test('a lookup that joins another is not refused for the other client’s limit', async () => {
    const backend = await rig.start(ONE_UNIT);
    await backend.get(VIDEO, FIRST);
    // The first client's search is held, so the second joins before the first is refused its unit.
    const searching = rig.holdNextCall();
    const leader = backend.get(SUGGEST, FIRST);
    const release = await searching;
    const joiner = backend.get(SUGGEST, SECOND);
    await backend.get(CHANNEL, '192.0.2.3');
    release();
    expect([(await leader).outcome, (await joiner).outcome]).toEqual(['429 client_limit', '200']);
    expect(rig.spent().searches).toBe(1);
});

test('a failed call is refunded', async () => {
    const backend = await rig.start({ limits: { clientUnitsPerDay: 1, clientSearchesPerDay: 1 } });
    rig.fake.set({ fault: 'backendError' });
    for (const path of LOOKUPS) expect((await backend.get(path)).outcome).toBe('502 youtube_unavailable');
    rig.fake.reset();
    expect((await backend.get(SUGGEST)).outcome).toBe('200');
});

test('the charts’ budget binds everyone, refunds the client and leaves videos alone', async () => {
    const backend = await rig.start({ limits: { clientUnitsPerDay: 1, chartUnitsPerDay: 1 } });
    await backend.get(CHART, FIRST);
    expect((await backend.get('/trends?region=US', SECOND)).outcome).toBe('429 quota_spent');
    expect((await backend.get(VIDEO, SECOND)).outcome).toBe('200');
    expect(rig.spent().units).toBe(2);
});

test('without TRUST_PROXY a forwarded address counts for nothing', async () => {
    const backend = await rig.start({ ...ONE_UNIT, trustProxy: undefined });
    await backend.get(VIDEO, FIRST);
    expect((await backend.get(CHANNEL, SECOND)).outcome).toBe('429 client_limit');
});

test('with TRUST_PROXY only the address that the proxy added counts', async () => {
    const backend = await rig.start(ONE_UNIT);
    await backend.get(VIDEO, FIRST);
    expect((await backend.get(CHANNEL, `${SECOND}, ${FIRST}`)).outcome).toBe('429 client_limit');
});

test('the request rate is limited per client for a minute, cached replies included', async () => {
    const backend = await rig.start({ limits: { clientRequestsPerMinute: 1 } });
    await backend.get(VIDEO, FIRST);
    const { outcome, headers } = await backend.get(VIDEO, FIRST);
    expect([outcome, headers.get('retry-after')]).toEqual(['429 too_fast', '60']);
    expect([(await backend.get(VIDEO, SECOND)).status, (await backend.get('/health', FIRST)).status]).toEqual([
        200, 200,
    ]);
    rig.moveClock(MINUTE_MS);
    expect((await backend.get(VIDEO, FIRST)).outcome).toBe('200');
});

test('CLIENT_LIMITS=off lifts every limit on a client', async () => {
    const limits = { clientUnitsPerDay: 0, clientSearchesPerDay: 0, clientRequestsPerMinute: 0 };
    const backend = await rig.start({ clientLimits: false, limits });
    for (const path of LOOKUPS) expect((await backend.get(path)).outcome).toBe('200');
});
