import { Linking } from 'react-native';

import { feedback } from '@/lib/services/device/feedback';

export function openExternal(url: string): void {
    Linking.openURL(url).catch(() => feedback.failed('Nothing on this device could open that link'));
}

export function openSystemSettings(): void {
    Linking.openSettings().catch(() => feedback.failed('Open the Settings app and choose Creator Toolkit'));
}
