import type { ReactNode } from 'react';
import { View } from 'react-native';

import Glyph from '@/components/ui/Glyph';
import Tappable from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';
import type { RowActions } from '@/hooks/ranking/useRowActions';
import type { TagVideo } from '@/lib/utils/rankedRows';

export default function TagVideoRow({
    video,
    onOpen,
}: {
    video: TagVideo;
    onOpen: RowActions['openVideo'];
}): ReactNode {
    return (
        <Tappable
            testID="tag-video"
            accessibilityHint="Opens its tags"
            onPress={() => onOpen(video.videoId, video.row)}
            className="min-h-11 flex-row items-center gap-2 border-t border-line px-4 py-1.5 active:opacity-60"
        >
            {video.place && (
                <Typography variant="badge" tone="link" className="min-w-7">
                    {video.place}
                </Typography>
            )}
            <View className="flex-1">
                <Typography numberOfLines={1}>{video.title}</Typography>
                <Typography variant="caption" tone="muted" numberOfLines={1} className="text-left">
                    {video.channelTitle}
                </Typography>
            </View>
            <Glyph name="chevron-forward-outline" tone="muted" size={16} />
        </Tappable>
    );
}
