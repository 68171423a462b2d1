import { SHORT_VIDEO_SECONDS } from '@/config/limits';
import { CHARTED_CATEGORIES } from '@/data/categories';
import type { TrendItem } from '@/types/trends.types';

export type LengthFilter = 'all' | 'short' | 'long' | 'live';

const MATCHES_LENGTH: Record<LengthFilter, (item: TrendItem) => boolean> = {
    all: () => true,
    // A premiere that has not started has no length yet.
    short: (item) => !item.live && item.durationSeconds > 0 && item.durationSeconds <= SHORT_VIDEO_SECONDS,
    long: (item) => !item.live && item.durationSeconds > SHORT_VIDEO_SECONDS,
    live: (item) => item.live,
};

export const filterByLength = (items: readonly TrendItem[], filter: LengthFilter): TrendItem[] =>
    items.filter(MATCHES_LENGTH[filter]);

export const chartKey = (region: string, category: string | undefined): string =>
    category ? `${region}/${category}` : region;

export interface CategoryShare {
    name: string;
    count: number;
}

const NAMED_SHARES = 3;

/** The largest categories of a chart, then the rest as "Other". */
export function categoryMix(items: readonly TrendItem[]): CategoryShare[] {
    const largest = CHARTED_CATEGORIES.map(({ id, name }) => ({
        name,
        count: items.filter((item) => item.categoryId === id).length,
    }))
        .sort((a, b) => b.count - a.count)
        .slice(0, NAMED_SHARES);
    const rest = items.length - largest.reduce((sum, { count }) => sum + count, 0);
    return [...largest, { name: 'Other', count: rest }].filter(({ count }) => count > 0);
}

export type OverlapPart = 'both' | 'here' | 'there';

/** Each entry as it stands on its own side; in `both`, with its twin from the other side. */
export type Overlap<T> = Record<OverlapPart, { entry: T; twin?: T }[]>;

export function overlap<T>(here: readonly T[], there: readonly T[], keyOf: (entry: T) => string): Overlap<T> {
    const hereKeys = new Set(here.map(keyOf));
    const thereByKey = new Map(there.map((entry) => [keyOf(entry), entry]));
    const paired = here.map((entry) => ({ entry, twin: thereByKey.get(keyOf(entry)) }));
    return {
        both: paired.filter(({ twin }) => twin),
        here: paired.filter(({ twin }) => !twin),
        there: there.filter((entry) => !hereKeys.has(keyOf(entry))).map((entry) => ({ entry })),
    };
}
