import type { ReactNode } from 'react';
import { View } from 'react-native';

interface MeterProps {
    /** From 0 to 1. The figure itself always stands in text beside the bar. */
    share: number;
    faint?: boolean;
}

export default function Meter({ share, faint = false }: MeterProps): ReactNode {
    return (
        <View className="h-2 overflow-hidden rounded-full bg-outline/20">
            <View
                className={`h-2 rounded-full ${faint ? 'bg-outline' : 'bg-orange'}`}
                style={{ width: `${Math.min(share, 1) * 100}%` }}
            />
        </View>
    );
}
