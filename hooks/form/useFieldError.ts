import { useEffect, useState } from 'react';

import type { Parsed } from '@/types/input.types';

const PAUSE_MS = 700;

/** The message for a live field. Text that more typing could still mend is not scolded straight away. */
export function useFieldError(text: string, parsed: Parsed<unknown>): { error?: string; onBlur: () => void } {
    const [settledText, setSettledText] = useState<string>();
    const holdUntil = parsed.ok ? undefined : parsed.holdUntil;

    useEffect(() => {
        if (holdUntil !== 'pause') return undefined;
        const timer = setTimeout(() => setSettledText(text), PAUSE_MS);
        return () => clearTimeout(timer);
    }, [holdUntil, text]);

    if (settledText !== undefined && settledText !== text) setSettledText(undefined);
    const isDue = !holdUntil || (settledText === text && text.trim() !== '');
    return { error: !parsed.ok && isDue ? parsed.message : undefined, onBlur: () => setSettledText(text) };
}
