import { ageOf } from '@/lib/utils/dates';
import type { Chart, TrackedChart } from '@/types/trends.types';

/** Places gained since the last snapshot (negative for places lost), or `new`. */
export type Move = number | 'new';

export interface Movement {
    since: string;
    newCount: number;
    moves: Map<string, Move>;
}

/** Past this share of new rows, a "new" mark on each would say nothing. */
const MOSTLY_NEW = 0.8;

/** IDs by position, with a blank where the chart skips a rank, so that an index always gives the true rank. */
function rankedIds({ items }: Chart): string[] {
    const idByRank = new Map(items.map(({ rank, videoId }) => [rank, videoId]));
    return Array.from({ length: items.at(-1)?.rank ?? 0 }, (_, index) => idByRank.get(index + 1) ?? '');
}

/** The chart to keep after a fetch, remembering the last ranking that differed from it. */
export function trackChart(saved: TrackedChart | undefined, fetched: Chart): TrackedChart {
    if (!saved || saved.sample !== fetched.sample) return fetched;
    // A backend that falls back on its cache can answer with less than the device already has.
    if (ageOf(saved.fetchedAt) >= 0 && Date.parse(fetched.fetchedAt) < Date.parse(saved.fetchedAt)) return saved;
    const videoIds = rankedIds(saved);
    const unchanged = videoIds.join() === rankedIds(fetched).join();
    return { ...fetched, previous: unchanged ? saved.previous : { fetchedAt: saved.fetchedAt, videoIds } };
}

export function describeMovement({ items, previous }: TrackedChart): Movement | undefined {
    if (!previous) return undefined;
    const moves = items.map(({ videoId, rank }): [string, Move] => {
        const rankBefore = previous.videoIds.indexOf(videoId) + 1;
        return [videoId, rankBefore ? rankBefore - rank : 'new'];
    });
    const stayed = moves.filter(([, move]) => move !== 'new');
    const newCount = items.length - stayed.length;
    return {
        since: previous.fetchedAt,
        newCount,
        moves: new Map(newCount >= items.length * MOSTLY_NEW ? stayed : moves),
    };
}
