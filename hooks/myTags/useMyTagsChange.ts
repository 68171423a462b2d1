import { useToolkit } from '@/context/toolkit';
import { feedback } from '@/lib/services/device/feedback';
import type { MyTagsStore } from '@/lib/stores/myTags';
import { ListFull } from '@/lib/utils/myTagsChanges';

export type ChangeOutcome = 'changed' | 'same' | 'refused';

/** Stores a change to My tags, and says so if it could not. */
export function useMyTagsChange(): (...change: Parameters<MyTagsStore['change']>) => Promise<ChangeOutcome> {
    const { myTags } = useToolkit();
    return (...change) =>
        myTags.change(...change).then(
            (hasChanged) => (hasChanged ? 'changed' : 'same'),
            (error: unknown) => {
                const cause = 'Could not change My tags: the storage is full or unavailable.';
                feedback.failed(error instanceof ListFull ? error.message : cause);
                return 'refused';
            },
        );
}
