import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useToolkit } from '@/context/toolkit';
import { useToday } from '@/hooks/ui/useToday';
import { feedback } from '@/lib/services/device/feedback';
import type { EstimatesState } from '@/lib/stores/estimates';
import { groupByDay, type HistoryRow } from '@/lib/utils/historyRows';
import type { Calculation } from '@/types/calculation.types';

export interface History extends Omit<EstimatesState, 'calculations'> {
    rows: HistoryRow[];
    readMore: () => void;
    remove: (calculation: Calculation) => Promise<void>;
    undo: () => void;
    clear: () => void;
}

const orSay = (action: Promise<void>, message: string): Promise<void> => action.catch(() => feedback.failed(message));

export function useHistory(): History {
    const { estimates, draft } = useToolkit();
    const { calculations, ...state } = useStore(estimates.state);
    const today = useToday();

    useEffect(() => {
        if (estimates.state.getState().status !== 'open') void estimates.readMore();
    }, [estimates]);

    return {
        ...state,
        rows: groupByDay(calculations, today),
        readMore: () => void estimates.readMore(),
        remove: (calculation) =>
            orSay(
                estimates.remove(calculation).then(() => draft.endEdit(calculation.id)),
                'Could not delete the estimate. Try again.',
            ),
        undo: () => orSay(estimates.undo(), 'Could not put the estimate back. Try Undo again.'),
        clear: () =>
            orSay(
                estimates.clear().then(() => draft.endEdit()),
                'Could not clear the history. Try again.',
            ),
    };
}
