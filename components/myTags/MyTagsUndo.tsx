import type { ReactNode } from 'react';

import UndoBar from '@/components/ui/UndoBar';
import { useMyTagsState, useToolkit } from '@/context/toolkit';
import { feedback } from '@/lib/services/device/feedback';

/** Stands above the tab bar, since any of three tabs can add to the list. */
export default function MyTagsUndo(): ReactNode {
    const { myTags } = useToolkit();
    const description = useMyTagsState(({ undoable }) => undoable.at(-1)?.description);
    const undo = (): void => void myTags.undo().catch(() => feedback.failed('Could not undo that. Try Undo again.'));
    return <UndoBar icon="pricetags-outline" description={description} onUndo={undo} />;
}
