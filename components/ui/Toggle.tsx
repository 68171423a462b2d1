import type { ReactNode } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/ui/Tappable';
import Typography from '@/components/ui/Typography';

interface ToggleProps {
    label: string;
    detail: string;
    value: boolean;
    onChange: (value: boolean) => void;
}

/** A whole row that acts as a switch, since the stock switch is too small a target. */
export default function Toggle({ label, detail, value, onChange }: ToggleProps): ReactNode {
    return (
        <Tappable
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={detail}
            onPress={() => onChange(!value)}
            className="min-h-11 flex-row items-center gap-3 active:opacity-70"
        >
            <View className="flex-1">
                <Typography variant="heading">{label}</Typography>
                <Typography tone="muted">{detail}</Typography>
            </View>
            <View
                className={`h-8 w-14 justify-center rounded-full px-1 ${value ? 'items-end bg-orange' : 'items-start bg-outline'}`}
            >
                <View className="h-6 w-6 rounded-full bg-on-hero" />
            </View>
        </Tappable>
    );
}
