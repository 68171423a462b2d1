import { AppState } from 'react-native';

import { HOUR_MS } from '@/config/limits';
import { discardScratchFiles } from '@/lib/services/device/scratchFiles';
import type { DeviceStores } from '@/lib/stores/deviceStores';

/** Drops what has outlived its time: now, on each return to the app, and hourly. Returns the way to stop. */
export function keepHouse({ cache, myTags }: DeviceStores): () => void {
    const sweep = (): void =>
        void Promise.allSettled([cache.dropExpired(), myTags.open(), discardScratchFiles(HOUR_MS)]);
    sweep();
    const timer = setInterval(sweep, HOUR_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && sweep());
    return () => {
        clearInterval(timer);
        foreground.remove();
    };
}
