import type { ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';

interface VideoActionsProps {
    viewCount?: number;
    onSendViews: (views: number) => void;
    onOpenThumbnails: () => void;
}

export default function VideoActions({ viewCount, onSendViews, onOpenThumbnails }: VideoActionsProps): ReactNode {
    return (
        <View className="flex-row flex-wrap gap-2">
            <LabelButton
                label="Send views to Calculator"
                disabled={viewCount === undefined}
                onPress={() => viewCount !== undefined && onSendViews(viewCount)}
                className="grow"
            />
            <LabelButton label="Open Thumbnails" onPress={onOpenThumbnails} className="grow" />
        </View>
    );
}
