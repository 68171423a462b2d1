import { DEFAULT_PORT } from '@/config/limits';
import { appHome } from '@/lib/services/device/appHome';

/** A built app is told its backend or is served by it. In development it runs on the machine that runs Expo. */
export function backendUrl(): string {
    const configured = process.env.EXPO_PUBLIC_BACKEND_URL?.trim();
    if (configured) return configured.replace(/\/+$/, '');
    const { origin, host } = appHome();
    if (origin && !__DEV__) return origin;
    return `http://${host}:${process.env.EXPO_PUBLIC_DEV_BACKEND_PORT ?? DEFAULT_PORT}`;
}

/** Sample pictures are served by the backend, which does not know the address that the app reaches it by. */
export const imageAddress = (url: string): string => (url.startsWith('/') ? backendUrl() + url : url);
