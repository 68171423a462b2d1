import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Deferred } from '@/lib/services/device/deferred';

/** Loads a deferred part on first use. React.lazy would do, but Suspense holds its fallback for 300 ms. */
export function useDeferred<Part>(deferred: Deferred<Part>): { part?: Part; hasFailed: boolean; retry: () => void } {
    const { part } = useStore(deferred.state);
    const [attempt, setAttempt] = useState({ hasFailed: false });

    useEffect(() => {
        if (!attempt.hasFailed) deferred.load().catch(() => setAttempt({ hasFailed: true }));
    }, [deferred, attempt]);

    return { part, hasFailed: !part && attempt.hasFailed, retry: () => setAttempt({ hasFailed: false }) };
}
