import type { ReactNode } from 'react';

import Typography from '@/components/ui/Typography';
import { useToday } from '@/hooks/ui/useToday';
import { showMoment } from '@/lib/utils/dates';
import { showCountOf } from '@/lib/utils/figures';
import type { Movement } from '@/lib/utils/movement';

interface VideosSummaryProps {
    shownCount: number;
    total: number;
    movement?: Movement;
}

export default function VideosSummary({ shownCount, total, movement }: VideosSummaryProps): ReactNode {
    const today = useToday();
    const parts = [
        (shownCount < total || !movement) &&
            `${shownCount < total ? `${shownCount} of ` : ''}${showCountOf(total, 'video')}`,
        movement &&
            `${movement.newCount} of ${total} ${movement.newCount === 1 ? 'is' : 'are'} new since ${showMoment(movement.since, today)}`,
    ];
    return (
        <Typography variant="badge" tone="muted" aria-live="polite">
            {parts.filter(Boolean).join(' · ')}
        </Typography>
    );
}
