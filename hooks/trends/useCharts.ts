import { useState } from 'react';

import { useSetting, useToolkit } from '@/context/toolkit';
import { useLookup, type Lookup } from '@/hooks/lookup/useLookup';
import { useChangeSettings } from '@/hooks/settings/useChangeSettings';
import { useRegion, type RegionChoice } from '@/hooks/settings/useRegion';
import { useRising, type Rising } from '@/hooks/trends/useRising';
import { chartKey } from '@/lib/utils/chartKeys';
import type { Chart } from '@/types/trends.types';

export type TrendsView = 'videos' | 'rising' | 'tags' | 'compare';

export interface Charts extends Pick<RegionChoice, 'region' | 'otherRegion' | 'isFallback' | 'recent'> {
    category?: string;
    chart: Lookup<Chart>;
    otherChart: Lookup<Chart>;
    rising: Rising;
    chooseRegion: (code: string) => void;
    chooseCategory: (id: string | undefined) => void;
    chooseOtherRegion: (code: string) => void;
}

/** The chosen chart, and what the view needs beside it: its history, or the same chart in a second region. */
export function useCharts(view: TrendsView): Charts {
    const { sources } = useToolkit();
    const { choose, chooseOther, ...regions } = useRegion();
    const change = useChangeSettings();
    const isLoaded = useSetting('loaded');
    const category = useSetting('category');
    const { region, otherRegion } = regions;
    const key = isLoaded ? chartKey(region, category) : undefined;
    const otherKey = view === 'compare' && otherRegion ? chartKey(otherRegion, category) : undefined;

    // A chart that merely opens with the tab is not one that the user asked for.
    const [askedKey, setAskedKey] = useState<string>();
    const chart = useLookup(sources.chart, key, { isAskedFor: key === askedKey });
    const otherChart = useLookup(sources.chart, otherKey, { isAskedFor: otherKey === askedKey });
    const rising = useRising(view === 'rising' ? key : undefined, chart);

    return {
        ...regions,
        category,
        chart,
        otherChart,
        rising,
        chooseRegion(code) {
            setAskedKey(chartKey(code, category));
            void choose(code);
        },
        chooseCategory(id) {
            setAskedKey(chartKey(region, id));
            void change({ category: id });
        },
        chooseOtherRegion(code) {
            setAskedKey(chartKey(code, category));
            void chooseOther(code);
        },
    };
}
