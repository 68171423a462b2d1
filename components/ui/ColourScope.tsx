import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTE, type Scheme } from '@/config/palette';
import { useScheme } from '@/context/look';

const channels = (hex: string): string => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const variablesOf = (scheme: Scheme): ReturnType<typeof vars> =>
    vars(Object.fromEntries(Object.entries(PALETTE[scheme]).map(([role, hex]) => [`--${role}`, channels(hex)])));

const VARIABLES = { light: variablesOf('light'), dark: variablesOf('dark') };

/** Gives the colour classes their values. A modal is outside the root view in a browser, so it needs its own. */
export default function ColourScope({ children }: { children: ReactNode }): ReactNode {
    return (
        <View className="flex-1" style={VARIABLES[useScheme()]}>
            {children}
        </View>
    );
}
