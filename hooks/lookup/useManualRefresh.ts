import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { feedback } from '@/lib/services/device/feedback';
import { showMoment } from '@/lib/utils/dates';
import type { LookupStatus } from '@/types/lookup.types';

/** A refresh that the user asked for. The backend may answer with the same data, so success is said out loud. */
export function useManualRefresh(...lookups: LookupStatus[]): { isRefreshing: boolean; refresh: () => void } {
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function refresh(): Promise<void> {
        setIsRefreshing(true);
        const [record] = await Promise.all(lookups.map((lookup) => lookup.refresh()));
        setIsRefreshing(false);
        if (record) feedback.note(`The latest data is from ${showMoment(record.fetchedAt, Date.now())}`);
    }

    return { isRefreshing, refresh: useLatestCallback(() => void refresh()) };
}
