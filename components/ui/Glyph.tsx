import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColourRole } from '@/config/palette';
import { usePalette } from '@/context/look';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
    name: GlyphName;
    tone?: ColourRole;
    size?: number;
}

/** A decorative icon. Its box holds the space until the icon font has loaded. */
export default function Glyph({ name, tone = 'ink', size = 20 }: GlyphProps): ReactNode {
    const palette = usePalette();
    return (
        <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
            <Ionicons name={name} size={size} color={palette[tone]} />
        </View>
    );
}
