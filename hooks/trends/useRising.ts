import { useToolkit } from '@/context/toolkit';
import { useLookup, type Lookup } from '@/hooks/lookup/useLookup';
import type { LookupStatus } from '@/types/lookup.types';
import type { RisingReport } from '@/types/rising.types';
import type { Chart } from '@/types/trends.types';

export type Rising = LookupStatus & { record?: RisingReport };

/** A chart's history. Fetching the chart is what records its day, so this follows each fetch and shares its failure. */
export function useRising(key: string | undefined, chart: Lookup<Chart>): Rising {
    const wanted = chart.failure === 'notFound' ? undefined : key;
    const history = useLookup(useToolkit().sources.rising, wanted, { isWaiting: chart.isFetching });
    // One chart a day is all that the history needs, so a slower pace does not hold it back.
    const failure = history.failure ?? (chart.failure === 'paced' ? undefined : chart.failure);
    const record = failure && !history.record?.days.length ? undefined : history.record;
    const isFetching = chart.isFetching || history.isFetching;
    return {
        ...history,
        record,
        failure,
        savedCopyAt: failure && record?.fetchedAt,
        isFetching,
        isLoading: isFetching && !record,
        refresh: chart.refresh,
    };
}
