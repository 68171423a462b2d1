import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Calculation } from '@/types/calculation.types';

const DOUBLE_TAP_MS = 400;

export interface DraftFields {
    views: string;
    /** Undefined while the field follows the default RPM. */
    rpm?: string;
    label: string;
}

export interface DraftState {
    fresh: DraftFields;
    /** A saved estimate being changed. The new one waits untouched until this ends. */
    edit?: { original: Calculation; fields: DraftFields };
    /** The new estimate's fields as they were last stored. Until one changes, there is nothing to save. */
    stored?: DraftFields;
    isSaving: boolean;
}

export interface CalculatorDraft {
    state: StoreApi<DraftState>;
    type(change: Partial<DraftFields>): void;
    startWithViews(views: number): void;
    followDefaultRpm(): void;
    beginEdit(original: Calculation): void;
    /** Ends the edit of the given estimate, or of any. */
    endEdit(id?: string): void;
    /** Runs `store` unless these values are already stored or on their way. False if it did not run. */
    submit(store: (original?: Calculation) => Promise<void>): Promise<boolean>;
}

export const isSavable = ({ edit, fresh, stored, isSaving }: DraftState): boolean =>
    !isSaving && (edit !== undefined || fresh !== stored);

/** What the calculator's fields hold, kept outside the screen because Tags, History and Settings fill them too. */
export function createCalculatorDraft(): CalculatorDraft {
    const state = createStore<DraftState>(() => ({ fresh: { views: '', label: '' }, isSaving: false }));
    const changeFresh = (change: Partial<DraftFields>): void =>
        state.setState(({ fresh }) => ({ fresh: { ...fresh, ...change } }));

    return {
        state,
        type(change) {
            const { edit } = state.getState();
            if (edit) state.setState({ edit: { ...edit, fields: { ...edit.fields, ...change } } });
            else changeFresh(change);
        },
        startWithViews(views) {
            state.setState({ edit: undefined });
            changeFresh({ views: String(views) });
        },
        followDefaultRpm: () => changeFresh({ rpm: undefined }),
        beginEdit(original) {
            const fields = { views: String(original.views), rpm: original.rpm, label: original.label ?? '' };
            state.setState({ edit: { original, fields } });
        },
        endEdit(id) {
            if (!id || state.getState().edit?.original.id === id) state.setState({ edit: undefined });
        },
        async submit(store) {
            const { edit, fresh } = state.getState();
            if (!isSavable(state.getState())) return false;
            const release = (): void => state.setState({ isSaving: false });
            state.setState({ isSaving: true });
            await store(edit?.original).catch((error: unknown) => {
                release();
                throw error;
            });
            // Whatever was typed during a slow write is not saved yet, and stays as it is.
            if (edit && state.getState().edit === edit) state.setState({ edit: undefined });
            if (!edit && state.getState().fresh === fresh) {
                const stored = { ...fresh, label: '' };
                state.setState({ fresh: stored, stored });
            }
            // The new estimate returns when an edit ends, and the second half of a double tap must not store it.
            if (edit) setTimeout(release, DOUBLE_TAP_MS);
            else release();
            return true;
        },
    };
}
