import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The config is read by plain Node, which needs this hook to load the palette's TypeScript.
import 'tsx/cjs';
import { APP_NAME } from './config/app';
import { PALETTE } from './config/palette';

const { maroon } = PALETTE.light;
const APP_ID = 'app.creatortoolkit';

const config: ExpoConfig = {
    name: APP_NAME,
    slug: 'creator-toolkit',
    scheme: 'creator-toolkit',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        // AsyncStorage leaves its files, and so the user's estimates, out of backups unless it is told not to.
        infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: maroon },
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png', themeColor: maroon },
    plugins: [
        ['expo-localization', { supportsRTL: false }],
        ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ['text/plain'] } }],
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: maroon }],
        [
            'expo-media-library',
            {
                // Never shown, but Apple's upload check wants it once the media library is linked.
                photosPermission: 'Creator Toolkit only adds thumbnails to your photos, and never reads them.',
                savePhotosPermission: 'Creator Toolkit adds the thumbnails that you save to your photos.',
                granularPermissions: [],
            },
        ],
    ],
    experiments: { reactCompiler: true },
};

export default config;
