import { describeMovement, trackChart } from '@/lib/utils/movement';
import { ago, chartOf } from '@/testing/records';

const at = (minutesAgo, rows, fields) => chartOf([...rows], { fetchedAt: ago(minutesAgo * 60_000), ...fields });
const movesOf = (chart) => Object.fromEntries(describeMovement(chart).moves);

test('a first visit has no movement', () => {
    expect(describeMovement(trackChart(undefined, at(0, 'abc')))).toBeUndefined();
});

test('marks up, down, level and new, and keeps them through the same ranking', () => {
    const first = at(90, 'abcd');
    const moved = trackChart(first, at(60, 'baxd'));
    expect(movesOf(moved)).toEqual({ b: 1, a: -1, x: 'new', d: 0 });
    expect(describeMovement(trackChart(moved, at(0, 'baxd')))).toEqual({
        ...describeMovement(moved),
        since: first.fetchedAt,
    });
});

test('when nearly all are new, only those that stayed are marked', () => {
    const chart = trackChart(at(60, 'abcde'), at(0, 'vwxya'));
    expect([describeMovement(chart).newCount, movesOf(chart)]).toEqual([4, { a: -4 }]);
});

test('a chart that skips a rank moves by true ranks', () => {
    const before = at(60, ['a', ['b', { rank: 3 }]]);
    expect(movesOf(trackChart(before, at(0, 'ab')))).toEqual({ a: 0, b: 1 });
});

test('an older reply does not replace a newer chart, unless the clock was set back', () => {
    const [saved, fromTheFuture, reply] = [at(10, 'ab'), at(-600, 'ab'), at(60, 'ba')];
    expect(trackChart(saved, reply)).toBe(saved);
    expect(trackChart(fromTheFuture, reply).items).toBe(reply.items);
});

test('a real chart is not compared with a sample', () => {
    expect(trackChart(at(60, 'ab', { sample: true }), at(0, 'ba')).previous).toBeUndefined();
});
