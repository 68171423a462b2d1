import type { Chart } from '@/types/trends.types';

/** Places gained since the previous recorded day (negative for places lost), or `new`. */
export type Move = number | 'new';

export interface Movement {
    previousDay: string;
    newCount: number;
    moves: Map<string, Move>;
}

/** Past this share of new rows, a "new" mark on each would say nothing. */
const MOSTLY_NEW = 0.8;

export function describeMovement({ items, previousDay }: Chart): Movement | undefined {
    if (!previousDay) return undefined;
    const moves = items.map(({ videoId, rank, previousRank }): [string, Move] => [
        videoId,
        previousRank ? previousRank - rank : 'new',
    ]);
    const stayed = moves.filter(([, move]) => move !== 'new');
    const newCount = items.length - stayed.length;
    return { previousDay, newCount, moves: new Map(newCount >= items.length * MOSTLY_NEW ? stayed : moves) };
}
