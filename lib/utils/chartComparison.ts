import { videosOfLength, type LengthFilter } from '@/lib/utils/charts';
import { showCountOf } from '@/lib/utils/figures';
import { tagRow, tagVideos, videoRow, type ListRow, type RankedVideo } from '@/lib/utils/rankedRows';
import { regionName } from '@/lib/utils/regions';
import { countTags } from '@/lib/utils/tagCounts';
import type { Chart } from '@/types/trends.types';

export type OverlapPart = 'both' | 'here' | 'there';

export interface CompareChoices {
    length: LengthFilter;
    compareBy: 'videos' | 'tags';
    part: OverlapPart;
}

export interface Comparison {
    counts: Record<OverlapPart, number>;
    rows: ListRow[];
    /** Says which rows were compared. */
    caption: string;
}

interface Side {
    region: string;
    videos: RankedVideo[];
    description: string;
}

/** Each entry as it stands on its own side; in `both`, with its twin from the other side. */
type Overlap<T> = Record<OverlapPart, { entry: T; twin?: T }[]>;

const LENGTH_NOUNS = { short: 'short video', long: 'longer video', live: 'live video' };

function sideOf(chart: Chart, length: LengthFilter): Side {
    const videos = videosOfLength(chart, length);
    const whole = `the top ${chart.items.length} in ${regionName(chart.region)}`;
    const description =
        length === 'all' ? whole : `the ${showCountOf(videos.length, LENGTH_NOUNS[length])} of ${whole}`;
    return { region: chart.region, videos, description };
}

function overlap<T>(here: readonly T[], there: readonly T[], keyOf: (entry: T) => string): Overlap<T> {
    const hereKeys = new Set(here.map(keyOf));
    const thereByKey = new Map(there.map((entry) => [keyOf(entry), entry]));
    const paired = here.map((entry) => ({ entry, twin: thereByKey.get(keyOf(entry)) }));
    return {
        both: paired.filter(({ twin }) => twin),
        here: paired.filter(({ twin }) => !twin),
        there: there.filter((entry) => !hereKeys.has(keyOf(entry))).map((entry) => ({ entry })),
    };
}

const countParts = ({ both, here, there }: Overlap<unknown>): Comparison['counts'] => ({
    both: both.length,
    here: here.length,
    there: there.length,
});

function compareVideos(here: Side, there: Side, part: OverlapPart): Omit<Comparison, 'caption'> {
    const parts = overlap(here.videos, there.videos, ({ videoId }) => videoId);
    const rows = parts[part].map(({ entry, twin }) =>
        videoRow(entry, { note: twin && `#${entry.rank} in ${here.region} · #${twin.rank} in ${there.region}` }),
    );
    return { counts: countParts(parts), rows };
}

function compareTags(here: Side, there: Side, part: OverlapPart): Omit<Comparison, 'caption'> {
    const parts = overlap(countTags(here.videos), countTags(there.videos), ({ key }) => key);
    const rows = parts[part].map(({ entry, twin }) => {
        const row = tagRow(entry, (part === 'there' ? there : here).videos.length);
        if (!twin) return row;
        const uses = [
            { ...here, used: entry.videos },
            { ...there, used: twin.videos },
        ];
        return {
            ...row,
            usage: uses
                .map(({ used, videos, region }) => `${used.length} of ${videos.length} in ${region}`)
                .join(' · '),
            shares: uses.map(({ used, videos }) => used.length / videos.length),
            isFaint: false,
            videos: uses.flatMap(({ used, region }) => tagVideos(used, region)),
        };
    });
    return { counts: countParts(parts), rows };
}

export function compareCharts(chart: Chart, other: Chart, { length, compareBy, part }: CompareChoices): Comparison {
    const [here, there] = [sideOf(chart, length), sideOf(other, length)];
    const compared = (compareBy === 'videos' ? compareVideos : compareTags)(here, there, part);
    const [first, second] = part === 'there' ? [there, here] : [here, there];
    const lead = compared.rows.length ? 'In' : `No ${compareBy} are in`;
    const link = part === 'both' ? 'and in' : 'and not in';
    return { ...compared, caption: `${lead} ${first.description}, ${link} ${second.description}.` };
}
