import { useToolkit } from '@/context/toolkit';
import { feedback } from '@/lib/services/device/feedback';
import type { SettingsChange } from '@/lib/stores/settings';

/** Stores a choice that the user made, and says so if it could not. Resolves with whether it was stored. */
export function useChangeSettings(): (change: SettingsChange) => Promise<boolean> {
    const { settings } = useToolkit();
    return (change) =>
        settings.update(change).then(
            () => true,
            () => {
                feedback.failed('Could not save that choice: the storage is full or unavailable.');
                return false;
            },
        );
}
