import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/config/limits';
import { startOfDay } from '@/lib/utils/dates';

// Polling also catches a change of clock or time zone, which a timer set for midnight would miss.
const POLL_MS = 15 * SECOND_MS;

function subscribe(onChange: () => void): () => void {
    const timer = setInterval(onChange, POLL_MS);
    const foreground = AppState.addEventListener('change', onChange);
    return () => {
        clearInterval(timer);
        foreground.remove();
    };
}

const readToday = (): number => startOfDay(Date.now());

/** The start of the local day, kept right while the screen stays open. */
export const useToday = (): number => useSyncExternalStore(subscribe, readToday);
