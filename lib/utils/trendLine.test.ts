import { trendRuns } from '@/lib/utils/trendLine';

test('a day that was not recorded breaks the line, and a recorded zero does not', () => {
    const counts = Object.entries({ '2026-10-31': 2, '2026-11-01': 0, '2026-11-02': 4, '2026-11-04': 1 });
    expect(trendRuns(counts.map(([day, channels]) => ({ day, channels })))).toEqual([
        [
            { x: 0, y: 0.5 },
            { x: 0.25, y: 0 },
            { x: 0.5, y: 1 },
        ],
        [{ x: 1, y: 0.25 }],
    ]);
});
