import type { ReactNode } from 'react';
import { View } from 'react-native';

import RegionButton from '@/components/regions/RegionButton';
import ChoicePicker from '@/components/ui/ChoicePicker';
import GlyphButton from '@/components/ui/GlyphButton';
import Hero from '@/components/ui/Hero';
import Typography from '@/components/ui/Typography';
import { CHARTED_CATEGORIES } from '@/data/categories';
import { REGION_FALLBACK_NOTICE } from '@/data/notices';
import type { Trends } from '@/hooks/trends/useTrends';
import { useToday } from '@/hooks/ui/useToday';
import { showMoment } from '@/lib/utils/dates';
import type { FetchedRecord } from '@/types/record.types';

const CATEGORIES = [
    { value: undefined, label: 'Overall' },
    ...CHARTED_CATEGORIES.map(({ id, name }) => ({ value: id, label: name })),
];

const LENGTHS = [
    { value: 'all', label: 'Any length' },
    { value: 'short', label: 'Up to 3 min' },
    { value: 'long', label: 'Longer' },
    { value: 'live', label: 'Live' },
] as const;

export default function TrendsHero({ trends }: { trends: Trends }): ReactNode {
    const { region, recent, isFallback, category, view, length, shown, adjust } = trends;
    const today = useToday();
    const asOf = ({ fetchedAt }: FetchedRecord): string => `as of ${showMoment(fetchedAt, today)}`;
    const other = trends.otherChart.record;
    const dating = shown.record ? `Trending ${asOf(shown.record)}.` : 'Trending videos.';
    const lines = [
        isFallback && REGION_FALLBACK_NOTICE,
        `${dating} ${other ? `${other.region} ${asOf(other)}.` : 'Views are worldwide.'}`,
    ];
    // The history is kept for whole charts only.
    const hasLength = view !== 'rising';
    return (
        <Hero isCompact>
            <View className="flex-row gap-2">
                <RegionButton
                    onHero
                    variant="title"
                    title="Region"
                    chosen={region}
                    recent={recent}
                    onPick={trends.chooseRegion}
                />
                <GlyphButton
                    label="Refresh"
                    icon="refresh-outline"
                    tone="on-hero"
                    busy={shown.isFetching}
                    onPress={trends.refresh}
                    className="border border-on-hero/20 bg-on-hero/15"
                />
            </View>
            <View className="flex-row gap-2">
                <ChoicePicker
                    onHero
                    label="Category"
                    options={CATEGORIES}
                    value={category}
                    onChange={trends.chooseCategory}
                />
                <ChoicePicker
                    onHero
                    label="Length"
                    options={LENGTHS}
                    value={hasLength ? length : 'all'}
                    disabled={!hasLength}
                    onChange={(next) => adjust({ length: next })}
                />
            </View>
            <Typography variant="caption" tone="on-hero" className="-my-0.5 px-1">
                {lines.filter(Boolean).join('\n')}
            </Typography>
        </Hero>
    );
}
