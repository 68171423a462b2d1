import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';

import { afterPaint } from '@/lib/services/device/afterPaint';

/** A ref for a page's scroller, which returns to its top on a second tap of its tab, and whenever `topKey` changes. */
export function useReturnToTop<Scroller extends Parameters<typeof useScrollToTop>[0]['current']>(
    topKey: unknown,
    jump: (scroller: NonNullable<Scroller>) => void,
): RefObject<Scroller | null> {
    const ref = useRef<Scroller>(null);
    useScrollToTop(ref);
    // A screen that is still out of view may not scroll, so the jump is made again once it has been drawn.
    useEffect(() => {
        const toTop = (): void => void (ref.current && jump(ref.current));
        toTop();
        return afterPaint(toTop);
    }, [topKey, jump]);
    return ref;
}
