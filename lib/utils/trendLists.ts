import { overlap, type Overlap, type OverlapPart } from '@/lib/utils/charts';
import { showCountOf } from '@/lib/utils/figures';
import { describeUsage, tagRows, videoRow, type ListRow, type RankedVideo } from '@/lib/utils/rankedRows';
import { countTags, leadingTagsThatFit, type TagCount } from '@/lib/utils/tagCounts';

export interface SharedTagList {
    rows: ListRow[];
    topTags: string[];
}

/** Tags that several channels use come first, so that one channel's boilerplate does not pass for a trend. */
export function listSharedTags(videos: readonly RankedVideo[], openKey: string | undefined): SharedTagList {
    const all = tagRows(countTags(videos), openKey, (count) => describeUsage(count, videos.length));
    const shared = all.filter(({ count }) => count.channelCount > 1);
    const lone = all.filter(({ count }) => count.channelCount === 1);
    const heading: ListRow[] = lone.length ? [{ kind: 'heading', text: 'Used by one channel only' }] : [];
    return {
        rows: [...shared, ...heading, ...lone],
        topTags: leadingTagsThatFit([...shared, ...lone].map(({ count }) => count.tag)),
    };
}

export interface ComparedSide {
    region: string;
    videos: readonly RankedVideo[];
}

export interface Comparison {
    counts: Record<OverlapPart, number>;
    rows: ListRow[];
}

const countParts = ({ both, here, there }: Overlap<unknown>): Comparison['counts'] => ({
    both: both.length,
    here: here.length,
    there: there.length,
});

export function compareVideos(here: ComparedSide, there: ComparedSide, part: OverlapPart): Comparison {
    const parts = overlap(here.videos, there.videos, ({ videoId }) => videoId);
    const rows = parts[part].map(({ entry, twin }) =>
        videoRow(entry, { note: twin && `#${entry.rank} in ${here.region} · #${twin.rank} in ${there.region}` }),
    );
    return { counts: countParts(parts), rows };
}

export function compareTags(
    here: ComparedSide,
    there: ComparedSide,
    part: OverlapPart,
    openKey: string | undefined,
): Comparison {
    const parts = overlap(countTags(here.videos), countTags(there.videos), ({ key }) => key);
    const twins = new Map(parts.both.map(({ entry, twin }) => [entry.key, twin]));
    const usageOf = (count: TagCount<RankedVideo>): string => {
        const twin = twins.get(count.key);
        return twin
            ? `${showCountOf(count.videos.length, 'video')} in ${here.region} · ${twin.videos.length} in ${there.region}`
            : describeUsage(count, (part === 'there' ? there : here).videos.length);
    };
    const shown = parts[part].map(({ entry }) => entry);
    return { counts: countParts(parts), rows: tagRows(shown, openKey, usageOf) };
}
