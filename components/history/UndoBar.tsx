import type { ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import Notice from '@/components/ui/Notice';
import { showDollars } from '@/lib/utils/figures';
import type { Calculation } from '@/types/calculation.types';

export default function UndoBar({ deleted, onUndo }: { deleted: Calculation; onUndo: () => void }): ReactNode {
    return (
        <View className="px-4 py-2">
            <Notice icon="trash-outline" title={`Deleted the ${showDollars(deleted.revenue)} estimate`}>
                <LabelButton kind="link" label="Undo" onPress={onUndo} />
            </Notice>
        </View>
    );
}
