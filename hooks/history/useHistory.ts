import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useToolkit } from '@/context/toolkit';
import { useOneAtATime } from '@/hooks/ui/useOneAtATime';
import { useToday } from '@/hooks/ui/useToday';
import { feedback } from '@/lib/services/device/feedback';
import { handOver } from '@/lib/services/device/handOver';
import type { EstimatesState } from '@/lib/stores/estimates';
import { showSortableMoment } from '@/lib/utils/dates';
import { estimatesCsv } from '@/lib/utils/estimatesCsv';
import { groupByDay, type HistoryRow } from '@/lib/utils/historyRows';
import type { Calculation } from '@/types/calculation.types';

export interface History extends Omit<EstimatesState, 'calculations'> {
    rows: HistoryRow[];
    today: number;
    readMore: () => void;
    remove: (calculation: Calculation) => Promise<void>;
    undo: () => void;
    clear: () => void;
    exportAll: () => void;
}

const orSay = (action: Promise<void>, message: string): Promise<void> => action.catch(() => feedback.failed(message));

export function useHistory(): History {
    const { estimates, analytics } = useToolkit();
    const { calculations, ...state } = useStore(estimates.state);
    const today = useToday();

    useEffect(() => {
        if (estimates.state.getState().status !== 'open') void estimates.readMore();
    }, [estimates]);

    async function exportAll(): Promise<void> {
        const fileName = `estimates-${showSortableMoment(Date.now()).slice(0, 10)}.csv`;
        const message = await handOver.csv(fileName, estimatesCsv(await estimates.readAll()));
        if (message) feedback.done(message);
        analytics.track({ name: 'estimates_exported' });
    }

    return {
        ...state,
        rows: groupByDay(calculations, today),
        today,
        readMore: () => void estimates.readMore(),
        remove: (calculation) => orSay(estimates.remove(calculation), 'Could not delete the estimate. Try again.'),
        undo: () => orSay(estimates.undo(), 'Could not put the estimate back. Try Undo again.'),
        clear: () => orSay(estimates.clear(), 'Could not clear the history. Try again.'),
        exportAll: useOneAtATime(() => orSay(exportAll(), 'Could not export the estimates. Try again.')),
    };
}
