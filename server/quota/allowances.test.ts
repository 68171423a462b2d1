import { once } from 'node:events';
import { connect } from 'node:net';

import { HOUR_MS, MINUTE_MS } from '@/config/limits';
import { limitsFor } from '@/server/limits';
import { LOOKUPS, setUpRig, START_TIME } from '@/server/testing/rig';
import { syntheticId } from '@/server/testing/syntheticVideos';

const rig = setUpRig();
const [VIDEO, CHANNEL, CHART, SUGGEST] = LOOKUPS;
const [FIRST, SECOND] = ['192.0.2.1', '192.0.2.2'];
// With budgets this small, the first call spends half of them.
const SMALL_KEY = { dailyUnits: 2, dailySearches: 2 };
const ONE_UNIT = { limits: { ...SMALL_KEY, clientUnitsPerDay: 1 } };

test('the limits follow the key’s budgets upwards, and a low budget refuses no chart', () => {
    const standard = { dailyUnits: 10_000, dailySearches: 100, clientUnitsPerDay: 500, clientSearchesPerDay: 15 };
    expect(limitsFor({})).toMatchObject({ ...standard, chartUnitsPerDay: 4000 });
    expect([50, 50_000].map((dailyUnits) => limitsFor({ dailyUnits }).chartUnitsPerDay)).toEqual([4000, 20_000]);
});

describe.each([
    ['units', (serial) => `/video?id=${syntheticId(serial)}`, { dailyUnits: 12, clientUnitsPerDay: 2 }],
    ['searches', (serial) => `/suggest?term=nothing${serial}`, { dailySearches: 12, clientSearchesPerDay: 2 }],
])('an address', (budget, pathOf, limits) => {
    test(`goes past its ${budget} until half of the key’s are spent, and others still have theirs`, async () => {
        const backend = await rig.start({ limits });
        const statuses = [];
        for (const from of [...Array(7).fill(FIRST), ...Array(3).fill(SECOND)]) {
            statuses.push((await backend.get(pathOf(statuses.length), from)).status);
        }
        expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 429, 200, 200, 429]);
        expect(rig.spent()[budget]).toBe(8);
    });
});

test('the key’s own count refuses nobody', async () => {
    const backend = await rig.start({ dailyUnits: 1, dailySearches: 1 });
    for (const path of [...LOOKUPS, '/suggest?term=bread']) expect((await backend.get(path)).outcome).toBe('200');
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
    const backend = await rig.start({ limits: { ...SMALL_KEY, clientSearchesPerDay: 1 } });
    await backend.get(SUGGEST);
    expect((await backend.post('/hashtags', { keyword: 'bread', count: 5 })).outcome).toBe('429 client_limit');
    expect((await backend.get(VIDEO)).outcome).toBe('200');
    expect(rig.spent().searches).toBe(1);
});

test('identical lookups at once are charged once', async () => {
    const backend = await rig.start({ limits: { ...SMALL_KEY, clientUnitsPerDay: 2 } });
    await Promise.all(Array.from({ length: 20 }, () => backend.get(VIDEO)));
    expect([(await backend.get(CHANNEL)).outcome, (await backend.get(CHART)).status]).toEqual(['200', 429]);
});

test('no search is spent for a client who could not read its videos', async () => {
    const backend = await rig.start(ONE_UNIT);
    await backend.get(VIDEO);
    expect([(await backend.get(SUGGEST)).outcome, rig.spent().searches]).toEqual(['429 client_limit', 0]);
});

test('the unit set aside for a search comes back when there is nothing to read', async () => {
    const backend = await rig.start(ONE_UNIT);
    await backend.get(CHANNEL, SECOND);
    await backend.get('/suggest?term=zzzz', FIRST);
    expect((await backend.get(VIDEO, FIRST)).outcome).toBe('200');
});

test.each(LOOKUPS)('a failed call for %s is charged', async (path) => {
    const backend = await rig.start({ limits: { ...ONE_UNIT.limits, clientSearchesPerDay: 1 } });
    rig.fake.set({ fault: 'backendError' });
    expect((await backend.get(path)).outcome).toBe('502 youtube_unavailable');
    expect([(await backend.get(path)).outcome, rig.fake.calls().length]).toEqual(['429 client_limit', 1]);
});

test('a call that never reached YouTube is not charged', async () => {
    // The near end of a connection is a port that refuses calls, and that no other test can take meanwhile.
    const socket = connect(new URL(rig.fake.url).port, '127.0.0.1').unref();
    await once(socket, 'connect');
    const backend = await rig.start({
        youtubeApiUrl: `http://127.0.0.1:${socket.localPort}`,
        limits: { ...ONE_UNIT.limits, clientSearchesPerDay: 1 },
    });
    for (const path of [...LOOKUPS, SUGGEST]) expect((await backend.get(path)).outcome).toBe('502 youtube_unavailable');
    socket.destroy();
    expect(rig.logs).toEqual([expect.stringContaining('ECONNREFUSED')]);
});

test('nor is one whose TLS handshake failed, and the log has the code', async () => {
    const backend = await rig.start({ ...ONE_UNIT, youtubeApiUrl: rig.fake.url.replace('http:', 'https:') });
    for (const path of LOOKUPS) expect((await backend.get(path)).outcome).toBe('502 youtube_unavailable');
    expect(rig.logs).toContainEqual(expect.stringContaining('ERR_SSL_'));
});

test('a call that was cut off after it reached YouTube is charged', async () => {
    const backend = await rig.start(ONE_UNIT);
    rig.fake.set({ fault: 'reset' });
    await backend.get(VIDEO);
    expect((await backend.get(VIDEO)).outcome).toBe('429 client_limit');
});

test('the charts’ budget binds everyone, refunds the client and leaves videos alone', async () => {
    const backend = await rig.start({ limits: { ...ONE_UNIT.limits, chartUnitsPerDay: 1 } });
    await backend.get(CHART, FIRST);
    expect((await backend.get('/trends?region=US', SECOND)).outcome).toBe('429 quota_spent');
    expect((await backend.get(VIDEO, SECOND)).outcome).toBe('200');
    expect(rig.spent().units).toBe(2);
});

test('without TRUST_PROXY a forwarded address counts for nothing, and the log says so once', async () => {
    const backend = await rig.start({ ...ONE_UNIT, trustProxy: undefined });
    await backend.get(VIDEO, FIRST);
    expect((await backend.get(CHANNEL, SECOND)).outcome).toBe('429 client_limit');
    rig.moveClock(HOUR_MS);
    await backend.get(VIDEO, FIRST);
    expect(rig.logs).toEqual([expect.stringContaining('TRUST_PROXY is not set')]);
});

test.each([
    ['192.0.2.1:4711', '192.0.2.1:4712', '192.0.2.2:4711'],
    ['[2001:db8:0:1::1]:4711', '2001:db8:0:1::2', '[2001:db8:0:2::1]:4711'],
    ['192.0.2.1:1, 127.0.0.2:2', '192.0.2.1', '192.0.2.2:1, 127.0.0.2:2'],
])('forwarded as %s, a client is the same as %s and not as %s', async (client, same, other) => {
    const backend = await rig.start(ONE_UNIT);
    await backend.get(VIDEO, client);
    expect([(await backend.get(CHANNEL, same)).status, (await backend.get(CHANNEL, other)).status]).toEqual([429, 200]);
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
    const limits = { ...SMALL_KEY, clientUnitsPerDay: 0, clientSearchesPerDay: 0, clientRequestsPerMinute: 0 };
    const backend = await rig.start({ clientLimits: false, limits });
    for (const path of LOOKUPS) expect((await backend.get(path)).outcome).toBe('200');
});
