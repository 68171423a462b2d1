import type { ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import ChipCloud from '@/components/ui/ChipCloud';
import Meter from '@/components/ui/Meter';
import StatusView from '@/components/ui/StatusView';
import Typography from '@/components/ui/Typography';
import { TAG_CHARACTER_LIMIT } from '@/config/limits';
import { showCountOf } from '@/lib/utils/figures';
import { tagCharacters } from '@/lib/utils/tagCounts';

interface TagsCardProps {
    tags: readonly string[];
    onCopy: (tag: string) => void;
    onCopyAll: (tags: readonly string[]) => void;
}

export default function TagsCard({ tags, onCopy, onCopyAll }: TagsCardProps): ReactNode {
    if (!tags.length) {
        return (
            <StatusView icon="pricetags-outline" title="This video has no tags" advice="Its creator did not add any." />
        );
    }
    const used = tagCharacters(tags);
    return (
        <Card className="gap-2.5 px-4 pb-3 pt-4">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Typography role="heading" variant="title">
                    {showCountOf(tags.length, 'tag')}
                </Typography>
                <Typography variant="caption" tone="muted">{`${used} of ${TAG_CHARACTER_LIMIT} characters`}</Typography>
            </View>
            <Meter share={used / TAG_CHARACTER_LIMIT} />
            <LabelButton
                kind="main"
                label="Copy all tags"
                icon="copy-outline"
                onPress={() => onCopyAll(tags)}
                className="mt-1"
            />
            <ChipCloud>
                {tags.map((tag, position) => (
                    <Chip
                        key={position}
                        testID="tag-chip"
                        label={tag}
                        accessibilityHint="Copies this tag"
                        onPress={() => onCopy(tag)}
                    />
                ))}
            </ChipCloud>
        </Card>
    );
}
