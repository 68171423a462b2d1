import { tagKey } from '@/lib/utils/tagCounts';
import { toChartDay } from '@/server/history/chartDays';
import { isFillerTag } from '@/server/history/fillerTags';
import { compareDays } from '@/server/history/rising';

const dateOf = (day) => `2026-08-${String(day).padStart(2, '0')}`;
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** Each use is a day, channels as letters, and the tags that each of them used on a video of that day. */
function compare(days, uses) {
    const videosOn = (day) =>
        uses
            .filter(([on]) => on === day)
            .flatMap(([, channels, ...tags]) =>
                [...channels].map((id) => ({
                    videoId: `${id}${day}`,
                    title: '',
                    channelId: id,
                    channelTitle: `Studio ${id}`,
                    tags,
                })),
            );
    return compareDays(
        days.toReversed().map((day) => toChartDay({ fetchedAt: `${dateOf(day)}T19:00:00Z`, items: videosOn(day) })),
    );
}
const summary = (list) => list.map(({ tag, channels, channelsBefore }) => `${tag} ${channels} ${channelsBefore}`);

test('a tag rises with three channels and twice as many as before, and the most gained comes first', () => {
    const { rising } = compare(range(1, 14), [
        [7, 'abc', 'doubled', 'steady'],
        [8, 'abcde', 'doubled', 'steady'],
        [14, 'f', 'doubled'],
        [14, 'abcd', 'arrived'],
        [9, 'abc', 'small'],
        [9, 'ab', 'pair'],
    ]);
    expect(summary(rising)).toEqual(['arrived 4 0', 'doubled 6 3', 'small 3 0']);
});

test('a channel counts once in a span, however many videos, days and spellings it has', () => {
    const uses = [
        ...range(8, 14).map((day) => [day, 'aab', 'Chess']),
        [13, 'c', '#chess', 'ＣＨＥＳＳ'],
        [2, 'a', 'chess'],
    ];
    const [entry] = compare(range(1, 14), uses).rising;
    expect(entry).toMatchObject({ tag: 'Chess', channels: 3, channelsBefore: 1 });
    expect(entry.byDay).toEqual([0, 1, 0, 0, 0, 0, 0, 2, 2, 2, 2, 2, 3, 2]);
    expect(entry.videos.map(({ videoId }) => videoId)).toEqual(['a14', 'b14', 'c13']);
});

test('a tag is shown without its # if any day has it so', () => {
    expect(
        summary(
            compare(
                [1, 2],
                [
                    [1, 'a', 'Chess'],
                    [2, 'b', '#chess'],
                ],
            ).common,
        ),
    ).toEqual(['Chess 2 0']);
});

test.each([
    [1, range(1, 1), [], []],
    [9, range(1, 9), [], ['late 3 0']],
    [10, range(1, 10), ['late 3 0'], ['late 3 0']],
    [11, range(2, 11), ['late 3 0'], ['late 3 0']],
    [13, range(2, 13), [], ['late 3 3']],
])('%d recorded days are compared as equal halves from the tenth', (count, used, rising, common) => {
    const report = compare(range(1, count), [[7, 'abc', 'late']]);
    expect([report.days, summary(report.rising), summary(report.common)]).toEqual([used.map(dateOf), rising, common]);
});

test('common tags are shared ones, by their channels over all the days', () => {
    const uses = [
        [1, 'ab', 'wide', 'daily'],
        [2, 'ab', 'daily'],
        [3, 'ab', 'daily'],
        [3, 'c', 'wide', 'own'],
    ];
    expect(summary(compare(range(1, 3), uses).common)).toEqual(['wide 3 0', 'daily 2 0']);
});

test('channel names and filler are in neither list', () => {
    const { rising, common } = compare(range(1, 10), [[10, 'abc', 'studio a reaction', 'viral', 'chess']]);
    expect([summary(rising), summary(common)]).toEqual([['chess 3 0'], ['chess 3 0']]);
});

test('each list holds at most 50 tags, with three videos each', () => {
    const { rising, common } = compare(range(1, 10), [[10, 'abcde', ...range(1, 60).map((serial) => `tag${serial}`)]]);
    expect([rising.length, common.length, rising[0].videos.length]).toEqual([50, 50, 3]);
});

test.each(['#FYP', 'Official Music Video', 'new 2026', 'Keşfet', 'ترند تيك توك', 'ショート', 'новое видео'])(
    '%s is filler',
    (tag) => expect(isFillerTag(tagKey(tag))).toBe(true),
);

test.each(['music', 'video games', 'new york', 'funk 2026', 'official trailer', '67'])('%s is not filler', (tag) =>
    expect(isFillerTag(tagKey(tag))).toBe(false),
);
