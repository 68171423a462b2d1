import { useState } from 'react';

import { useCharts, type Charts } from '@/hooks/trends/useCharts';
import { useOpenTag } from '@/hooks/ranking/useOpenTag';
import { filterByLength, type LengthFilter, type OverlapPart } from '@/lib/utils/charts';
import { describeMovement, type Movement } from '@/lib/utils/movement';
import { videoRow, type ListRow } from '@/lib/utils/rankedRows';
import { compareTags, compareVideos, listSharedTags, type Comparison } from '@/lib/utils/trendLists';
import type { TrendItem } from '@/types/trends.types';

export type TrendsView = 'videos' | 'tags' | 'compare';

export interface TrendsControls {
    view: TrendsView;
    length: LengthFilter;
    compareBy: 'videos' | 'tags';
    part: OverlapPart;
}

interface TrendsList {
    rows: ListRow[];
    movement?: Movement;
    topTags?: string[];
    counts?: Comparison['counts'];
}

export interface Trends extends Charts, TrendsControls, TrendsList {
    /** The chart's videos that pass the length filter. */
    videos: TrendItem[];
    adjust: (change: Partial<TrendsControls>) => void;
    toggleTag: (key: string) => void;
}

export function useTrends(): Trends {
    const [controls, setControls] = useState<TrendsControls>({
        view: 'videos',
        length: 'all',
        compareBy: 'videos',
        part: 'both',
    });
    const [openKey, toggleTag] = useOpenTag();
    const { view, length, compareBy, part } = controls;
    const charts = useCharts(view === 'compare');
    const chart = charts.chart.record;
    const other = charts.otherChart.record;
    const videos = filterByLength(chart?.items ?? [], length);

    function buildList(): TrendsList {
        if (!chart) return { rows: [] };
        if (view === 'tags') return listSharedTags(videos, openKey);
        if (view === 'videos') {
            const movement = describeMovement(chart);
            return {
                movement,
                rows: videos.map((video) => videoRow(video, { move: movement?.moves.get(video.videoId) })),
            };
        }
        if (!other) return { rows: [] };
        const here = { region: chart.region, videos };
        const there = { region: other.region, videos: filterByLength(other.items, length) };
        return compareBy === 'videos' ? compareVideos(here, there, part) : compareTags(here, there, part, openKey);
    }

    return {
        ...charts,
        ...controls,
        ...buildList(),
        videos,
        adjust: (change) => setControls((current) => ({ ...current, ...change })),
        toggleTag,
    };
}
