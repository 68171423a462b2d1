import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import PageFrame from '@/components/layout/PageFrame';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import SampleOffer from '@/components/lookup/SampleOffer';
import SourceLine from '@/components/lookup/SourceLine';
import TermsLine from '@/components/lookup/TermsLine';
import RankedList from '@/components/ranking/RankedList';
import TrendsFilters from '@/components/trends/TrendsFilters';
import TrendsHero from '@/components/trends/TrendsHero';
import TrendsViewIntro from '@/components/trends/TrendsViewIntro';
import { usePalette } from '@/context/look';
import { YOUTUBE_CHARTS_URL } from '@/data/notices';
import { useCopy } from '@/hooks/ui/useCopy';
import { useManualRefresh } from '@/hooks/lookup/useManualRefresh';
import { useOpenVideo } from '@/hooks/ranking/useOpenVideo';
import { useTrends } from '@/hooks/trends/useTrends';

export default function TrendsScreen(): ReactNode {
    const trends = useTrends();
    const { chart, otherChart, rows, category, view, length, adjust, toggleTag } = trends;
    const { record } = chart;
    const { isRefreshing, refresh } = useManualRefresh(chart, otherChart);
    const { copyTag, copyTags } = useCopy();
    const { link } = usePalette();

    const openVideo = useOpenVideo(record);

    return (
        <PageFrame>
            <RankedList
                rows={rows}
                contentKey={[record?.region, record?.category, view, length, trends.compareBy, trends.part].join()}
                videoTestID="trend-row"
                onOpenVideo={openVideo}
                onToggleTag={toggleTag}
                onCopyTag={copyTag}
                refreshControl={
                    <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={link} colors={[link]} />
                }
                footer={
                    <>
                        {record && <SourceLine record={record} url={YOUTUBE_CHARTS_URL} />}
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
            </RankedList>
        </PageFrame>
    );
}
