import { getLocales } from 'expo-localization';

import { RECENT_REGION_COUNT } from '@/config/limits';
import { useSetting } from '@/context/toolkit';
import { FALLBACK_REGION } from '@/data/regions';
import { useChangeSettings } from '@/hooks/settings/useChangeSettings';
import { hasChart } from '@/lib/utils/regions';

export interface RegionChoice {
    region: string;
    /** The device's region has no chart, and the user has not picked another. */
    isFallback: boolean;
    recent: string[];
    choose: (code: string) => Promise<boolean>;
    /** Lists a region among the recent ones without making it the current one. */
    remember: (code: string) => void;
}

const withRecent = (codes: string[]): string[] => [...new Set(codes)].slice(0, RECENT_REGION_COUNT);

export function useRegion(): RegionChoice {
    const change = useChangeSettings();

    const wanted = useSetting('region') ?? getLocales()[0].regionCode ?? '';
    const region = hasChart(wanted) ? wanted : FALLBACK_REGION;
    const recent = useSetting('recentRegions').filter(hasChart);

    return {
        region,
        isFallback: region !== wanted,
        recent,
        choose: (code) => change({ region: code, recentRegions: withRecent([code, region, ...recent]) }),
        remember: (code) => void change({ recentRegions: withRecent([code, ...recent]) }),
    };
}
