import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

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
        if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    },
    note: (message: string): void => toast('info', message),
    failed: (message: string): void => toast('error', message),
};
