import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import PageFrame from '@/components/layout/PageFrame';
import RowList from '@/components/layout/RowList';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import SampleOffer from '@/components/lookup/SampleOffer';
import SourceLine from '@/components/lookup/SourceLine';
import TermsLine from '@/components/lookup/TermsLine';
import TrendsHero from '@/components/trends/TrendsHero';
import TrendsRowView from '@/components/trends/TrendsRowView';
import TrendsViewIntro from '@/components/trends/TrendsViewIntro';
import Segments from '@/components/ui/Segments';
import Typography from '@/components/ui/Typography';
import { usePalette } from '@/context/look';
import { OVERALL_CHART_NOTICE, YOUTUBE_CHARTS_URL } from '@/data/notices';
import { useAddToMyTags } from '@/hooks/myTags/useAddToMyTags';
import { useRowActions } from '@/hooks/ranking/useRowActions';
import { useTrends } from '@/hooks/trends/useTrends';

const VIEWS = [
    { value: 'videos', label: 'Videos' },
    { value: 'rising', label: 'Rising' },
    { value: 'tags', label: 'Shared tags' },
    { value: 'compare', label: 'Compare' },
] as const;

export default function TrendsScreen(): ReactNode {
    const trends = useTrends();
    const { region, category, view, rows, shown, isRefreshing, refresh, adjust } = trends;
    const { record } = shown;
    const { link } = usePalette();
    const { addTrendingTag } = useAddToMyTags();
    const actions = {
        ...useRowActions([region, category, view].join()),
        addTag: (tag: string) => void (record && addTrendingTag(tag, record)),
    };

    return (
        <PageFrame>
            <RowList
                rows={rows}
                renderRow={(row) => <TrendsRowView row={row} actions={actions} />}
                refreshControl={
                    <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={link} colors={[link]} />
                }
                footer={
                    <>
                        {record && !category && (
                            <Typography variant="caption" tone="muted">
                                {OVERALL_CHART_NOTICE}
                            </Typography>
                        )}
                        {record && <SourceLine record={record} url={YOUTUBE_CHARTS_URL} />}
                        <TermsLine />
                    </>
                }
            >
                <TrendsHero trends={trends} />
                <Segments label="View" options={VIEWS} value={view} onChange={(next) => adjust({ view: next })} />
                <LookupStatusView status={shown} skeletonRows={5} />
                {shown.failure === 'needsKey' && <SampleOffer kind="regions" onPick={trends.chooseRegion} />}
                <TrendsViewIntro trends={trends} />
            </RowList>
        </PageFrame>
    );
}
