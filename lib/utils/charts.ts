import { SHORT_VIDEO_SECONDS } from '@/config/limits';
import { CHARTED_CATEGORIES } from '@/data/categories';
import type { RankedVideo } from '@/lib/utils/rankedRows';
import type { Chart, TrendItem } from '@/types/trends.types';

export type LengthFilter = 'all' | 'short' | 'long' | 'live';

const MATCHES_LENGTH: Record<LengthFilter, (item: TrendItem) => boolean> = {
    all: () => true,
    // A premiere that has not started has no length yet.
    short: (item) => !item.live && item.durationSeconds > 0 && item.durationSeconds <= SHORT_VIDEO_SECONDS,
    long: (item) => !item.live && item.durationSeconds > SHORT_VIDEO_SECONDS,
    live: (item) => item.live,
};

/** The chart's videos of one length, each dated as the chart is. */
export const videosOfLength = ({ items, fetchedAt, sample }: Chart, filter: LengthFilter): RankedVideo[] =>
    items.filter(MATCHES_LENGTH[filter]).map((item) => ({ ...item, fetchedAt, sample }));

export interface CategoryShare {
    name: string;
    count: number;
}

const NAMED_SHARES = 3;

/** The largest categories of a chart, then the rest as "Other". */
export function categoryMix(items: readonly RankedVideo[]): CategoryShare[] {
    const largest = CHARTED_CATEGORIES.map(({ id, name }) => ({
        name,
        count: items.filter((item) => item.categoryId === id).length,
    }))
        .sort((a, b) => b.count - a.count)
        .slice(0, NAMED_SHARES);
    const rest = items.length - largest.reduce((sum, { count }) => sum + count, 0);
    return [...largest, { name: 'Other', count: rest }].filter(({ count }) => count > 0);
}
