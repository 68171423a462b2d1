import type { ReactNode } from 'react';
import { View } from 'react-native';

import ViewsAndDate from '@/components/lookup/ViewsAndDate';
import Card from '@/components/ui/Card';
import Picture from '@/components/ui/Picture';
import TextLink from '@/components/ui/TextLink';
import Typography from '@/components/ui/Typography';
import type { VideoPreview } from '@/types/video.types';

export default function VideoCard({
    video,
    onOpenChannel,
}: {
    video: VideoPreview;
    onOpenChannel: () => void;
}): ReactNode {
    return (
        <Card className="flex-row items-center gap-3 p-3">
            <Picture url={video.thumbUrl} className="aspect-video w-[30%] max-w-44 rounded-xl" />
            <View className="flex-1 items-start">
                <Typography role="heading" variant="label" selectable>
                    {video.title}
                </Typography>
                {/* The link keeps its full-size target, which reaches over the lines on each side. */}
                <View className="z-10 -my-3 max-w-full">
                    <TextLink
                        label={video.channelTitle || 'Channel'}
                        hint="Opens it in Channel"
                        icon="chevron-forward-outline"
                        onPress={onOpenChannel}
                    />
                </View>
                <ViewsAndDate video={video} />
            </View>
        </Card>
    );
}
