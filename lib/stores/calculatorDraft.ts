import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_RPM } from '@/config/limits';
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
    /** The default RPM when the fields were saved, until the user types again. */
    savedUnder?: string;
    defaultRpm: string;
    /** An unsaved estimate that gave way to a saved edit, or to a video's views. */
    setAside?: DraftFields;
    /** Goes up each time that there is a new figure to bring into view: from another screen, or just saved. */
    arrivalCount: number;
    isSaving: boolean;
}

export interface CalculatorDraft {
    state: StoreApi<DraftState>;
    type(change: Partial<DraftFields>): void;
    startWithViews(views: number): void;
    followDefaultRpm(defaultRpm: string): void;
    beginEdit(original: Calculation): void;
    cancelEdit(): void;
    restoreSetAside(): void;
    followEstimate: EstimateListener;
    /** Runs `store`, unless a save is on its way. False if it did not run. */
    submit(store: () => Promise<Calculation>): Promise<boolean>;
}

const BLANK: DraftFields = { mode: 'revenue', views: '', earnings: '', label: '' };

function freshInView({ fresh, savedUnder, defaultRpm }: DraftState): DraftFields {
    // A new default replaces an RPM that has been saved, and never one that is still being worked on.
    return savedUnder && savedUnder !== defaultRpm ? { ...fresh, rpm: undefined } : fresh;
}

const fieldsOf = ({ views, rpm, label = '' }: Calculation): DraftFields => ({
    ...BLANK,
    views: showCount(views),
    rpm,
    label,
});

export const fieldsInView = (state: DraftState): DraftFields =>
    state.edit ? { ...fieldsOf(state.edit.original), ...state.edit.typed } : freshInView(state);

const unsavedTyping = ({ fresh, savedUnder }: DraftState): DraftFields | undefined =>
    !savedUnder && [fresh.views, fresh.earnings, fresh.label].some((text) => text.trim()) ? fresh : undefined;

/** What the calculator's fields hold, kept outside the screen because Tags, History and Settings fill them too. */
export function createCalculatorDraft(): CalculatorDraft {
    const state = createStore<DraftState>(() => ({
        fresh: BLANK,
        defaultRpm: DEFAULT_RPM,
        arrivalCount: 0,
        isSaving: false,
    }));
    /** The typing of edits that another row, a video or a delete interrupted, by estimate ID. */
    const interrupted = new Map<string, Partial<DraftFields>>();
    /** The fields as a video last filled them. Until they are changed they hold no work of the user's. */
    let sent: DraftFields | undefined;
    const arrive = (change: Partial<DraftState>): void =>
        state.setState(({ arrivalCount }) => ({ ...change, arrivalCount: arrivalCount + 1 }));

    function keepTyping(): void {
        const { edit } = state.getState();
        if (edit) interrupted.set(edit.original.id, edit.typed);
    }

    return {
        state,

        type: (change) =>
            state.setState((now) => {
                const { edit, fresh, savedUnder } = now;
                if (edit) return { edit: { ...edit, typed: { ...edit.typed, ...change } } };
                if (change.mode) return { fresh: { ...fresh, ...change } };
                // New values start a new estimate, which does not inherit the saved one's label.
                return {
                    fresh: { ...freshInView(now), ...(savedUnder && { label: '' }), ...change },
                    savedUnder: undefined,
                };
            }),

        startWithViews(views) {
            const before = state.getState();
            const setAside = (before.fresh === sent ? undefined : unsavedTyping(before)) ?? before.setAside;
            keepTyping();
            sent = { ...BLANK, views: showCount(views) };
            arrive({ fresh: sent, edit: undefined, saved: undefined, savedUnder: undefined, setAside });
        },

        followDefaultRpm: (defaultRpm) => state.setState({ defaultRpm }),

        beginEdit(original) {
            keepTyping();
            arrive({ edit: { original, typed: interrupted.get(original.id) ?? {} } });
            interrupted.delete(original.id);
        },

        cancelEdit: () => state.setState({ edit: undefined }),

        restoreSetAside: () =>
            state.setState((now) => ({
                fresh: now.setAside ?? now.fresh,
                setAside: unsavedTyping(now),
                savedUnder: undefined,
            })),

        followEstimate(key, now) {
            const { edit, saved, savedUnder } = state.getState();
            if (saved && estimateRecords.keyOf(saved) === key)
                state.setState({ saved: now, ...(now && savedUnder && { fresh: fieldsOf(now) }) });
            if (!edit || estimateRecords.keyOf(edit.original) !== key) return;
            if (!now) keepTyping();
            state.setState({ edit: now && { ...edit, original: now } });
        },

        async submit(store) {
            const before = state.getState();
            if (before.isSaving) return false;
            state.setState({ isSaving: true });
            const saved = await store().finally(() => state.setState({ isSaving: false }));

            // Whatever was typed during a slow write is not saved yet, and stays as it is.
            const { edit, fresh, defaultRpm } = state.getState();
            const setAside = (edit && unsavedTyping(before)) ?? before.setAside;
            if (edit !== before.edit || fresh !== before.fresh) state.setState({ saved });
            else arrive({ saved, fresh: fieldsInView(before), savedUnder: defaultRpm, edit: undefined, setAside });
            return true;
        },
    };
}
