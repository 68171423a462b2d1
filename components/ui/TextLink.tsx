import type { ReactNode } from 'react';

import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import Tappable from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';

interface TextLinkProps {
    label: string;
    onPress: () => void;
    icon?: GlyphName;
    hint?: string;
}

/** Small link text with a full-size target. */
export default function TextLink({ label, onPress, icon, hint }: TextLinkProps): ReactNode {
    return (
        <Tappable
            role="link"
            accessibilityHint={hint}
            onPress={onPress}
            className="min-h-11 min-w-11 shrink flex-row items-center gap-1 py-3 active:opacity-60"
        >
            <Typography variant="badge" tone="link" className="shrink">
                {label}
            </Typography>
            {icon && <Glyph name={icon} tone="link" size={14} />}
        </Tappable>
    );
}
