import { createStore, type StoreApi } from 'zustand/vanilla';

import { estimateRecords } from '@/lib/stores/estimateRecords';
import type { EstimateListener } from '@/lib/stores/estimates';
import { showCount } from '@/lib/utils/figures';
import type { Calculation, CalculatorMode } from '@/types/calculation.types';

export interface DraftFields {
    mode: CalculatorMode;
    views: string;
    /** Undefined while the field follows the default RPM. */
    rpm?: string;
    earnings: string;
    label: string;
}

export interface DraftState {
    fresh: DraftFields;
    /** A saved estimate being changed. Only what was typed is held, so the rest follows the stored record. */
    edit?: { original: Calculation; typed: Partial<DraftFields> };
    /** The estimate that was last stored from here, while it exists. Its values need no saving. */
    saved?: Calculation;
    /** The fields that `saved` was made from, until the user types again. */
    savedFields?: DraftFields;
    /** An unsaved estimate that gave way to a saved edit. */
    setAside?: DraftFields;
    /** Goes up each time that another screen fills the fields. */
    arrivalCount: number;
    isSaving: boolean;
}

export interface CalculatorDraft {
    state: StoreApi<DraftState>;
    type(change: Partial<DraftFields>): void;
    startWithViews(views: number): void;
    /** Lets a new default RPM in, unless the field holds unsaved typing. */
    followDefaultRpm(): void;
    beginEdit(original: Calculation): void;
    cancelEdit(): void;
    restoreSetAside(): void;
    followEstimate: EstimateListener;
    /** Runs `store`, unless a save is on its way. False if it did not run. */
    submit(store: () => Promise<Calculation>): Promise<boolean>;
}

const BLANK: DraftFields = { mode: 'revenue', views: '', earnings: '', label: '' };

export function fieldsInView({ fresh, edit }: DraftState): DraftFields {
    if (!edit) return fresh;
    const { views, rpm, label = '' } = edit.original;
    return { ...BLANK, views: showCount(views), rpm, label, ...edit.typed };
}

const hasUnsavedTyping = ({ fresh, savedFields }: DraftState): boolean =>
    fresh !== savedFields && [fresh.views, fresh.earnings, fresh.label].some((text) => text.trim());

/** What the calculator's fields hold, kept outside the screen because Tags, History and Settings fill them too. */
export function createCalculatorDraft(): CalculatorDraft {
    const state = createStore<DraftState>(() => ({ fresh: BLANK, arrivalCount: 0, isSaving: false }));
    const arrive = (change: Partial<DraftState>): void =>
        state.setState(({ arrivalCount }) => ({ ...change, arrivalCount: arrivalCount + 1 }));

    return {
        state,

        type: (change) =>
            state.setState(({ edit, fresh, savedFields }) => {
                if (edit) return { edit: { ...edit, typed: { ...edit.typed, ...change } } };
                // New values start a new estimate, which does not inherit the saved one's label.
                return { fresh: { ...fresh, ...(fresh === savedFields && { label: '' }), ...change } };
            }),

        startWithViews: (views) =>
            arrive({ fresh: { ...BLANK, views: showCount(views) }, edit: undefined, saved: undefined }),

        followDefaultRpm() {
            const { fresh, savedFields } = state.getState();
            if (fresh === savedFields) state.setState({ fresh: { ...fresh, rpm: undefined, label: '' } });
        },

        beginEdit(original) {
            const { edit } = state.getState();
            arrive({ edit: { original, typed: edit?.original.id === original.id ? edit.typed : {} } });
        },

        cancelEdit: () => state.setState({ edit: undefined }),

        restoreSetAside: () =>
            state.setState(({ fresh, setAside }) => ({ fresh: setAside ?? fresh, setAside: undefined })),

        followEstimate(key, now) {
            const { edit, saved } = state.getState();
            if (saved && estimateRecords.keyOf(saved) === key) state.setState({ saved: now });
            if (edit && estimateRecords.keyOf(edit.original) === key)
                state.setState({ edit: now && { ...edit, original: now } });
        },

        async submit(store) {
            const before = state.getState();
            if (before.isSaving) return false;
            state.setState({ isSaving: true });
            const saved = await store().finally(() => state.setState({ isSaving: false }));

            // Whatever was typed during a slow write is not saved yet, and stays as it is.
            const { edit, fresh } = state.getState();
            const savedFields = fieldsInView(before);
            const setAside = edit && hasUnsavedTyping(before) ? fresh : before.setAside;
            if (edit !== before.edit || fresh !== before.fresh) state.setState({ saved });
            else state.setState({ saved, savedFields, fresh: savedFields, edit: undefined, setAside });
            return true;
        },
    };
}
