import { Redis } from 'ioredis';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS, RETENTION_MS } from '@/config/limits';
import { prepareRedisServer } from '@/server/testing/redisServer';
import { LOOKUPS, setUpRig, START_TIME } from '@/server/testing/rig';
import { syntheticId } from '@/server/testing/syntheticVideos';

const rig = setUpRig();
const [VIDEO, CHANNEL, CHART, SUGGEST] = LOOKUPS;
const VIDEO_KEY = 'creator-toolkit:video:sampleBread';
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
    const [one, other] = await startTwo({ limits: { [limit]: 1 } });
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

test('a value that cannot be read is replaced', async () => {
    await inRedis((redis) => redis.set(VIDEO_KEY, '{"json":'));
    const [one] = await startTwo();
    expect((await getAndShare(one, VIDEO)).outcome).toBe('200');
    expect(await inRedis((redis) => redis.get(VIDEO_KEY))).toContain('Sourdough');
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
    const [one, other] = await startTwo({ limits: { clientSearchesPerDay: 1 } });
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
