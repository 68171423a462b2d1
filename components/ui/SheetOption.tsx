import type { ReactNode } from 'react';

import Glyph from '@/components/ui/Glyph';
import Tappable, { type TappableProps } from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';

interface SheetOptionProps extends TappableProps {
    label: string;
    isChosen: boolean;
    emblem?: string;
    code?: string;
}

export default function SheetOption({ label, isChosen, emblem, code, ...tappable }: SheetOptionProps): ReactNode {
    return (
        <Tappable
            {...tappable}
            className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 active:opacity-60 ${isChosen ? 'bg-card' : ''}`}
        >
            {emblem && <Typography variant="title">{emblem}</Typography>}
            <Typography variant="heading" className="min-w-0 flex-1">
                {label}
            </Typography>
            {isChosen && <Glyph name="checkmark-outline" tone="link" />}
            {code && (
                <Typography variant="badge" tone="muted">
                    {code}
                </Typography>
            )}
        </Tappable>
    );
}
