import type { ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import SectionHeading from '@/components/ui/SectionHeading';

export default function SharedTagsHeading({ onAdd }: { onAdd: () => void }): ReactNode {
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-2 pt-2">
            <SectionHeading className="">Shared tags</SectionHeading>
            <LabelButton
                label="Add to My tags"
                icon="add-outline"
                hint="Adds the ranking videos, and opens the list"
                onPress={onAdd}
            />
        </View>
    );
}
