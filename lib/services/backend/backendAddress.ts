import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEFAULT_PORT } from '@/config/limits';

/** A built app is told its backend or is served by it. In development it runs on the machine that runs Expo. */
export function backendUrl(): string {
    const configured = process.env.EXPO_PUBLIC_BACKEND_URL;
    if (configured) return configured.replace(/\/+$/, '');
    const isWeb = Platform.OS === 'web';
    if (isWeb && !__DEV__) return window.location.origin;
    const devHost = isWeb ? window.location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
    return `http://${devHost ?? 'localhost'}:${process.env.EXPO_PUBLIC_DEV_BACKEND_PORT ?? DEFAULT_PORT}`;
}

/** Sample pictures are served by the backend, which does not know the address that the app reaches it by. */
export const imageAddress = (url: string): string => (url.startsWith('/') ? backendUrl() + url : url);
