import type { ReactNode } from 'react';
import { View } from 'react-native';

import SourceLine from '@/components/lookup/SourceLine';
import ViewsAndDate from '@/components/lookup/ViewsAndDate';
import Card from '@/components/ui/Card';
import GlyphButton from '@/components/ui/GlyphButton';
import Picture from '@/components/ui/Picture';
import Typography from '@/components/ui/Typography';
import { watchUrl } from '@/lib/utils/videoLinks';
import type { VideoPreview } from '@/types/video.types';

interface VideoCardProps {
    video: VideoPreview;
    isFetching: boolean;
    onRefresh: () => void;
}

export default function VideoCard({ video, isFetching, onRefresh }: VideoCardProps): ReactNode {
    return (
        <Card className="px-4 pt-4">
            <View className="flex-row items-start gap-3">
                <Picture url={video.thumbUrl} className="aspect-video w-[38%] max-w-44 rounded-xl" />
                <View className="flex-1 gap-0.5">
                    <Typography role="heading" variant="label" selectable>
                        {video.title}
                    </Typography>
                    <Typography variant="caption" tone="muted" numberOfLines={1}>
                        {video.channelTitle}
                    </Typography>
                    <ViewsAndDate video={video} />
                </View>
            </View>
            <SourceLine record={video} url={watchUrl(video.videoId)}>
                <GlyphButton
                    label="Refresh"
                    icon="refresh-outline"
                    tone="link"
                    busy={isFetching}
                    onPress={onRefresh}
                    className="-mr-3"
                />
            </SourceLine>
        </Card>
    );
}
