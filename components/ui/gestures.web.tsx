import type { ReactNode } from 'react';

import Dialog from '@/components/ui/Dialog';
import type { SheetProps } from '@/components/ui/Sheet';
import type { SwipeAwayProps } from '@/components/ui/SwipeAway';
import { LATE_PART_FAILED } from '@/data/notices';
import { useLatePart } from '@/hooks/ui/useLatePart.web';
import { latePart } from '@/lib/services/device/latePart.web';

export const lateGestures = latePart(() => import('@/components/ui/gestureParts.web'));

export function Sheet<Row extends { key: string }>(props: SheetProps<Row>): ReactNode {
    const { part, hasFailed } = useLatePart(lateGestures);
    if (part) return <part.Sheet {...props} />;
    const { title, advice } = LATE_PART_FAILED;
    return hasFailed && <Dialog title={title} paragraphs={[advice]} dismissLabel="Close" onDismiss={props.onClose} />;
}

/** The row works without its swipe until the libraries have loaded. */
export function SwipeAway(props: SwipeAwayProps): ReactNode {
    const { part } = useLatePart(lateGestures);
    return part ? <part.RootedSwipeAway {...props} /> : props.children;
}
