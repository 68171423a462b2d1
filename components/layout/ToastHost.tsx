import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import Glyph, { type GlyphName } from '@/components/ui/Glyph';
import Typography, { type Tone } from '@/components/ui/Typography';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';

function toastOf(stripe: string, icon: GlyphName, tone: Tone): ToastConfig[string] {
    return function renderToast({ text1, isVisible }: ToastConfigParams<unknown>) {
        return (
            <View role="alert" aria-live="polite" className="pointer-events-none min-h-12 w-full max-w-2xl px-4">
                {isVisible && (
                    <View className="flex-row items-center gap-2 overflow-hidden rounded-xl border border-outline bg-page pr-3">
                        <View className={`w-1.5 self-stretch ${stripe}`} />
                        <Glyph name={icon} tone={tone} />
                        <Typography variant="label" numberOfLines={4} className="flex-1 py-3.5">
                            {text1}
                        </Typography>
                    </View>
                )}
            </View>
        );
    };
}

const TOASTS: ToastConfig = {
    success: toastOf('bg-success', 'checkmark-circle-outline', 'success'),
    info: toastOf('bg-orange', 'information-circle-outline', 'link'),
    error: toastOf('bg-danger', 'alert-circle-outline', 'danger'),
};

export default function ToastHost(): ReactNode {
    const { top } = useSafeAreaInsets();
    const duration = useReducedMotion() ? 0 : 200;
    return (
        <Toast config={TOASTS} topOffset={top + 8} swipeable={false} animationConfig={{ type: 'timing', duration }} />
    );
}
