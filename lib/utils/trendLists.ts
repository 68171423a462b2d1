import { CHANNEL_NAMES_REASON } from '@/data/notices';
import { findChannelNames } from '@/lib/utils/channelNames';
import { categoryMix, type CategoryShare } from '@/lib/utils/charts';
import { showCountOf } from '@/lib/utils/figures';
import { headingRow, tagRow, type ListRow, type RankedVideo, type TagVideo } from '@/lib/utils/rankedRows';
import { countTags, isShared, leadingTagsThatFit, tagKey, type TagCount } from '@/lib/utils/tagCounts';
import type { DayCount } from '@/lib/utils/trendLine';
import type { RisingReport, RisingTag } from '@/types/rising.types';

export interface RisingRow {
    key: string;
    kind: 'rising';
    rank: number;
    tag: string;
    usage: string;
    points: DayCount[];
    videos: TagVideo[];
}

export type TrendsRow = ListRow | RisingRow | { key: string; kind: 'mix'; shares: CategoryShare[] };

export interface TagList {
    rows: TrendsRow[];
    /** What Copy top tags takes. */
    topTags: string[];
}

const section = (heading: ListRow, rows: TrendsRow[]): TrendsRow[] => (rows.length ? [heading, ...rows] : []);

/** Tags that several channels use come first, so that one channel's boilerplate does not pass for a trend. */
export function listSharedTags(videos: readonly RankedVideo[], showsMix: boolean): TagList {
    const counts = countTags(videos);
    const names = findChannelNames(counts);
    const topics = counts.filter(({ key }) => !names.has(key));
    const shared = topics.filter(isShared);
    const rowsOf = (listed: TagCount<RankedVideo>[]): ListRow[] => listed.map((count) => tagRow(count, videos.length));
    const mix: TrendsRow[] =
        showsMix && videos.length ? [{ key: 'mix', kind: 'mix', shares: categoryMix(videos) }] : [];
    return {
        rows: [
            ...rowsOf(shared),
            ...mix,
            ...section(headingRow('Used by one channel only'), rowsOf(topics.filter((count) => !isShared(count)))),
            ...section(
                headingRow('Channel names', CHANNEL_NAMES_REASON),
                rowsOf(counts.filter(({ key }) => names.has(key))),
            ),
        ],
        topTags: leadingTagsThatFit(shared.map(({ tag }) => tag)),
    };
}

/** The rising tags, then the most used. Copying takes the rising ones, or the most used until there are any. */
export function listRisingTags({ days, rising, common }: RisingReport): TagList {
    const rowOf = (list: string, { tag, byDay, videos }: RisingTag, index: number, usage: string): RisingRow => ({
        key: `${list} ${tagKey(tag)}`,
        kind: 'rising',
        rank: index + 1,
        tag,
        usage,
        points: days.map((day, position) => ({ day, channels: byDay[position] ?? 0 })),
        videos,
    });
    const channels = (entry: RisingTag): string => showCountOf(entry.channels, 'channel');
    const span = showCountOf(days.length, 'day');
    return {
        rows: [
            ...rising.map((entry, index) =>
                rowOf('rising', entry, index, `${channels(entry)}, up from ${entry.channelsBefore}`),
            ),
            headingRow('Most used so far', common.length ? undefined : 'No two channels have shared a tag yet.'),
            ...common.map((entry, index) => rowOf('common', entry, index, `${channels(entry)} in ${span}`)),
        ],
        topTags: leadingTagsThatFit((rising.length ? rising : common).map(({ tag }) => tag)),
    };
}
