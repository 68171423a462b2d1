import { DAY_MS, HOUR_MS } from '@/config/limits';
import { createMovement } from '@/server/history/movement';
import { createRisingReports } from '@/server/history/risingReports';
import { createStoredHistory } from '@/server/history/storedHistory';
import { pastChartVideos } from '@/server/sample/fortnight';
import { openStores } from '@/server/store/openStores';
import { withStandby } from '@/server/store/withStandby';
import { recordPastDays } from '@/server/testing/recordPastDays';
import { setUpRig, START_TIME } from '@/server/testing/rig';
import { risingReportSchema } from '@/types/rising.types';

const rig = setUpRig();
const [CHART, RISING] = ['/trends?region=US', '/rising?region=US'];
let backend;
beforeEach(async () => (backend = await rig.start({ dataDir: rig.folder })));

const liveThrough = (daysAgo) => recordPastDays(rig.fake, [backend.url + CHART], daysAgo);
const daysOf = async (path = RISING) => (await backend.get(path)).body.days;
const ranksIn = (items, earlier) => items.map(({ videoId }) => earlier.indexOf(videoId) + 1 || undefined);

test('a chart that was never fetched has no days, and asking spends nothing', async () => {
    const empty = { region: 'US', category: null, days: [], rising: [], common: [], fetchedAt: START_TIME };
    expect([(await backend.get(RISING)).body, rig.fake.calls()]).toEqual([empty, []]);
    expect((await backend.get('/rising?region=ZZ')).outcome).toBe('400 bad_input');
});

test('the first day has common tags and no movement, and each category has its own history', async () => {
    expect((await backend.get(CHART)).body).not.toHaveProperty('previousDay');
    rig.moveClock(HOUR_MS);
    const { body } = await backend.get(RISING);
    expect(body).toMatchObject({ days: ['2026-10-05'], rising: [], fetchedAt: START_TIME });
    expect(body.common).not.toEqual([]);
    expect(await daysOf(`${RISING}&category=20`)).toEqual([]);
});

test('a fortnight survives a restart, and today is in it right after its first fetch', async () => {
    await liveThrough(Array.from({ length: 13 }, (_, index) => index + 1));
    await backend.close();
    backend = await rig.start({ dataDir: rig.folder });
    expect(await daysOf()).toHaveLength(12);
    await backend.get(CHART);
    const { days, rising } = risingReportSchema.parse((await backend.get(RISING)).body);
    expect([days.length, days[0], days.at(-1)]).toEqual([14, '2026-09-22', '2026-10-05']);
    expect(rising).toContainEqual(expect.objectContaining({ tag: 'starfall harbor', channels: 4, channelsBefore: 1 }));
});

test('a day is its first fetch, and ends at midnight Pacific', async () => {
    const first = (await backend.get(CHART)).body.items.map(({ videoId }) => videoId);
    rig.moveClock(11 * HOUR_MS);
    rig.fake.set({ chartEdition: 1 });
    expect((await backend.get(CHART)).body).not.toHaveProperty('previousDay');
    rig.moveClock(HOUR_MS);
    const { previousDay, items } = (await backend.get(CHART)).body;
    expect([previousDay, items.map(({ previousRank }) => previousRank)]).toEqual(['2026-10-05', ranksIn(items, first)]);
    expect(ranksIn(items, first)).toContain(undefined);
});

test('a day without a fetch is a gap, and movement is from the last day before it', async () => {
    await liveThrough([9, 4]);
    const { previousDay, items } = (await backend.get(CHART)).body;
    const earlier = pastChartVideos('US', null, 4).map(({ id }) => id);
    expect([previousDay, items.map(({ previousRank }) => previousRank)]).toEqual([
        '2026-10-01',
        ranksIn(items, earlier),
    ]);
    expect(await daysOf()).toEqual(['2026-09-26', '2026-10-01', '2026-10-05']);
});

test('an older chart that is served for a failure is not recorded again, and keeps its own previous day', async () => {
    await liveThrough([2, 1]);
    rig.fake.set({ fault: 'backendError' });
    expect((await backend.get(CHART)).body).toMatchObject({
        previousDay: '2026-10-03',
        staleReason: 'youtube_unavailable',
    });
    expect(await daysOf()).toEqual(['2026-10-03', '2026-10-04']);
});

test('nothing is used past 30 days, even in a chart that is kept longer', async () => {
    await liveThrough([29]);
    expect((await backend.get(CHART)).body.previousDay).toBe('2026-09-06');
    expect(await daysOf()).toHaveLength(2);
    rig.moveClock(DAY_MS);
    rig.fake.set({ fault: 'backendError' });
    expect((await backend.get(CHART)).body).not.toHaveProperty('previousDay');
    expect(await daysOf()).toEqual(['2026-10-05']);
});

describe('over a store that lets it down', () => {
    let main, history, today;
    beforeEach(async () => {
        const inMemory = () => openStores({ source: 'test' }).store;
        main = inMemory();
        history = createStoredHistory(withStandby(main, inMemory(), () => undefined));
        const yesterday = (await backend.get(CHART)).body;
        await history.record(yesterday);
        rig.moveClock(DAY_MS);
        today = { ...yesterday, fetchedAt: new Date().toISOString() };
        await history.record(today);
    });

    test.each([
        ['movement', () => createMovement(history), { previousDay: '2026-10-05' }],
        ['Rising', () => createRisingReports(history).report, { days: ['2026-10-05', '2026-10-06'] }],
    ])('%s that missed a day is not kept, and a whole one is', async (_, create, whole) => {
        const drawUp = create();
        const { get } = main;
        main.get = (shelf, key) => (key.endsWith('10-05') ? Promise.reject(new Error('away')) : get(shelf, key));
        expect(await drawUp(today)).not.toMatchObject(whole);
        main.get = get;
        const recovered = await drawUp(today);
        expect(recovered).toMatchObject(whole);
        expect(await drawUp(today)).toBe(recovered);
    });

    test('a day that cannot be read is replaced by its next fetch', async () => {
        const spoilt = { key: 'US:overall:2026-10-06', value: Buffer.from('spoilt'), expiresAt: Date.now() + DAY_MS };
        await main.put('chartDay', [spoilt]);
        expect(await history.day(today, '2026-10-06')).toBeUndefined();
        await history.record(today);
        expect(await history.day(today, '2026-10-06')).toMatchObject({ fetchedAt: today.fetchedAt });
    });
});
