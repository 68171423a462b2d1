import { showCountOf } from '@/lib/utils/figures';
import type { Move } from '@/lib/utils/movement';
import type { TagCount } from '@/lib/utils/tagCounts';
import type { TrendItem } from '@/types/trends.types';
import type { VideoFacts } from '@/types/video.types';

export type RankedVideo = VideoFacts & Pick<TrendItem, 'rank' | 'thumbUrl'> & Partial<TrendItem>;

export interface VideoListRow {
    kind: 'video';
    video: RankedVideo;
    move?: Move;
    note?: string;
}

export interface TagListRow {
    kind: 'tag';
    count: TagCount<RankedVideo>;
    usage: string;
    /** How much of its bar to fill, from 0 to 1. */
    share: number;
    isOpen: boolean;
}

/** A row of the lists in Trends and Keywords. */
export type ListRow = VideoListRow | TagListRow | { kind: 'heading'; text: string };

export const videoRow = (video: RankedVideo, extra?: Pick<VideoListRow, 'move' | 'note'>): VideoListRow => ({
    kind: 'video',
    video,
    ...extra,
});

export const describeUsage = ({ videos, channelCount }: TagCount<RankedVideo>, total: number): string =>
    `${videos.length} of ${showCountOf(total, 'video')} · ${showCountOf(channelCount, 'channel')}`;

/** A row per tag, with bars scaled to the most used. */
export function tagRows(
    counts: readonly TagCount<RankedVideo>[],
    openKey: string | undefined,
    usageOf: (count: TagCount<RankedVideo>) => string,
): TagListRow[] {
    const most = Math.max(...counts.map(({ videos }) => videos.length));
    return counts.map((count) => ({
        kind: 'tag',
        count,
        usage: usageOf(count),
        share: count.videos.length / most,
        isOpen: count.key === openKey,
    }));
}
