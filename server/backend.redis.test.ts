import { Redis } from 'ioredis';
import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS, RETENTION_MS } from '@/config/limits';
import { prepareRedisServer } from '@/server/testing/redisServer';
import { LOOKUPS, setUpRig, START_TIME, until } from '@/server/testing/rig';
import { syntheticId } from '@/server/testing/syntheticVideos';

const rig = setUpRig();
const [VIDEO, CHANNEL, CHART, SUGGEST] = LOOKUPS;
// With budgets this small, the first call spends half of them.
const SMALL_KEY = { dailyUnits: 2, dailySearches: 2 };
let server;

beforeEach(async () => {
    server = await prepareRedisServer();
    await server.start();
});
afterEach(() => server.kill());

const startTwo = (options) => Promise.all([1, 2].map(() => rig.start({ redisUrl: server.url, ...options })));

async function inRedis(command) {
    const redis = new Redis(server.url);
    return command(redis).finally(() => redis.disconnect());
}

/** A backend writes to Redis without waiting. Its next request follows on the same connection, so this does wait. */
async function getAndShare(backend, path) {
    const answer = await backend.get(path);
    await backend.get('/video');
    return answer;
}

test('two backends share every kind of record', async () => {
    const [one, other] = await startTwo();
    for (const path of [...LOOKUPS, '/video?id=unknown0000']) {
        const { body } = await getAndShare(one, path);
        expect((await other.get(path)).body).toEqual(body);
    }
    const [{ videoId }] = (await other.get(CHART)).body.items;
    expect((await other.get(`/video?id=${videoId}`)).outcome).toBe('200');
    expect(rig.spent()).toEqual({ units: 5, searches: 1 });
});

test.each([
    ['clientUnitsPerDay', VIDEO, CHANNEL, '429 client_limit'],
    ['clientSearchesPerDay', SUGGEST, '/suggest?term=bread', '429 client_limit'],
    ['clientRequestsPerMinute', VIDEO, VIDEO, '429 too_fast'],
    ['chartUnitsPerDay', CHART, '/trends?region=US', '429 quota_spent'],
])('they share %s', async (limit, first, second, outcome) => {
    const [one, other] = await startTwo({ limits: { ...SMALL_KEY, [limit]: 1 } });
    expect([(await one.get(first)).outcome, (await other.get(second)).outcome]).toEqual(['200', outcome]);
});

test('an older record from one backend is the other’s fallback', async () => {
    const [one, other] = await startTwo();
    await getAndShare(one, VIDEO);
    rig.moveClock(2 * HOUR_MS);
    rig.fake.set({ fault: 'backendError' });
    expect((await other.get(VIDEO)).body.fetchedAt).toBe(START_TIME);
});

test('a video that one backend found private is not the other’s fallback', async () => {
    const [one, other] = await startTwo();
    await getAndShare(one, VIDEO);
    rig.moveClock(HOUR_MS);
    rig.fake.set({ removed: ['sampleBread'] });
    await getAndShare(other, VIDEO);
    rig.moveClock(HOUR_MS);
    rig.fake.set({ fault: 'backendError' });
    expect((await one.get(VIDEO)).outcome).toBe('502 youtube_unavailable');
});

test('every key expires within 30 days', async () => {
    const [one] = await startTwo();
    for (const path of LOOKUPS) await getAndShare(one, path);
    const lives = await inRedis(async (redis) => Promise.all((await redis.keys('*')).map((key) => redis.pttl(key))));
    expect(lives.length).toBeGreaterThan(LOOKUPS.length);
    expect(lives.filter((life) => life <= 0 || life > RETENTION_MS)).toEqual([]);
});

test.each([
    ['is cut off', (text) => text.slice(0, 20)],
    ['is no video', (text) => text.replace('"tags":', '"labels":')],
])('a value that %s is replaced, not served', async (_, spoil) => {
    const [one, other] = await startTwo();
    const { body } = await getAndShare(one, VIDEO);
    const [key] = await inRedis((redis) => redis.keys('*:video:sampleBread'));
    const sound = await inRedis((redis) => redis.get(key));
    await inRedis((redis) => redis.set(key, spoil(sound)));
    expect([(await getAndShare(other, VIDEO)).body, rig.spent().units]).toEqual([body, 2]);
    expect(await inRedis((redis) => redis.get(key))).toBe(sound);
});

test('one backend’s spending paces the other', async () => {
    const [one, other] = await startTwo({ dailyUnits: 4 });
    await getAndShare(other, VIDEO);
    for (const path of [CHANNEL, CHART]) await getAndShare(one, path);
    rig.moveClock(HOUR_MS);
    expect((await other.get(VIDEO)).body.staleReason).toBe('paced');
});

test('a burst of searches from one address stops at half of the key’s', async () => {
    const backends = await startTwo({ limits: { dailySearches: 10, clientSearchesPerDay: 1 } });
    await Promise.all(Array.from({ length: 30 }, (_, serial) => backends[serial % 2].get(`/suggest?term=no${serial}`)));
    expect(rig.spent().searches).toBeLessThanOrEqual(5);
});

test('a client is in Redis only as a hash, until the day ends, and the folder is not used', async () => {
    const [one] = await startTwo({ dataDir: rig.folder });
    await one.get(VIDEO, '192.0.2.77');
    const keys = await inRedis((redis) => redis.keys('*'));
    const clientCounts = keys.filter((key) => key.includes(':units:'));
    expect([keys.join().includes('192.0.2'), clientCounts.length, readdirSync(rig.folder)]).toEqual([false, 1, []]);
    expect(await inRedis((redis) => redis.pttl(clientCounts[0]))).toBeLessThanOrEqual(12 * HOUR_MS);
});

test('records belong to the API that they came from', async () => {
    await getAndShare((await startTwo())[0], VIDEO);
    const elsewhere = await rig.start({ redisUrl: server.url, youtubeApiUrl: `${rig.fake.url}/other` });
    expect((await elsewhere.get(VIDEO)).outcome).toBe('502 youtube_unavailable');
});

test('sample records never reach Redis', async () => {
    const [sample] = await startTwo({ youtubeApiKey: undefined });
    expect((await getAndShare(sample, VIDEO)).body.sample).toBe(true);
    expect(await inRedis((redis) => redis.keys('*'))).toEqual([]);
});

test.each([
    ['is dead at the start', 'before', 'kill', 'start'],
    ['hangs at the start', 'before', 'freeze', 'thaw'],
    ['dies', 'after', 'kill', 'start'],
    ['hangs', 'after', 'freeze', 'thaw'],
])('when Redis %s, lookups and limits go on, and sharing resumes', async (_, when, fail, recover) => {
    if (when === 'before') await server[fail]();
    const [one, other] = await startTwo({ limits: { ...SMALL_KEY, clientSearchesPerDay: 1 } });
    if (when === 'after') await server[fail]();

    for (const path of LOOKUPS) expect((await one.get(path)).outcome).toBe('200');
    expect((await one.get('/suggest?term=bread')).outcome).toBe('429 client_limit');

    await server[recover]();
    async function costOnBoth(path) {
        const before = rig.spent().units;
        await getAndShare(one, path);
        await other.get(path);
        return rig.spent().units - before;
    }
    for (let serial = 0; (await costOnBoth(`/video?id=${syntheticId(serial)}`)) > 1; serial += 1) await sleep(200);
    expect(rig.logs).toContainEqual(expect.stringContaining('Redis is away'));
});

test('the log follows Redis each time it goes and comes back', async () => {
    const changes = () => rig.logs.flatMap((line) => /^Redis is (connected|away)/.exec(line)?.[1] ?? []);
    await rig.start({ redisUrl: server.url });
    for (const [index, change] of ['kill', 'start', 'kill', 'start'].entries()) {
        await server[change]();
        await until(() => changes().length > index + 1);
    }
    expect(changes()).toEqual(['connected', 'away', 'connected', 'away', 'connected']);
});

test('two backends make each scheduled call once, and share the history', async () => {
    const [one, other] = await startTwo({ dailyCharts: true });
    await until(() => rig.fake.calls().length >= 110);
    await Promise.all([one.close(), other.close()]);
    const regions = rig.fake.calls().map(({ query }) => query.get('regionCode'));
    expect([regions.length, new Set(regions).size]).toEqual([110, 110]);

    const [third, fourth] = await startTwo();
    expect((await third.get('/rising?region=JP')).body.days).toEqual(['2026-10-05']);
    rig.moveClock(12 * HOUR_MS - 1);
    await third.get('/rising?region=JP');
    rig.moveClock(1);
    expect((await fourth.get(CHART)).body.previousDay).toBe('2026-10-05');
    expect((await third.get('/rising?region=JP')).body.days).toEqual(['2026-10-05', '2026-10-06']);
});

test('the schedule waits while Redis is away', async () => {
    await server.kill();
    await startTwo({ dailyCharts: true });
    await until(() => rig.logs.some((line) => line.startsWith('Daily charts')));
    expect(rig.fake.calls()).toEqual([]);
});
