import { describeMovement } from '@/lib/utils/movement';
import { chartOf, numbered } from '@/testing/records';

const movementOf = (rows) => describeMovement(chartOf(rows, { previousDay: '2026-08-20' }));

test('there is none without an earlier recorded day', () => expect(describeMovement(chartOf(['a']))).toBeUndefined());

test('marks what rose, fell, stayed and is new', () => {
    const { moves, newCount } = movementOf([
        ['a', { previousRank: 5 }],
        ['b', { previousRank: 1 }],
        ['c', { previousRank: 3 }],
        'd',
    ]);
    expect([Object.fromEntries(moves), newCount]).toEqual([{ a: 4, b: -1, c: 0, d: 'new' }, 1]);
});

test('when nearly all are new, only those that stayed are marked', () => {
    const { moves, newCount } = movementOf([['stayed', { previousRank: 2 }], ...numbered('new', 9)]);
    expect([Object.fromEntries(moves), newCount]).toEqual([{ stayed: 1 }, 9]);
});
