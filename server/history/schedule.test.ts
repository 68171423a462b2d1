import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/config/limits';
import { REGIONS } from '@/data/regions';
import { GOOGLE_ERRORS } from '@/server/testing/googleErrors';
import { setUpRig, until } from '@/server/testing/rig';

const rig = setUpRig();
const start = (options) => rig.start({ dataDir: rig.folder, dailyCharts: true, ...options });
const chartsAsked = () =>
    rig.fake.calls().map(({ query }) => `${query.get('regionCode')} ${query.get('videoCategoryId') ?? ''}`.trim());

/** Waits for that many calls, and for long enough after them that another pass would have begun. */
async function expectCalls(count) {
    await until(() => rig.fake.calls().length >= count);
    await sleep(100);
    expect(rig.fake.calls()).toHaveLength(count);
}

test('an unused backend makes 110 calls a day, and a restart repeats none', async () => {
    const first = await start();
    await until(() => rig.fake.calls().length > 20);
    await first.close();
    const second = await start();
    await expectCalls(110);
    expect(chartsAsked()).toEqual(REGIONS.map(({ code }) => code));

    rig.moveClock(12 * HOUR_MS - MINUTE_MS);
    await expectCalls(110);
    rig.moveClock(MINUTE_MS);
    await expectCalls(220);
    expect([(await second.get('/rising?region=JP')).body.days, rig.logs]).toEqual([['2026-10-05', '2026-10-06'], []]);
});

test('it is off unless asked for, and a chart that a user has fetched is not fetched again', async () => {
    const backend = await start({ dailyCharts: undefined });
    await backend.get('/trends?region=JP');
    await expectCalls(1);
    await start();
    await expectCalls(110 + 12);
    expect(chartsAsked().filter((chart) => chart.startsWith('JP'))).toHaveLength(13);
    expect(new Set(chartsAsked()).size).toBe(122);
});

test('a region has its 13 charts fetched for 30 days after it was opened', async () => {
    await (await start()).get('/rising?region=DE&category=10');
    rig.moveClock(MINUTE_MS);
    await expectCalls(122);
    for (const [days, calls] of [
        [29, 122],
        [1, 110],
    ]) {
        rig.fake.reset();
        rig.moveClock(days * DAY_MS);
        await expectCalls(calls);
    }
});

test('a chart still fresh from before midnight is fetched for the new day', async () => {
    rig.moveClock(12 * HOUR_MS - MINUTE_MS);
    const backend = await start({ dailyCharts: false });
    await backend.get('/trends?region=JP');
    rig.moveClock(MINUTE_MS);
    await start();
    await until(async () => (await backend.get('/rising?region=JP')).body.days.length === 2);
    expect(chartsAsked().filter((chart) => chart === 'JP')).toHaveLength(2);
});

test.each([
    ['units', { dailyUnits: 100 }],
    ['charts’ share', { limits: { chartUnitsPerDay: 100 } }],
])('it stops before the %s would be scarce for users, and goes on with the clock', async (_, options) => {
    rig.moveClock(-HOUR_MS);
    const backend = await start({ ...options, dailyCharts: false });
    await backend.get('/trends?region=JP');
    rig.moveClock(HOUR_MS);
    await start(options);
    await expectCalls(46);
    expect((await backend.get('/trends?region=JP')).body.fetchedAt).toBe(new Date().toISOString());
    rig.moveClock(6 * HOUR_MS);
    await expectCalls(67);
});

test('with few units, a region that someone opened comes first', async () => {
    const { code } = REGIONS.at(-1);
    await (await start({ dailyCharts: false })).get(`/rising?region=${code}`);
    await start({ dailyUnits: 100 });
    await expectCalls(46);
    expect([chartsAsked()[0], chartsAsked().findIndex((chart) => !chart.startsWith(code))]).toEqual([code, 13]);
});

test('an empty overall chart is logged and asked for again, and an empty category is not', async () => {
    const empty = { status: 200, body: { items: [] } };
    rig.fake.set({ rewrite: (answer, { query }) => (query.get('regionCode') === 'JP' ? empty : answer) });
    await (await start({ dailyCharts: false })).get('/rising?region=JP');
    const backend = await start();
    await expectCalls(122);
    rig.fake.reset();
    rig.moveClock(15 * MINUTE_MS);
    await expectCalls(1);
    expect((await backend.get('/rising?region=JP')).body.days).toEqual(['2026-10-05']);
    expect(rig.logs).toEqual([expect.stringContaining('empty list')]);
});

test('an outage pauses it, and what failed is fetched afterwards', async () => {
    rig.fake.set({ fault: 'backendError' });
    await start();
    await expectCalls(3);
    rig.fake.set({ fault: null });
    rig.moveClock(14 * MINUTE_MS);
    await expectCalls(3);
    rig.moveClock(MINUTE_MS);
    await expectCalls(3 + 110);
});

test('a chart that keeps failing holds up no other, and is tried five times a day', async () => {
    const failing = REGIONS[0].code;
    rig.fake.set({
        rewrite: (answer, { query }) => (query.get('regionCode') === failing ? GOOGLE_ERRORS.backendError : answer),
    });
    rig.moveClock(-12 * HOUR_MS);
    await start();
    await expectCalls(110);
    for (const [minutes, retries] of [
        [14, 0],
        [1, 1],
        [45, 2],
        [135, 3],
        [405, 4],
        [800, 4],
    ]) {
        rig.moveClock(minutes * MINUTE_MS);
        await expectCalls(110 + retries);
    }
});
