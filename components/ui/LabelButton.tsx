import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import Typography, { type Tone } from '@/components/ui/Typography';
import { usePalette } from '@/context/look';

const KINDS = {
    main: { box: 'border-orange bg-orange px-4', tone: 'on-orange' },
    plain: { box: 'border-line bg-page px-3', tone: 'ink' },
    hero: { box: 'border-on-hero/30 bg-on-hero/15 px-4', tone: 'on-hero' },
    danger: { box: 'border-danger px-4', tone: 'danger' },
    link: { box: 'border-transparent px-2', tone: 'link' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface LabelButtonProps {
    label: string;
    onPress: () => void;
    kind?: keyof typeof KINDS;
    icon?: GlyphName;
    /** Shows a spinner in place of the icon. The button stays pressable. */
    busy?: boolean;
    disabled?: boolean;
    hint?: string;
    className?: string;
}

export default function LabelButton(props: LabelButtonProps): ReactNode {
    const { label, onPress, kind = 'plain', icon, busy = false, disabled = false, hint, className = '' } = props;
    const { box, tone } = KINDS[kind];
    const palette = usePalette();
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={busy}
            accessibilityHint={hint}
            disabled={disabled}
            onPress={() => void onPress()}
            className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-xl border py-1.5 active:opacity-70 ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
        >
            {busy ? (
                <ActivityIndicator aria-hidden size={18} color={palette[tone]} />
            ) : (
                icon && <Glyph name={icon} tone={tone} size={18} />
            )}
            <Typography variant="label" tone={tone} className="shrink text-center">
                {label}
            </Typography>
        </Pressable>
    );
}
