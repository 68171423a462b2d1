import { useState } from 'react';

import { useManualRefresh } from '@/hooks/lookup/useManualRefresh';
import { useCharts, type Charts, type TrendsView } from '@/hooks/trends/useCharts';
import { compareCharts, type CompareChoices, type Comparison } from '@/lib/utils/chartComparison';
import { videosOfLength } from '@/lib/utils/charts';
import { describeMovement, type Movement } from '@/lib/utils/movement';
import { videoRow } from '@/lib/utils/rankedRows';
import { listRisingTags, listSharedTags, type TrendsRow } from '@/lib/utils/trendLists';
import type { LookupStatus } from '@/types/lookup.types';
import type { FetchedRecord } from '@/types/record.types';
import type { RisingReport } from '@/types/rising.types';
import type { Chart } from '@/types/trends.types';

export interface TrendsControls extends CompareChoices {
    view: TrendsView;
}

interface TrendsList {
    rows: TrendsRow[];
    /** How many of the chart's videos pass the length filter. */
    videoCount?: number;
    movement?: Movement;
    topTags?: string[];
    comparison?: Comparison;
}

export interface Trends extends Charts, TrendsControls, TrendsList {
    /** The lookup that fills the view. */
    shown: LookupStatus & { record?: FetchedRecord };
    isRefreshing: boolean;
    refresh: () => void;
    adjust: (change: Partial<TrendsControls>) => void;
}

const FIRST_CONTROLS: TrendsControls = { view: 'videos', length: 'all', compareBy: 'videos', part: 'both' };

function listFor(controls: TrendsControls, chart?: Chart, other?: Chart, report?: RisingReport): TrendsList {
    if (controls.view === 'rising') return report ? listRisingTags(report) : { rows: [] };
    if (!chart) return { rows: [] };
    if (controls.view === 'compare') {
        const comparison = other && compareCharts(chart, other, controls);
        return { rows: comparison?.rows ?? [], comparison };
    }
    const videos = videosOfLength(chart, controls.length);
    if (controls.view === 'tags') return { ...listSharedTags(videos, !chart.category), videoCount: videos.length };
    const movement = describeMovement(chart);
    const rows = videos.map((video) => videoRow(video, { move: movement?.moves.get(video.videoId) }));
    return { rows, movement, videoCount: videos.length };
}

export function useTrends(): Trends {
    const [controls, setControls] = useState(FIRST_CONTROLS);
    const { view } = controls;
    const charts = useCharts(view);
    const { chart, otherChart, rising, otherRegion } = charts;

    const shown = view === 'rising' ? rising : chart;
    const beside = view === 'compare' && otherRegion ? [otherChart] : [];

    return {
        ...charts,
        ...controls,
        ...listFor(controls, chart.record, otherChart.record, rising.record),
        ...useManualRefresh(shown, ...beside),
        shown,
        adjust: (change) => setControls((current) => ({ ...current, ...change })),
    };
}
