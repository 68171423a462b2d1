import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import PageFrame from '@/components/layout/PageFrame';
import RowList from '@/components/layout/RowList';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import SampleOffer from '@/components/lookup/SampleOffer';
import TermsLine from '@/components/lookup/TermsLine';
import ListRowView from '@/components/ranking/ListRowView';
import RankingFooter from '@/components/ranking/RankingFooter';
import TrendsFilters from '@/components/trends/TrendsFilters';
import TrendsHero from '@/components/trends/TrendsHero';
import TrendsViewIntro from '@/components/trends/TrendsViewIntro';
import { usePalette } from '@/context/look';
import { YOUTUBE_CHARTS_URL } from '@/data/notices';
import { useCopy } from '@/hooks/useCopy';
import { useGoTo } from '@/hooks/useGoTo';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useTrends } from '@/hooks/useTrends';
import type { ListRow, RankedVideo } from '@/lib/utils/rankedRows';

export default function TrendsScreen(): ReactNode {
    const trends = useTrends();
    const { chart, otherChart, rows, category, view, length, adjust, toggleTag } = trends;
    const { record } = chart;
    const { isRefreshing, refresh } = useManualRefresh(chart, otherChart);
    const { copyTag, copyTags } = useCopy();
    const { link } = usePalette();
    const goTo = useGoTo();

    const openVideo = (video: RankedVideo): void =>
        record && goTo.tags({ ...video, fetchedAt: record.fetchedAt, sample: record.sample });
    const renderRow = (row: ListRow): ReactNode => (
        <ListRowView
            row={row}
            videoTestID="trend-row"
            onOpenVideo={openVideo}
            onToggleTag={toggleTag}
            onCopyTag={copyTag}
        />
    );

    return (
        <PageFrame>
            <RowList
                rows={rows}
                renderRow={renderRow}
                refreshControl={
                    <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={link} colors={[link]} />
                }
                footer={
                    <>
                        {record && <RankingFooter record={record} url={YOUTUBE_CHARTS_URL} />}
                        <TermsLine />
                    </>
                }
            >
                <TrendsHero charts={trends} onRefresh={refresh} />
                <TrendsFilters
                    category={category}
                    view={view}
                    length={length}
                    onCategory={trends.chooseCategory}
                    onAdjust={adjust}
                />
                <LookupStatusView status={chart} skeletonRows={5} />
                {chart.failure === 'needsKey' && <SampleOffer kind="regions" onPick={trends.chooseRegion} />}
                <TrendsViewIntro trends={trends} onCopyTags={copyTags} />
            </RowList>
        </PageFrame>
    );
}
