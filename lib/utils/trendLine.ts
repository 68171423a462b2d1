import { DAY_MS } from '@/config/limits';

export interface DayCount {
    day: string;
    channels: number;
}

/**
 * Runs of consecutive days, as points from 0 to 1 in both directions. A day that was not recorded is a gap between
 * runs, and never a zero.
 */
export function trendRuns(counts: readonly DayCount[]): { x: number; y: number }[][] {
    const dayNumbers = counts.map(({ day }) => Date.parse(day) / DAY_MS);
    const [first = 0, last = 0] = [dayNumbers[0], dayNumbers.at(-1)];
    const most = Math.max(1, ...counts.map(({ channels }) => channels));
    const runs: { x: number; y: number }[][] = [];
    counts.forEach(({ channels }, index) => {
        const dayNumber = dayNumbers[index] ?? 0;
        if (dayNumbers[index - 1] !== dayNumber - 1) runs.push([]);
        runs.at(-1)?.push({ x: last > first ? (dayNumber - first) / (last - first) : 1, y: channels / most });
    });
    return runs;
}
