import type { ReactNode } from 'react';
import { View } from 'react-native';

import RegionButton from '@/components/regions/RegionButton';
import GlyphButton from '@/components/ui/GlyphButton';
import Hero from '@/components/ui/Hero';
import Typography from '@/components/ui/Typography';
import { REGION_FALLBACK_NOTICE } from '@/data/notices';
import type { Charts } from '@/hooks/trends/useCharts';
import { useToday } from '@/hooks/ui/useToday';
import { showMoment } from '@/lib/utils/dates';

interface TrendsHeroProps {
    charts: Charts;
    onRefresh: () => void;
}

export default function TrendsHero({ charts, onRefresh }: TrendsHeroProps): ReactNode {
    const { region, recent, isFallback, category, chart, chooseRegion } = charts;
    const today = useToday();
    const lines = [
        isFallback && REGION_FALLBACK_NOTICE,
        chart.record ? `Trending as of ${showMoment(chart.record.fetchedAt, today)}` : 'Trending videos',
        'Views are worldwide. Tag counts are this app’s own.',
        !category && 'The overall chart draws on music, movies and gaming.',
    ];
    return (
        <Hero>
            <View className="flex-row gap-2">
                <RegionButton onHero title="Region" chosen={region} recent={recent} onPick={chooseRegion} />
                <GlyphButton
                    label="Refresh"
                    icon="refresh-outline"
                    tone="on-hero"
                    busy={chart.isFetching}
                    onPress={onRefresh}
                    className="border border-on-hero/20 bg-on-hero/15"
                />
            </View>
            <Typography variant="caption" tone="on-hero" className="-my-1">
                {lines.filter(Boolean).join('\n')}
            </Typography>
        </Hero>
    );
}
