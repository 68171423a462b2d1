import type { ReactNode } from 'react';

import SourceLine from '@/components/lookup/SourceLine';
import DescriptionCard from '@/components/tags/DescriptionCard';
import TagsCard from '@/components/tags/TagsCard';
import VideoActions from '@/components/tags/VideoActions';
import VideoCard from '@/components/tags/VideoCard';
import GlyphButton from '@/components/ui/GlyphButton';
import { useMyTagsState } from '@/context/toolkit';
import { useManualRefresh } from '@/hooks/lookup/useManualRefresh';
import { useAddToMyTags } from '@/hooks/myTags/useAddToMyTags';
import { useGoTo } from '@/hooks/navigation/useGoTo';
import { useCopy } from '@/hooks/ui/useCopy';
import { hasVideo } from '@/lib/utils/myTagsChanges';
import { watchUrl } from '@/lib/utils/videoLinks';
import type { LookupStatus } from '@/types/lookup.types';
import type { VideoPreview } from '@/types/video.types';

interface VideoResultProps {
    video: VideoPreview & { description?: string };
    lookup: LookupStatus;
}

/** All that Tags shows of a video, with its tags first. */
export default function VideoResult({ video, lookup }: VideoResultProps): ReactNode {
    const { videoId, channelId } = video;
    const { refresh } = useManualRefresh(lookup);
    const { copyTag, copyTags } = useCopy();
    const { addVideos } = useAddToMyTags();
    const isAdded = useMyTagsState(({ list }) => hasVideo(list, videoId));
    const goTo = useGoTo();

    return (
        <>
            <VideoCard video={video} onOpenChannel={() => goTo.over('Channel', { channelId })} />
            <TagsCard
                tags={video.tags}
                isAdded={isAdded}
                onCopy={copyTag}
                onCopyAll={copyTags}
                onAdd={() => void addVideos([video])}
            />
            <VideoActions
                viewCount={video.viewCount}
                onSendViews={goTo.calculatorWithViews}
                onOpenThumbnails={() => goTo.over('Thumbnails', { videoId })}
            />
            <DescriptionCard key={videoId} description={video.description} />
            <SourceLine record={video} url={watchUrl(videoId)}>
                <GlyphButton
                    label="Refresh"
                    icon="refresh-outline"
                    tone="link"
                    busy={lookup.isFetching}
                    onPress={refresh}
                />
            </SourceLine>
        </>
    );
}
