import type { ReactNode } from 'react';

import ComparePanel from '@/components/trends/ComparePanel';
import SharedTagsSummary from '@/components/trends/SharedTagsSummary';
import VideosSummary from '@/components/trends/VideosSummary';
import StatusView from '@/components/ui/StatusView';
import type { Trends } from '@/hooks/trends/useTrends';

interface TrendsViewIntroProps {
    trends: Trends;
    onCopyTags: (tags: readonly string[]) => void;
}

/** What stands between the filters and the rows of the current view. */
export default function TrendsViewIntro({ trends, onCopyTags }: TrendsViewIntroProps): ReactNode {
    const { view, videos, category, movement, topTags = [] } = trends;
    const total = trends.chart.record?.items.length;
    if (total === undefined) return null;
    if (view === 'compare') return <ComparePanel trends={trends} />;
    if (!videos.length) {
        return (
            <StatusView
                icon="funnel-outline"
                title={`0 of ${total} videos match this length`}
                advice="Try another length or category."
            />
        );
    }
    if (view === 'videos') return <VideosSummary shownCount={videos.length} total={total} movement={movement} />;
    return <SharedTagsSummary videos={videos} isOverall={!category} topTags={topTags} onCopy={onCopyTags} />;
}
