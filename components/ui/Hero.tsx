import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/look';

interface HeroProps {
    /** Runs to orange in the top right corner, which must then hold no text. */
    gradient?: boolean;
    isCompact?: boolean;
    children: ReactNode;
}

export default function Hero({ gradient = false, isCompact = false, children }: HeroProps): ReactNode {
    const { maroon, brick, orange } = usePalette();
    return (
        <View className={`overflow-hidden rounded-3xl bg-maroon ${isCompact ? 'gap-2 p-3' : 'gap-3 p-4'}`}>
            {gradient && (
                <LinearGradient
                    colors={[maroon, brick, orange]}
                    locations={[0.25, 0.76, 1]}
                    start={{ x: 0, y: 1 }}
                    end={{ x: 1, y: 0 }}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {children}
        </View>
    );
}
