import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/look';

interface HeroProps {
    /** Runs to orange in the top right corner, which must then hold no text. */
    gradient?: boolean;
    children: ReactNode;
}

export default function Hero({ gradient = false, children }: HeroProps): ReactNode {
    const { maroon, brick, orange } = usePalette();
    return (
        <View className="gap-3 overflow-hidden rounded-3xl bg-maroon p-4">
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
