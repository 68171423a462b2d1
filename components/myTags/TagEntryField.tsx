import type { ReactNode } from 'react';
import { View } from 'react-native';

import FieldError from '@/components/form/FieldError';
import InputBox from '@/components/form/InputBox';
import LabelButton from '@/components/ui/LabelButton';
import type { TagEntry } from '@/hooks/myTags/useMyTags';

export default function TagEntryField({ entry }: { entry: TagEntry }): ReactNode {
    return (
        <View className="gap-1.5">
            <InputBox
                label="Add a tag"
                placeholder="Add a tag, or a list"
                // A one-line field would turn a pasted column into one long tag. Return still submits.
                multiline
                blurOnSubmit
                value={entry.text}
                isInvalid={entry.error !== undefined}
                onChangeText={entry.change}
                onSubmitEditing={entry.submit}
                trailing={<LabelButton kind="link" label="Add" onPress={entry.submit} className="mr-1" />}
            />
            {entry.error && <FieldError message={entry.error} />}
        </View>
    );
}
