import { useState, type ReactNode } from 'react';

import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import Tappable from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';

export interface PickerLook {
    onHero?: boolean;
    variant?: 'title' | 'heading' | 'label';
    icon?: GlyphName;
    disabled?: boolean;
}

interface PickerButtonProps extends PickerLook {
    /** What is read out, which starts with what is being chosen. */
    name: string;
    shown: string;
    renderSheet: (onClose: () => void) => ReactNode;
}

/** The current choice, which opens a sheet to choose another. */
export default function PickerButton(props: PickerButtonProps): ReactNode {
    const { name, shown, renderSheet, icon, onHero = false, variant = 'label', disabled = false } = props;
    const [isOpen, setIsOpen] = useState(false);
    const tone = onHero ? 'on-hero' : 'ink';
    const box = onHero ? 'border-on-hero/20 bg-on-hero/15' : 'border-outline bg-page';
    return (
        <>
            <Tappable
                aria-label={name}
                disabled={disabled}
                onPress={() => setIsOpen(true)}
                className={`min-h-11 shrink grow flex-row items-center gap-1.5 rounded-xl border px-3 active:opacity-70 ${box} ${disabled ? 'opacity-40' : ''}`}
            >
                {icon && <Glyph name={icon} tone={tone} size={18} />}
                <Typography variant={variant} tone={tone} numberOfLines={1} className="shrink grow">
                    {shown}
                </Typography>
                <Glyph name="chevron-down-outline" tone={tone} size={18} />
            </Tappable>
            {isOpen && renderSheet(() => setIsOpen(false))}
        </>
    );
}
