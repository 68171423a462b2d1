import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useToolkit } from '@/context/toolkit';
import { useCalculatorFields, type CalculatorFields } from '@/hooks/calculator/useCalculatorFields';
import { useChangeSettings } from '@/hooks/settings/useChangeSettings';
import { useOneAtATime } from '@/hooks/ui/useOneAtATime';
import { feedback } from '@/lib/services/device/feedback';
import { handOver } from '@/lib/services/device/handOver';
import { newId } from '@/lib/services/device/newId';
import { showDollars } from '@/lib/utils/figures';
import { isSameEstimate, quoteMessage } from '@/lib/utils/quotes';
import type { Calculation } from '@/types/calculation.types';

export interface Calculator extends CalculatorFields {
    editing?: Calculation;
    hasSetAside: boolean;
    arrivalCount: number;
    /** The numbers and the label are valid. */
    isComplete: boolean;
    canSave: boolean;
    canMakeDefaultRpm: boolean;
    save: () => void;
    saveAsNew: () => void;
    share: () => void;
    makeDefaultRpm: () => void;
    cancelEdit: () => void;
    restoreSetAside: () => void;
}

const NOT_SAVED = 'Could not save: the storage is full or unavailable. Your values are still here.';

export function useCalculator(): Calculator {
    const { draft, estimates, analytics } = useToolkit();
    const { edit, saved, setAside, defaultRpm, arrivalCount, isSaving } = useStore(draft.state);
    const fields = useCalculatorFields();
    const changeSettings = useChangeSettings();
    const estimate = fields.label.error ? undefined : fields.estimate;
    const editing = edit?.original;
    // Retyping the numbers empties the label, and must not make the same estimate look new.
    const isStored = saved && estimate && isSameEstimate(saved, { ...estimate, label: estimate.label ?? saved.label });

    function store(original: Calculation | undefined): void {
        if (!estimate) return;
        Keyboard.dismiss();
        draft
            .submit(async () =>
                // Saving an edit that changed nothing must not mark the row as edited.
                original && isSameEstimate(original, estimate)
                    ? original
                    : estimates.save(estimate, original ?? { id: newId() }),
            )
            .then(
                (hasRun) => {
                    if (!hasRun) return;
                    feedback.done(original ? 'Saved your changes' : 'Saved to History');
                    analytics.track({ name: 'estimate_saved' });
                },
                () => feedback.failed(NOT_SAVED),
            );
    }

    const share = useOneAtATime(async () => {
        if (!estimate) return;
        await handOver.text(quoteMessage(estimate)).then(
            (message) => {
                if (message) feedback.done(message);
                analytics.track({ name: 'estimate_shared' });
            },
            () => feedback.failed('Could not share the estimate. Try again.'),
        );
    });

    async function makeDefaultRpm(): Promise<void> {
        const rpm = fields.estimate?.rpm;
        if (rpm && (await changeSettings({ defaultRpm: rpm })))
            feedback.done(`Your default RPM is now ${showDollars(rpm)}`);
    }

    return {
        ...fields,
        editing,
        hasSetAside: setAside !== undefined && !edit,
        arrivalCount,
        isComplete: estimate !== undefined,
        canSave: !!estimate && !isSaving && (!!edit || !isStored),
        // A default of zero would start every estimate at $0.00.
        canMakeDefaultRpm: Number(fields.estimate?.rpm) > 0 && fields.estimate?.rpm !== defaultRpm,
        save: () => store(editing),
        saveAsNew: () => store(undefined),
        share,
        makeDefaultRpm: () => void makeDefaultRpm(),
        cancelEdit: draft.cancelEdit,
        restoreSetAside: draft.restoreSetAside,
    };
}
