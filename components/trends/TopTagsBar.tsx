import type { ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import Typography from '@/components/ui/Typography';
import { useCopy } from '@/hooks/ui/useCopy';

/** Says what a list of tags counts, beside the button that copies its best. */
export default function TopTagsBar({ caption, topTags }: { caption: string; topTags: readonly string[] }): ReactNode {
    const { copyTags } = useCopy();
    return (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <Typography variant="caption" tone="muted" aria-live="polite" className="min-w-28 flex-1">
                {caption}
            </Typography>
            <LabelButton
                kind="main"
                label="Copy top tags"
                icon="copy-outline"
                disabled={!topTags.length}
                onPress={() => copyTags(topTags)}
            />
        </View>
    );
}
