import type { ReactNode } from 'react';

import Tappable, { type TappableProps } from '@/components/ui/Tappable';
import Typography, { type Tone } from '@/components/ui/Typography';

const LOOKS = {
    plain: { pill: 'border-line bg-page', tone: 'ink' },
    chosen: { pill: 'border-brick bg-brick', tone: 'on-hero' },
    struck: { pill: 'border-dashed border-outline line-through', tone: 'muted' },
} satisfies Record<string, { pill: string; tone: Tone }>;

interface ChipProps extends Omit<TappableProps, 'children'> {
    label: string;
    look?: keyof typeof LOOKS;
}

/** A pill inside a full-size target, so rows of chips need no vertical gap. */
export default function Chip({ label, look = 'plain', ...pressable }: ChipProps): ReactNode {
    const { pill, tone } = LOOKS[look];
    return (
        <Tappable {...pressable} className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-60">
            <Typography
                variant="label"
                tone={tone}
                className={`overflow-hidden rounded-[17px] border px-3 py-1.5 text-center ${pill}`}
            >
                {label}
            </Typography>
        </Tappable>
    );
}
