import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { MAX_LABEL_LENGTH } from '@/config/limits';
import { useSetting, useToolkit } from '@/context/toolkit';
import { TERM_PROBLEMS } from '@/data/inputMessages';
import { useFieldError } from '@/hooks/form/useFieldError';
import { feedback } from '@/lib/services/device/feedback';
import { isSavable } from '@/lib/stores/calculatorDraft';
import { estimateRevenue } from '@/lib/utils/revenue';
import { countCharacters } from '@/lib/utils/text';
import { parseRpm } from '@/lib/utils/typedDollars';
import { parseViews } from '@/lib/utils/typedViews';
import type { Calculation, EstimateValues } from '@/types/calculation.types';

export interface LiveField {
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
    onBlur?: () => void;
}

export interface Calculator {
    views: LiveField;
    rpm: LiveField;
    label: LiveField;
    /** Undefined until both numbers are valid. */
    estimate?: EstimateValues;
    editing?: Calculation;
    canSave: boolean;
    save: () => void;
    stopEditing: () => void;
}

export function useCalculator(): Calculator {
    const { draft, estimates, analytics } = useToolkit();
    const typed = useStore(draft.state);
    const { fresh, edit } = typed;
    const defaultRpm = useSetting('defaultRpm');
    const fields = edit?.fields ?? fresh;
    const rpmText = fields.rpm ?? defaultRpm;

    const views = parseViews(fields.views);
    const rpm = parseRpm(rpmText);
    const label = fields.label.trim();
    const labelError = countCharacters(label) > MAX_LABEL_LENGTH ? TERM_PROBLEMS.tooLong(MAX_LABEL_LENGTH) : undefined;
    const estimate =
        views.ok && rpm.ok
            ? {
                  label: label || undefined,
                  views: views.value,
                  rpm: rpm.value,
                  revenue: estimateRevenue(views.value, rpm.value),
              }
            : undefined;

    function save(): void {
        if (!estimate || labelError) return;
        Keyboard.dismiss();
        draft
            .submit((original) => estimates.save(estimate, original))
            .then(
                (stored) => {
                    if (!stored) return;
                    feedback.done(edit ? 'Saved your changes' : 'Saved to History');
                    analytics.track({ name: 'estimate_saved' });
                },
                () =>
                    feedback.failed('Could not save: the storage is full or unavailable. Your values are still here.'),
            );
    }

    return {
        views: {
            value: fields.views,
            onChangeText: (text) => draft.type({ views: text }),
            ...useFieldError(fields.views, views),
        },
        rpm: { value: rpmText, onChangeText: (text) => draft.type({ rpm: text }), ...useFieldError(rpmText, rpm) },
        label: { value: fields.label, onChangeText: (text) => draft.type({ label: text }), error: labelError },
        estimate,
        editing: edit?.original,
        canSave: estimate !== undefined && !labelError && isSavable(typed),
        save,
        stopEditing: () => draft.endEdit(),
    };
}
