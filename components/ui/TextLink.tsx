import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import Typography from '@/components/ui/Typography';

interface TextLinkProps {
    label: string;
    onPress: () => void;
    icon?: GlyphName;
}

/** Small link text with a full-size target. */
export default function TextLink({ label, onPress, icon }: TextLinkProps): ReactNode {
    return (
        <Pressable
            role="link"
            onPress={() => onPress()}
            className="min-h-11 min-w-11 shrink flex-row items-center gap-1 active:opacity-60"
        >
            <Typography variant="badge" tone="link" className="shrink">
                {label}
            </Typography>
            {icon && <Glyph name={icon} tone="link" size={14} />}
        </Pressable>
    );
}
