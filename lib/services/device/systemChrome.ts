import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { Settings } from '@/types/settings.types';

const LONGEST_SPLASH_MS = 500;

export const systemChrome = {
    /** The splash hides the switch to a chosen theme, but slow storage must not hold the app back. */
    holdSplash(): void {
        preventAutoHideAsync().catch(() => undefined);
        setTimeout(hide, LONGEST_SPLASH_MS);
    },

    /** Brings the keyboard, system sheets and the window behind the app into the theme. */
    applyTheme(theme: Settings['theme'], pageColour: string): void {
        if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
        setBackgroundColorAsync(pageColour).catch(() => undefined);
        hide();
    },
};
