import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { touch } from '@/lib/services/device/haptics';

/** iOS has no live regions. Elsewhere the message's own `alert` role has it read out. */
export function announce(message: string): void {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

function toast(type: 'success' | 'info' | 'error', message: string): void {
    Toast.show({ type, text1: message, visibilityTime: type === 'success' ? 2500 : 5000 });
    announce(message);
}

export const feedback = {
    done(message: string): void {
        toast('success', message);
        touch();
    },
    /** For a success that the screen itself shows. */
    touch,
    note: (message: string): void => toast('info', message),
    failed: (message: string): void => toast('error', message),
};
