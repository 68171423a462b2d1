import type { ReactNode } from 'react';
import { View } from 'react-native';

import TagMeter from '@/components/tags/TagMeter';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import ChipCloud from '@/components/ui/ChipCloud';
import LabelButton from '@/components/ui/LabelButton';
import StatusView from '@/components/ui/StatusView';

interface TagsCardProps {
    tags: readonly string[];
    isAdded: boolean;
    onCopy: (tag: string) => void;
    onCopyAll: (tags: readonly string[]) => void;
    onAdd: () => void;
}

export default function TagsCard({ tags, isAdded, onCopy, onCopyAll, onAdd }: TagsCardProps): ReactNode {
    if (!tags.length) {
        return (
            <StatusView icon="pricetags-outline" title="This video has no tags" advice="Its creator did not add any." />
        );
    }
    return (
        <Card className="gap-2 px-3 pb-2 pt-3">
            <TagMeter tags={tags} />
            <View className="mt-1 flex-row flex-wrap gap-2">
                <LabelButton
                    kind="main"
                    label="Copy all tags"
                    icon="copy-outline"
                    onPress={() => onCopyAll(tags)}
                    className="grow"
                />
                <LabelButton
                    label="Add to My tags"
                    icon={isAdded ? 'checkmark-outline' : 'add-outline'}
                    hint={isAdded ? 'Already added' : undefined}
                    onPress={onAdd}
                    className="grow"
                />
            </View>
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
