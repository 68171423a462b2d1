import * as fc from 'fast-check';

import { DAY_MS } from '@/config/limits';
import { MY_TAGS_PROBLEMS } from '@/data/inputMessages';
import { NO_TAGS, reverted, withChoices, withoutExpired, withVideos } from '@/lib/utils/myTagsChanges';
import { myTagRows, tickedTags } from '@/lib/utils/myTagsRows';
import { tagCharacters } from '@/lib/utils/tagCounts';
import { parseTagList } from '@/lib/utils/typedTags';
import { ago, numbered, videoOf } from '@/testing/records';

const video = (channel, tags, fields) =>
    videoOf(`${channel} ${tags}`, { channelId: channel, channelTitle: channel, tags, fetchedAt: ago(0), ...fields });
const listOf = (...videos) => withVideos(NO_TAGS, videos);
const choose = (list, tag, isTicked, origin = 'video', datedAt = ago(0)) =>
    withChoices(list, [{ tag, isTicked, origin, datedAt }]);
const ticked = (list) => tickedTags(myTagRows(list));
const listed = (list) => myTagRows(list).map(({ tag }) => tag);

const NORTH = video('North', ['oven', 'rye bread tips', 'bread', 'rye', 'North bakes']);
const SOUTH = video('South', ['Bread', '#rye', 'cake']);
const LONG = numbered('a rather long tag number ', 30);

test('orders by channels, then tags that contain a shared one, and channel names last', () => {
    const list = listOf(NORTH, SOUTH, video('East', ['rye']), video('North', ['oven']));
    expect(myTagRows(list).map(({ tag, channelCount }) => `${tag} ${channelCount}`)).toEqual([
        'rye 3',
        'bread 2',
        'rye bread tips 1',
        'oven 1',
        'cake 1',
        'North bakes 1',
    ]);
    expect(ticked(list)).toEqual(['rye', 'bread']);
});

test('one video has all but its channel’s name ticked, until a second comes', () => {
    expect(ticked(listOf(NORTH))).toEqual(['oven', 'rye bread tips', 'bread', 'rye']);
    expect(ticked(withVideos(listOf(NORTH), [SOUTH]))).toEqual(['bread', 'rye']);
});

test('the user’s ticks, unticks and typing outlast more videos', () => {
    const chosen = choose(choose(choose(listOf(NORTH), 'bread', false), 'North bakes', true), 'mine', true, 'typed');
    expect(ticked(withVideos(chosen, [SOUTH]))).toEqual(['mine', 'rye', 'North bakes']);
});

test('the app’s ticks give way to the user’s, and an untick brings in no other tag', () => {
    const full = listOf(video('A1', LONG), video('B2', LONG));
    const before = ticked(full);
    expect(before).toEqual(LONG.slice(0, 17));
    expect(ticked(choose(full, 'x'.repeat(40), true, 'typed'))).toEqual(['x'.repeat(40), ...before.slice(0, -2)]);
    expect(ticked(choose(full, LONG[0], false))).toEqual(before.slice(1));
});

test('by itself the app never passes 500 characters, whatever the videos', () => {
    const videos = fc.array(fc.tuple(fc.constantFrom('A1', 'B2', 'C3'), fc.subarray(LONG)), { maxLength: 6 });
    fc.assert(
        fc.property(videos, fc.subarray(numbered('typed ', 20)), (added, typed) => {
            const list = typed.reduce(
                (now, tag) => choose(now, tag, true, 'typed'),
                listOf(...added.map(([name, tags]) => video(name, tags))),
            );
            expect(tagCharacters(ticked(list))).toBeLessThanOrEqual(500);
            expect(ticked(list)).toEqual(expect.arrayContaining(typed));
        }),
        { seed: 61 },
    );
});

test('a video is added once, 50 at most, and with no title or figure', () => {
    const list = listOf(NORTH);
    expect(withVideos(list, [NORTH])).toBe(list);
    expect(Object.keys(JSON.parse(JSON.stringify(listOf(SOUTH).videos[0])))).toEqual([
        'videoId',
        'channelId',
        'tags',
        'fetchedAt',
    ]);
    const full = listOf(...numbered('C', 50).map((name) => video(name, ['tag'])));
    expect(() => withVideos(full, [NORTH])).toThrow(MY_TAGS_PROBLEMS.tooManyVideos(50));
});

test('undoing an addition keeps what was chosen after it', () => {
    const before = listOf(NORTH);
    const after = withVideos(before, [SOUTH]);
    expect(reverted(after, before, after)).toEqual(before);
    expect(ticked(reverted(choose(after, 'oven', false), before, after))).toEqual(['rye bread tips', 'bread', 'rye']);
});

test('after 30 days only what is ticked or typed is left', () => {
    const old = ago(31 * DAY_MS);
    let list = listOf({ ...NORTH, fetchedAt: old }, { ...SOUTH, fetchedAt: old });
    list = choose(choose(list, 'rye', false, 'video', old), 'cake', true, 'video', old);
    list = choose(choose(list, 'unticked mine', false, 'typed', old), 'trend', false, 'trends', old);
    const kept = withoutExpired(list);
    expect([listed(kept), ticked(kept)]).toEqual([
        ['cake', 'unticked mine', 'bread'],
        ['cake', 'bread'],
    ]);
    expect(JSON.stringify(kept)).not.toMatch(/oven|rye|North|trend/);
    expect(withoutExpired(kept)).toBe(kept);
});

test.each([
    [' rye ', ['rye']],
    ['rye, "sour  dough",,#oven\n', ['rye', 'sour dough', '#oven']],
    ['パン、料理，ゲーム', ['パン', '料理', 'ゲーム']],
    ['خبز، طبخ', ['خبز', 'طبخ']],
    ['#rye #oven, day #1', ['#rye', '#oven', 'day #1']],
    [' #fyp #2026 #3dprinting', ['#fyp', '#2026', '#3dprinting']],
    ['#rye#oven＃パン #C# #java', ['#rye', '#oven', '＃パン', '#C#', '#java']],
    ['C#9, rye\r\noven', ['C#9', 'rye', 'oven']],
    ['"Paris, France", paris', ['Paris', 'France']],
    [' , # ', MY_TAGS_PROBLEMS.empty],
    ['x'.repeat(101), MY_TAGS_PROBLEMS.longTag],
    ['x,'.repeat(2501), MY_TAGS_PROBLEMS.tooMuchText],
])('typed tags (%#)', (text, expected) => {
    const { value, message } = parseTagList(text);
    expect(value ?? message).toEqual(expected);
});
