import type { ReactNode } from 'react';

import ComparePanel from '@/components/trends/ComparePanel';
import TopTagsBar from '@/components/trends/TopTagsBar';
import StatusView from '@/components/ui/StatusView';
import Typography from '@/components/ui/Typography';
import type { Trends } from '@/hooks/trends/useTrends';
import { risingCaption, sharedTagsCaption, videosCaption } from '@/lib/utils/trendCaptions';

/** What stands between the controls and the rows of the current view. */
export default function TrendsViewIntro({ trends }: { trends: Trends }): ReactNode {
    const { view, videoCount, movement, rising, topTags = [] } = trends;
    if (view === 'rising')
        return rising.record && <TopTagsBar caption={risingCaption(rising.record)} topTags={topTags} />;

    const total = trends.chart.record?.items.length;
    if (total === undefined) return null;
    if (view === 'compare') return <ComparePanel trends={trends} />;
    if (!videoCount) {
        return (
            <StatusView
                icon="funnel-outline"
                title={`0 of ${total} videos match this length`}
                advice="Try another length or category."
            />
        );
    }
    if (view === 'tags') return <TopTagsBar caption={sharedTagsCaption(topTags.length)} topTags={topTags} />;
    return (
        <Typography variant="badge" tone="muted" aria-live="polite">
            {videosCaption(videoCount, total, movement)}
        </Typography>
    );
}
