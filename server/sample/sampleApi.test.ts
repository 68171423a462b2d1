import { readdirSync } from 'node:fs';
import { PNG } from 'pngjs';

import { BACKEND_LIFETIME_MS } from '@/config/limits';
import { SAMPLE_INDEX, SAMPLE_VIDEOS } from '@/server/sample/catalogue';
import { setUpRig } from '@/server/testing/rig';
import { healthSchema } from '@/types/api.types';
import { channelLookupSchema } from '@/types/channel.types';
import { keywordResultSchema } from '@/types/keywords.types';
import { risingReportSchema } from '@/types/rising.types';
import { chartSchema } from '@/types/trends.types';
import { videoLookupSchema } from '@/types/video.types';

const rig = setUpRig();
const NO_QUOTA = { dailyUnits: 1, dailySearches: 1, limits: { clientUnitsPerDay: 0, clientSearchesPerDay: 0 } };
let backend;
beforeEach(
    async () =>
        (backend = await rig.start({ youtubeApiKey: undefined, dataDir: rig.folder, dailyCharts: true, ...NO_QUOTA })),
);
afterEach(() => expect(rig.fake.calls()).toEqual([]));

test('everything that /health offers can be looked up, and is marked as a sample', async () => {
    const { videos, handles, terms, regions } = healthSchema.parse((await backend.get('/health')).body).samples;
    expect([videos[0].videoId, terms[0], regions]).toEqual(['sampleBread', 'baking', expect.arrayContaining(['JP'])]);
    const lookups = [
        ...videos.map(({ videoId }) => [`/video?id=${videoId}`, videoLookupSchema]),
        ...handles.map((handle) => [`/channel?q=${handle}`, channelLookupSchema]),
        ...terms.map((term) => [`/suggest?term=${term}`, keywordResultSchema]),
        ...regions.map((region) => [`/trends?region=${region}`, chartSchema]),
    ];
    for (const [path, schema] of lookups) expect(schema.parse((await backend.get(path)).body).sample).toBe(true);
    expect(readdirSync(rig.folder)).toEqual([]);
});

test('every video has an ID of its own', async () => {
    for (const { id, title } of SAMPLE_VIDEOS) expect((await backend.get(`/video?id=${id}`)).body.title).toBe(title);
});

test.each([
    '/video?id=unknown0000',
    '/channel?q=@nobodyhere',
    '/trends?region=FR',
    '/rising?region=FR',
    '/trends?region=JP&category=25',
    '/suggest?term=knitting',
])('%s needs a key', async (path) => expect((await backend.get(path)).outcome).toBe('503 needs_key'));

test('"baking" fills Keywords, and Hashtags with more to regenerate', async () => {
    const { suggestions, videos } = (await backend.get('/suggest?term=baking')).body;
    expect([suggestions.length, videos.length]).toEqual([20, 10]);
    const first = (await backend.post('/hashtags', { keyword: 'baking', count: 50 })).body;
    const second = (await backend.post('/hashtags', { keyword: 'baking', count: 50, exclude: first.tags })).body;
    expect([first.sample, new Set([...first.tags, ...second.tags]).size]).toEqual([true, 100]);
});

test.each(SAMPLE_INDEX.regions)('%s has a fortnight at once, with rising tags whose videos open', async (region) => {
    const { days, rising, sample } = risingReportSchema.parse((await backend.get(`/rising?region=${region}`)).body);
    expect([sample, days.length, days.at(-1)]).toEqual([true, 14, '2026-10-05']);
    expect(rising.map(({ tag }) => tag)).toEqual(expect.arrayContaining(['starfall harbor', 'night ferry']));
    for (const { tag, videos } of rising) {
        expect((await backend.get(`/video?id=${videos[0].videoId}`)).body.tags).toContain(tag);
    }

    const { previousDay, items } = (await backend.get(`/trends?region=${region}`)).body;
    expect(previousDay).toBe('2026-10-04');
    expect(items.filter(({ previousRank }) => previousRank).length).toBeGreaterThan(items.length / 2);
});

test('each half hour some videos rise, some fall and some are new', async () => {
    const ranking = async () => (await backend.get('/trends?region=US')).body.items.map(({ videoId }) => videoId);
    const before = await ranking();
    rig.moveClock(BACKEND_LIFETIME_MS.chart);
    const moves = (await ranking()).map((id, now) =>
        before.includes(id) ? Math.sign(before.indexOf(id) - now) : 'new',
    );
    expect(moves).toEqual(expect.arrayContaining([1, -1, 'new']));
});

test('serves each listed image at its true size, and draws no other', async () => {
    const { thumbnails } = (await backend.get('/video?id=sampleBread')).body;
    const { avatarUrl } = (await backend.get('/channel?q=@flourlab')).body;
    for (const { url, width, height } of [...thumbnails.slice(0, 3), { url: avatarUrl, width: 240, height: 240 }]) {
        const bytes = await (await fetch(backend.url + url)).arrayBuffer();
        expect(PNG.sync.read(Buffer.from(bytes))).toMatchObject({ width, height });
    }
    expect((await backend.get('/sample/unknown0000/medium.png')).outcome).toBe('404 no_route');
});
