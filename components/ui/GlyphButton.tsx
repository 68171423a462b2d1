import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import Tappable from '@/components/ui/Tappable';
import type { ColourRole } from '@/config/palette';
import { usePalette } from '@/context/look';

interface GlyphButtonProps {
    label: string;
    icon: GlyphName;
    onPress: () => void;
    tone?: ColourRole;
    busy?: boolean;
    hint?: string;
    className?: string;
}

export default function GlyphButton({
    label,
    icon,
    onPress,
    tone = 'muted',
    busy = false,
    hint,
    className = '',
}: GlyphButtonProps): ReactNode {
    const palette = usePalette();
    return (
        <Tappable
            aria-label={label}
            aria-busy={busy}
            accessibilityHint={hint}
            onPress={onPress}
            className={`min-h-11 w-11 items-center justify-center rounded-xl active:opacity-60 ${className}`}
        >
            {busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : <Glyph name={icon} tone={tone} />}
        </Tappable>
    );
}
