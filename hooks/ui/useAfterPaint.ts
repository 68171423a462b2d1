import { useEffect, useState } from 'react';

import { afterPaint } from '@/lib/services/device/afterPaint';

/**
 * A value that follows one frame behind. Use this and not `useDeferredValue` for whatever feeds a FlashList: the list
 * changes its layouts while it renders, so a render that React interrupts leaves it with rows that it does not have.
 */
export function useAfterPaint<T>(value: T, first: T = value): T {
    const [painted, setPainted] = useState(first);
    useEffect(() => afterPaint(() => setPainted(value)), [value]);
    return painted;
}
