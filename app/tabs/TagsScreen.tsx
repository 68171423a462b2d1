import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import PageFrame from '@/components/layout/PageFrame';
import RowList from '@/components/layout/RowList';
import LookupIntro from '@/components/lookup/LookupIntro';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import VideoLinkHero from '@/components/lookup/VideoLinkHero';
import DescriptionCard from '@/components/tags/DescriptionCard';
import RecentRow from '@/components/tags/RecentRow';
import TagsCard from '@/components/tags/TagsCard';
import VideoActions from '@/components/tags/VideoActions';
import VideoCard from '@/components/tags/VideoCard';
import SectionHeading from '@/components/ui/SectionHeading';
import { useArrival } from '@/hooks/navigation/useArrival';
import { useCopy } from '@/hooks/ui/useCopy';
import { useGoTo } from '@/hooks/navigation/useGoTo';
import { useManualRefresh } from '@/hooks/lookup/useManualRefresh';
import { useTags } from '@/hooks/tags/useTags';
import type { TabRoutes } from '@/types/navigation.types';

const EMPTY = {
    icon: 'pricetags-outline',
    title: 'See any video’s exact tags',
    advice: 'In YouTube, tap Share and copy the link. Then tap Paste here.',
} as const;

export default function TagsScreen({ route }: BottomTabScreenProps<TabRoutes, 'Tags'>): ReactNode {
    const tags = useTags(route.params?.preview);
    const { field, lookup, video, recent, open } = tags;
    const { refresh } = useManualRefresh(lookup);
    const { copyTag, copyTags } = useCopy();
    const goTo = useGoTo();
    useArrival(route.params, ({ preview }) => open(preview.videoId));

    return (
        <PageFrame>
            <RowList
                rows={recent ?? []}
                renderRow={(entry) => <RecentRow entry={entry} onOpen={open} />}
                topKey={tags.openCount}
            >
                <VideoLinkHero field={field} busy={lookup.isLoading} />
                <LookupStatusView status={lookup} />
                <LookupIntro typed={tags} samples="videos" empty={recent?.length === 0 ? EMPTY : undefined} />
                {video && (
                    <>
                        <VideoCard video={video} isFetching={lookup.isFetching} onRefresh={refresh} />
                        <VideoActions
                            viewCount={video.viewCount}
                            onSendViews={goTo.calculatorWithViews}
                            onOpenThumbnails={() => goTo.more('Thumbnails', { videoId: video.videoId })}
                        />
                        <TagsCard
                            key={`tags ${video.videoId}`}
                            tags={video.tags}
                            onCopy={copyTag}
                            onCopyAll={copyTags}
                        />
                        <DescriptionCard key={video.videoId} description={video.description} />
                    </>
                )}
                {!!recent?.length && <SectionHeading>Recent lookups</SectionHeading>}
            </RowList>
        </PageFrame>
    );
}
