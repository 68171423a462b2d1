import { showCountOf } from '@/lib/utils/figures';
import type { Move } from '@/lib/utils/movement';
import type { TagCount } from '@/lib/utils/tagCounts';
import type { TrendItem } from '@/types/trends.types';
import type { VideoFacts, VideoPreview } from '@/types/video.types';

/** A video in a list, dated and labelled as the list itself is. */
export type RankedVideo = VideoPreview & Pick<TrendItem, 'rank'> & Partial<TrendItem>;

/** A video under an opened tag. Where it is a list's own row, that row comes with it. */
export interface TagVideo extends Pick<VideoFacts, 'videoId' | 'title' | 'channelTitle'> {
    place?: string;
    row?: RankedVideo;
}

export interface VideoListRow {
    key: string;
    kind: 'video';
    video: RankedVideo;
    move?: Move;
    note?: string;
}

export interface TagListRow {
    key: string;
    kind: 'tag';
    tag: string;
    usage: string;
    /** The shares that `usage` states, from 0 to 1. */
    shares: number[];
    isFaint: boolean;
    videos: TagVideo[];
}

export interface HeadingRow {
    key: string;
    kind: 'heading';
    text: string;
    detail?: string;
}

/** A row of the lists in Trends and Keywords. */
export type ListRow = VideoListRow | TagListRow | HeadingRow;

export const headingRow = (text: string, detail?: string): HeadingRow => ({
    key: `heading ${text}`,
    kind: 'heading',
    text,
    detail,
});

export const videoRow = (video: RankedVideo, extra?: Pick<VideoListRow, 'move' | 'note'>): VideoListRow => ({
    key: `video ${video.rank} ${video.videoId}`,
    kind: 'video',
    video,
    ...extra,
});

export const tagVideos = (videos: readonly RankedVideo[], region?: string): TagVideo[] =>
    videos.map((row) => ({ ...row, row, place: region ? `#${row.rank} in ${region}` : `#${row.rank}` }));

export const tagRow = ({ key, tag, videos, channelCount }: TagCount<RankedVideo>, total: number): TagListRow => ({
    key: `tag ${key}`,
    kind: 'tag',
    tag,
    usage: `${videos.length} of ${showCountOf(total, 'video')} · ${showCountOf(channelCount, 'channel')}`,
    shares: [videos.length / total],
    isFaint: channelCount === 1,
    videos: tagVideos(videos),
});
