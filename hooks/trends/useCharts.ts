import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useSetting, useToolkit } from '@/context/toolkit';
import { useChangeSettings } from '@/hooks/settings/useChangeSettings';
import { useLookup, type Lookup } from '@/hooks/lookup/useLookup';
import { useRegion, type RegionChoice } from '@/hooks/settings/useRegion';
import { chartKey } from '@/lib/utils/charts';
import type { TrackedChart } from '@/types/trends.types';

export interface Charts extends Pick<RegionChoice, 'region' | 'isFallback' | 'recent'> {
    category?: string;
    otherRegion?: string;
    chart: Lookup<TrackedChart>;
    otherChart: Lookup<TrackedChart>;
    chooseRegion: (code: string) => void;
    chooseCategory: (id: string | undefined) => void;
    chooseOtherRegion: (code: string) => void;
}

/** The chosen chart, and while `isComparing` the same category's chart in a second region. */
export function useCharts(isComparing: boolean): Charts {
    const { sources } = useToolkit();
    const { region, isFallback, recent, choose, remember } = useRegion();
    const change = useChangeSettings();
    const isLoaded = useSetting('loaded');
    const category = useSetting('category');
    const [picked, setPicked] = useState<string>();
    const otherRegion = picked === region ? undefined : picked;

    const chart = useLookup(sources.chart, isLoaded ? chartKey(region, category) : undefined);
    const otherChart = useLookup(
        sources.chart,
        isComparing && otherRegion ? chartKey(otherRegion, category) : undefined,
    );

    // A tab stays mounted, so coming back to it is when a stale chart gets refreshed.
    useFocusEffect(useLatestCallback(chart.recheck));

    // The lookup starts first, so that a saved chart replaces the last one with no empty list between them.
    const chooseRegion = useLatestCallback((code: string) => {
        void chart.start(chartKey(code, category));
        void choose(code);
    });
    const chooseCategory = useLatestCallback((id: string | undefined) => {
        void chart.start(chartKey(region, id));
        void change({ category: id });
    });

    return {
        region,
        isFallback,
        recent,
        category,
        otherRegion,
        chart,
        otherChart,
        chooseRegion,
        chooseCategory,
        chooseOtherRegion(code) {
            setPicked(code);
            remember(code);
            void otherChart.start(chartKey(code, category));
        },
    };
}
