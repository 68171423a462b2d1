import { lateScreens } from '@/app/screens.web';
import { lateGestures } from '@/components/ui/gestures.web';
import { loadSchemas } from '@/lib/services/device/loadSchemas';

/** Fetches the rest of the app, and has the browser keep it. A part that fails is tried again when it is needed. */
export async function readyForOffline(): Promise<void> {
    await Promise.allSettled([loadSchemas(), lateScreens.load(), lateGestures.load()]);
    // Only a built app has a service worker, and only a secure page may use one.
    if (!__DEV__) await navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
