import type { ReactNode } from 'react';
import { View } from 'react-native';

import ActionButton from '@/components/ui/ActionButton';

interface VideoActionsProps {
    viewCount?: number;
    onSendViews: (views: number) => void;
    onOpenThumbnails: () => void;
}

export default function VideoActions({ viewCount, onSendViews, onOpenThumbnails }: VideoActionsProps): ReactNode {
    return (
        <View className="flex-row flex-wrap gap-2">
            <ActionButton
                label="Send views to Calculator"
                disabled={viewCount === undefined}
                onPress={() => viewCount !== undefined && onSendViews(viewCount)}
                className="grow"
            />
            <ActionButton label="Open Thumbnails" onPress={onOpenThumbnails} className="grow" />
        </View>
    );
}
