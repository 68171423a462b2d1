import type { ReactNode } from 'react';
import { View } from 'react-native';

import ViewsAndDate from '@/components/lookup/ViewsAndDate';
import MoveMark from '@/components/ranking/MoveMark';
import RankBadge from '@/components/ranking/RankBadge';
import Card from '@/components/ui/Card';
import Picture from '@/components/ui/Picture';
import Typography from '@/components/ui/Typography';
import { showDuration } from '@/lib/utils/figures';
import type { RankedVideo, VideoListRow } from '@/lib/utils/rankedRows';

interface RankedRowProps {
    row: VideoListRow;
    testID: string;
    showsWholeTitle?: boolean;
    onOpen: (videoId: string, row: RankedVideo) => void;
}

export default function RankedRow({ row, testID, showsWholeTitle = false, onOpen }: RankedRowProps): ReactNode {
    const { video, move, note } = row;
    const length = video.live ? 'Live' : video.durationSeconds ? showDuration(video.durationSeconds) : undefined;
    return (
        <Card
            testID={testID}
            accessibilityHint="Opens its tags"
            onPress={() => onOpen(video.videoId, video)}
            className="flex-row items-center gap-2 p-2"
        >
            <View className="min-w-8 items-center gap-0.5">
                <RankBadge rank={video.rank} />
                {move !== undefined && <MoveMark move={move} />}
            </View>
            <Picture url={video.thumbUrl} className="aspect-video w-[30%] max-w-36 rounded-lg">
                {length && (
                    <Typography
                        variant="badge"
                        tone="on-hero"
                        className={`absolute bottom-0.5 right-0.5 overflow-hidden rounded px-1 ${video.live ? 'bg-brick' : 'bg-scrim/80'}`}
                    >
                        {length}
                    </Typography>
                )}
            </Picture>
            <View className="flex-1">
                <Typography variant="label" numberOfLines={showsWholeTitle ? undefined : 2}>
                    {video.title}
                </Typography>
                <Typography variant="caption" tone="muted" numberOfLines={1} className="text-left">
                    {video.channelTitle}
                </Typography>
                <ViewsAndDate video={video} />
                {note && (
                    <Typography variant="badge" tone="link">
                        {note}
                    </Typography>
                )}
            </View>
        </Card>
    );
}
