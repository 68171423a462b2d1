import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Calculation } from '@/types/calculation.types';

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
    /** `saved` holds until a field changes, so that a second tap on Save stores nothing. */
    phase: 'open' | 'saving' | 'saved';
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

/** What the calculator's fields hold, kept outside the screen because Tags, History and Settings fill them too. */
export function createCalculatorDraft(): CalculatorDraft {
    const state = createStore<DraftState>(() => ({ fresh: { views: '', label: '' }, phase: 'open' }));
    const changeFresh = (change: Partial<DraftFields>): void =>
        state.setState(({ fresh }) => ({ fresh: { ...fresh, ...change }, phase: 'open' }));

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
            state.setState({ edit: { original, fields }, phase: 'open' });
        },
        endEdit(id) {
            if (!id || state.getState().edit?.original.id === id) state.setState({ edit: undefined });
        },
        async submit(store) {
            const { edit, fresh, phase } = state.getState();
            if (phase !== 'open') return false;
            state.setState({ phase: 'saving' });
            try {
                await store(edit?.original);
            } catch (error) {
                state.setState({ phase: 'open' });
                throw error;
            }
            // Whatever was typed during a slow write is not saved yet, and stays as it is.
            const now = state.getState();
            if (now.edit !== edit || now.fresh !== fresh) state.setState({ phase: 'open' });
            else state.setState({ edit: undefined, fresh: edit ? fresh : { ...fresh, label: '' }, phase: 'saved' });
            return true;
        },
    };
}
