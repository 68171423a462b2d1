import { MAX_RAW_WORD_LENGTH } from '@/config/limits';
import { findVideo, searchVideos } from '@/server/sample/queries';
import { setUpRig, START_TIME } from '@/server/testing/rig';
import { syntheticId } from '@/server/testing/syntheticVideos';
import { channelLookupSchema } from '@/types/channel.types';
import { hashtagReplySchema, keywordResultSchema } from '@/types/keywords.types';
import { chartSchema } from '@/types/trends.types';
import { videoLookupSchema } from '@/types/video.types';

const rig = setUpRig();
let backend;
beforeEach(async () => (backend = await rig.start()));

describe('/video', () => {
    test('gives the exact record for one unit, with the key out of the URL', async () => {
        const { body } = await backend.get('/video?id=sampleBread');
        const { title, tags, views, description } = findVideo('sampleBread');
        expect(videoLookupSchema.parse(body)).toEqual(body);
        expect(body).toMatchObject({ title, tags, description, viewCount: views, fetchedAt: START_TIME });
        expect(body).not.toHaveProperty('sample');
        expect(rig.fake.calls().map(({ query }) => [...new Set(query.keys())].sort())).toEqual([['id', 'part']]);
    });

    test('gives no tags as an empty list, and leaves a missing count out', async () => {
        expect((await backend.get('/video?id=sampleNoTag')).body.tags).toEqual([]);
        expect((await backend.get('/video?id=sampleNoCnt')).body).not.toHaveProperty('viewCount');
    });

    test.each(['unknown0000', 'constructor'])('does not find %s', async (id) => {
        expect((await backend.get(`/video?id=${id}`)).outcome).toBe('404 not_found');
    });

    test('batches different videos, at most 50 to a call, and matches them by ID', async () => {
        rig.fake.set({ latencyMs: 50 });
        const ids = Array.from({ length: 150 }, (_, serial) => syntheticId(serial));
        const answers = await Promise.all(ids.map((id) => backend.get(`/video?id=${id}`)));
        expect(answers.map(({ body }) => body.videoId)).toEqual(ids);
        expect(rig.spent().units).toBeLessThan(ids.length / 2);
    });
});

describe('/channel', () => {
    test('finds one channel by handle or link, for one unit and no search', async () => {
        const spellings = ['@crumbandkettle', 'CrumbAndKettle', 'https://youtube.com/@crumbandkettle/videos'];
        for (const spelling of spellings) {
            const { body } = await backend.get(`/channel?q=${encodeURIComponent(spelling)}`);
            expect(channelLookupSchema.parse(body)).toMatchObject({ handle: spellings[0], subscriberCount: 842000 });
        }
        expect(rig.spent()).toEqual({ units: 1, searches: 0 });
    });

    test('marks hidden subscribers, and takes a handle in any script', async () => {
        const { body } = await backend.get('/channel?q=@flourlab');
        expect([body.hiddenSubscribers, body.subscriberCount]).toEqual([true, undefined]);
        expect((await backend.get('/channel?q=@こむぎ日和')).body.title).toBe('こむぎ日和');
    });

    test('leaves out the handle of a channel that has none', async () => {
        const { items } = (await backend.get('/trends?region=US&category=10')).body;
        const { channelId } = items.find(({ channelTitle }) => channelTitle.endsWith(' - Topic'));
        const { body } = await backend.get(`/channel?q=${channelId}`);
        expect([body.channelId, body.handle]).toEqual([channelId, undefined]);
    });

    test('does not find an unknown handle', async () => {
        expect((await backend.get('/channel?q=@nobodyhere')).outcome).toBe('404 not_found');
    });
});

describe('/trends', () => {
    test('gives 50 ranked rows for one unit, and then each of their videos for none', async () => {
        rig.fake.set({ fullCharts: true });
        const chart = chartSchema.parse((await backend.get('/trends?region=FR')).body);
        expect(chart.items.map(({ rank }) => rank)).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
        for (const { videoId, tags, thumbUrl } of chart.items) {
            const video = videoLookupSchema.parse((await backend.get(`/video?id=${videoId}`)).body);
            expect(video.tags).toEqual(tags);
            expect(video.thumbnails).toContainEqual({ key: 'medium', url: thumbUrl, width: 320, height: 180 });
        }
        expect(rig.spent().units).toBe(1);
    });

    test('treats every spelling of the overall chart as one', async () => {
        for (const query of ['region=jp', 'region=JP&category=', 'region=Jp&category=0']) {
            expect((await backend.get(`/trends?${query}`)).body).toMatchObject({ region: 'JP', category: null });
        }
        expect(rig.spent().units).toBe(1);
    });

    test('asks for a category as a chart of its own', async () => {
        await backend.get('/trends?region=US');
        expect((await backend.get('/trends?region=US&category=26')).body.category).toBe('26');
        expect(rig.fake.calls().map(({ query }) => query.get('videoCategoryId') || null)).toEqual([null, '26']);
    });

    test.each([
        ['400', { fault: 'chartNotFound' }],
        ['404', { fault: 'notFound' }],
        ['an empty list', { rewrite: () => ({ status: 200, body: { items: [] } }) }],
    ])('reads %s as a missing chart, and remembers it', async (_, state) => {
        rig.fake.set(state);
        expect((await backend.get('/trends?region=US&category=2')).outcome).toBe('404 not_found');
        expect((await backend.get('/trends?region=US&category=2')).outcome).toBe('404 not_found');
        expect([rig.spent().units, rig.logs]).toEqual([1, []]);
    });
});

describe('/suggest and /hashtags', () => {
    test('give ten ranking videos in the order of the search, which then cost nothing', async () => {
        const { body } = await backend.get('/suggest?term=baking');
        expect(keywordResultSchema.parse(body)).toEqual(body);
        expect(body.videos.map(({ videoId }) => videoId)).toEqual(body.rankingVideoIds);
        const views = body.videos.map(({ viewCount }) => viewCount);
        expect([views.length, views]).toEqual([10, views.toSorted((a, b) => b - a)]);
        expect((await backend.get(`/video?id=${body.rankingVideoIds[9]}`)).body).toEqual(body.videos[9]);
        expect(rig.spent()).toEqual({ units: 1, searches: 1 });
    });

    test('share one search between every spelling, and with Regenerate', async () => {
        const [first] = await Promise.all([
            backend.post('/hashtags', { keyword: '#Baking ', count: 50 }),
            backend.get('/suggest?term=ＢＡＫＩＮＧ'),
        ]);
        const { tags } = hashtagReplySchema.parse(first.body);
        const exclude = tags.map((tag) => tag.slice(1).toUpperCase());
        const second = await backend.post('/hashtags', { keyword: 'baking', count: 20, exclude });
        expect([tags.length, tags[0]]).toEqual([50, '#baking']);
        expect(new Set([...tags, ...second.body.tags]).size).toBe(70);
        expect(rig.spent()).toEqual({ units: 1, searches: 1 });
    });

    test('say how many videos they drew on, and ask for the US ranking', async () => {
        expect((await backend.get('/suggest?term=baking')).body.videoCount).toBe(searchVideos('baking').length);
        expect(rig.fake.calls()[0].query.get('regionCode')).toBe('US');
    });

    test('put the keyword’s own hashtag first, unless it is excluded', async () => {
        const request = { keyword: 'bread sourdough', count: 3 };
        const { tags } = (await backend.post('/hashtags', request)).body;
        const rest = (await backend.post('/hashtags', { ...request, exclude: ['#breadsourdough'] })).body.tags;
        expect(tags).toEqual(['#breadsourdough', ...rest.slice(0, 2)]);
    });

    test.each([
        ['among videos', [{ id: { videoId: 'sampleBread' } }], ['sampleBread']],
        ['alone', [], []],
    ])('skip a channel and a playlist %s in a search', async (_, videos, rankingVideoIds) => {
        const items = [{ id: { channelId: 'UC1' } }, ...videos, { id: { playlistId: 'PL1' } }];
        rig.fake.set({
            rewrite: (answer, { method }) => (method === 'search' ? { ...answer, body: { items } } : answer),
        });
        expect((await backend.get('/suggest?term=baking')).body).toMatchObject({ rankingVideoIds });
    });

    describe('over videos that share a title', () => {
        function retitle(title) {
            const retitled = (item) => ({ ...item, snippet: { ...item.snippet, title, description: '', tags: [] } });
            rig.fake.set({
                rewrite: (answer, { method }) =>
                    method === 'videos' ? { ...answer, body: { items: answer.body.items.map(retitled) } } : answer,
            });
        }

        test.each([
            ['scraps of it', 'Hulk rescue Batman vs Iron Man vs Venom funny game show', /^vs | vs$/],
            ['Russian stop words', 'Это быстрый хлеб для всех', /это|для|всех/],
            ['Arabic stop words', 'هذا خبز طازج مع', /هذا|مع/],
            ['Turkish stop words', 'Bu taze ekmek için', /bu|için/],
        ])('suggest no %s', async (_, title, flaw) => {
            retitle(`${title} | rye loaf`);
            const { suggestions } = (await backend.get('/suggest?term=baking')).body;
            expect(suggestions).toContain('rye loaf');
            expect(suggestions.filter((phrase) => flaw.test(phrase))).toEqual([]);
        });

        test.each([
            ['non-joiner', '#نرم\u200cافزار', '#نرمافزار'],
            ['joiner', '#ශ්\u200dරීලංකා', '#ශ්රීලංකා'],
        ])('read a hashtag past its %s', async (_, written, hashtag) => {
            retitle(`Bread ${written}`);
            const { tags } = (await backend.post('/hashtags', { keyword: 'baking', count: 5 })).body;
            expect(tags).toContain(hashtag);
        });
    });

    test('spend no unit on an empty search', async () => {
        expect((await backend.get('/suggest?term=zzzz')).body).toMatchObject({ suggestions: [], videos: [] });
        expect((await backend.post('/hashtags', { keyword: 'zzzz', count: 50 })).body.tags).toEqual([]);
        expect(rig.spent()).toEqual({ units: 0, searches: 1 });
    });

    test('keep the search when reading its videos fails', async () => {
        rig.fake.set({ rewrite: (answer, { method }) => (method === 'search' ? answer : { status: 500, body: {} }) });
        expect((await backend.post('/hashtags', { keyword: 'baking', count: 50 })).outcome).toMatch(/^502/);
        rig.fake.set({ rewrite: (answer) => answer });
        expect((await backend.get('/suggest?term=baking')).body.videos).toHaveLength(10);
        expect(rig.spent()).toEqual({ units: 2, searches: 1 });
    });
});

describe('bad input spends nothing', () => {
    afterEach(() => expect(rig.fake.calls()).toEqual([]));

    test.each([
        ['/video', 'id'],
        ['/video?id=short', 'id'],
        ['/video?id=sampleBread,sampleShort', 'id'],
        ['/video?id=sampleBread&id=sampleShort', 'id'],
        ['/channel?q=youtube.com/c/name', 'q'],
        ['/trends?region=ZZ', 'region'],
        ['/trends?region=US&category=27', 'category'],
        ['/suggest?term=a', 'term'],
        [`/suggest?term=${'a'.repeat(101)}`, 'term'],
    ])('GET %s', async (path, field) => {
        const { outcome, body } = await backend.get(path);
        expect([outcome, body.error.message.split(':')[0]]).toEqual(['400 bad_input', field]);
    });

    test.each([
        ['no letters', { keyword: '!!!', count: 50 }],
        ['a long keyword', { keyword: 'a'.repeat(61), count: 50 }],
        ['a count of 0', { keyword: 'baking', count: 0 }],
        ['a count of 51', { keyword: 'baking', count: 51 }],
        ['a count as text', { keyword: 'baking', count: '5' }],
        ['too many exclusions', { keyword: 'baking', count: 5, exclude: Array(301).fill('#a') }],
        ['null', null],
        ['malformed JSON', '{"keyword":'],
    ])('POST /hashtags with %s', async (_, body) => {
        expect((await backend.post('/hashtags', body)).outcome).toBe('400 bad_input');
    });
});

describe('a run of combining marks is refused before it is normalised', () => {
    const marks = (count) => `a${'\u0301\u0323'.repeat(count / 2)}`;

    test.each([
        ['keyword', () => backend.post('/hashtags', { keyword: marks(60_000), count: 5 })],
        ['exclude', () => backend.post('/hashtags', { keyword: 'baking', count: 5, exclude: [marks(60_000)] })],
        ['term', () => backend.get(`/suggest?term=${marks(2000)}`)],
        ['q', () => backend.get(`/channel?q=${marks(2000)}`)],
        ['q', () => backend.get(`/channel?q=youtube.com/@${marks(2000)}`)],
        ['id', () => backend.get(`/video?id=${marks(2000)}`)],
        ['region', () => backend.get(`/trends?region=${marks(2000)}`)],
    ])('in %s', async (_, ask) => {
        const normalise = jest.spyOn(String.prototype, 'normalize');
        const { outcome } = await ask();
        const lengths = normalise.mock.contexts.map(({ length }) => length);
        normalise.mockRestore();
        expect([outcome, lengths.filter((length) => length > MAX_RAW_WORD_LENGTH)]).toEqual(['400 bad_input', []]);
    });
});
