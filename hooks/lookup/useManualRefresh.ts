import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { savedCopyReason } from '@/data/lookupMessages';
import { feedback } from '@/lib/services/device/feedback';
import { showMoment } from '@/lib/utils/dates';
import type { LookupStatus } from '@/types/lookup.types';

/**
 * A refresh that the user asked for. Its outcome is said out loud, since the same data may stay on screen either way,
 * and a saved copy's notice may be scrolled out of view.
 */
export function useManualRefresh(...lookups: LookupStatus[]): { isRefreshing: boolean; refresh: () => void } {
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function refresh(): Promise<void> {
        setIsRefreshing(true);
        const outcomes = await Promise.all(
            lookups.map(async (lookup) => ({ ...(await lookup.refresh()), subject: lookup.subject })),
        );
        setIsRefreshing(false);
        const outcome = outcomes.find(({ failure }) => failure) ?? outcomes[0];
        if (!outcome?.record) return;
        if (outcome.failure) feedback.failed(`Not refreshed. ${savedCopyReason(outcome.failure, outcome.subject)}`);
        else feedback.note(`The latest data is from ${showMoment(outcome.record.fetchedAt, Date.now())}`);
    }

    return { isRefreshing, refresh: useLatestCallback(() => void refresh()) };
}
