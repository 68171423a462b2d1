import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LatePart } from '@/lib/services/device/latePart.web';

/** Loads a late part on first use. React.lazy would do, but Suspense holds its fallback for 300 ms. */
export function useLatePart<Part>(late: LatePart<Part>): { part?: Part; hasFailed: boolean; retry: () => void } {
    const { part } = useStore(late.state);
    const [attempt, setAttempt] = useState({ hasFailed: false });
    useEffect(() => {
        if (!attempt.hasFailed) late.load().catch(() => setAttempt({ hasFailed: true }));
    }, [late, attempt]);
    return { part, hasFailed: !part && attempt.hasFailed, retry: () => setAttempt({ hasFailed: false }) };
}
