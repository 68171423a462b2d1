import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILLS = { orange: 'bg-orange', faint: 'bg-outline', danger: 'bg-danger' };

interface MeterProps {
    /** From 0 to 1. The figure itself always stands in text beside the bar. */
    share: number;
    fill?: keyof typeof FILLS;
}

export default function Meter({ share, fill = 'orange' }: MeterProps): ReactNode {
    return (
        <View className="h-2 overflow-hidden rounded-full bg-outline/20">
            <View
                testID="meter-fill"
                className={`h-2 rounded-full ${FILLS[fill]}`}
                style={{ width: `${Math.min(share, 1) * 100}%` }}
            />
        </View>
    );
}
