import { createRecordSource } from '@/server/youtube/recordSource';

const video = (id, snippet = {}, rest = {}) => ({
    id,
    snippet: { title: id, channelId: 'UC1', channelTitle: 'One', publishedAt: '2026-01-02T03:04:05Z', ...snippet },
    ...rest,
});

function sourceOf(...items) {
    const reply = async () => ({ items });
    return createRecordSource({ api: { videos: reply, chart: reply, channel: reply }, sample: false, log() {} });
}

test('one malformed video fails only itself, and never as "not found"', async () => {
    const results = await sourceOf(video('bad', { tags: 'no list' }), video('good')).videos(['good', 'bad', 'gone']);
    expect(results).toMatchObject([{ videoId: 'good' }, { code: 'youtube_unavailable' }, null]);
});

test('an item without an ID puts every missing video in doubt', async () => {
    const results = await sourceOf({}, video('good')).videos(['good', 'gone']);
    expect(results).toMatchObject([{ videoId: 'good' }, { code: 'youtube_unavailable' }]);
});

test('a skipped chart row leaves the others their true ranks', async () => {
    const { chart } = await sourceOf(video('a'), { id: 'b' }, video('c')).chart('US', null);
    expect(chart.items.map(({ rank, videoId }) => `${rank} ${videoId}`)).toEqual(['1 a', '3 c']);
});

test('tags keep their order, spelling and commas', async () => {
    const tags = ['Rome, Italy', 'pasta', 'Pasta', '#pasta', '__proto__'];
    expect((await sourceOf(video('a', { tags })).videos(['a']))[0].tags).toEqual(tags);
});

test('takes whatever thumbnail keys arrive, with or without a size, but only web links', async () => {
    const thumbnails = { qhd: { url: 'https://example.test/q.jpg' }, high: { url: 'file:///h.jpg' }, odd: null };
    const [record] = await sourceOf(video('a', { thumbnails })).videos(['a']);
    expect(record.thumbnails).toEqual([{ key: 'qhd', url: 'https://example.test/q.jpg' }]);
});

test.each([
    ['0', 0],
    ['15000000000', 15_000_000_000],
    ['', undefined],
    ['-1', undefined],
])('reads the view count "%s" as %s', async (viewCount, expected) => {
    expect((await sourceOf(video('a', {}, { statistics: { viewCount } })).videos(['a']))[0].viewCount).toBe(expected);
});

test.each([
    ['PT2M50S', 'none', 170, false],
    ['P1DT1H', 'none', 90_000, false],
    ['PT5M', 'live', 300, true],
    ['P0D', 'none', 0, true],
    ['P0D', 'upcoming', 0, false],
    [undefined, 'upcoming', 0, false],
])('a duration of %s with broadcast "%s" is %d s, live: %s', async (duration, liveBroadcastContent, seconds, live) => {
    const source = sourceOf(video('a', { liveBroadcastContent }, { contentDetails: { duration } }));
    expect((await source.chart('US', null)).chart.items).toMatchObject([{ durationSeconds: seconds, live }]);
});

test('hidden subscribers are never a count of 0', async () => {
    const statistics = { hiddenSubscriberCount: true, subscriberCount: '0' };
    const channel = await sourceOf(video('UC1', {}, { statistics })).channel({ id: 'UC1' });
    expect([channel.hiddenSubscribers, channel.subscriberCount]).toEqual([true, undefined]);
});
