import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The config is read by plain Node, which needs this hook to load the palette's TypeScript.
import 'tsx/cjs';
import { PALETTE } from './config/palette';

const { maroon } = PALETTE.light;
const APP_ID = 'app.creatortoolkit';

const config: ExpoConfig = {
    name: 'Creator Toolkit',
    slug: 'creator-toolkit',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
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
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: maroon }],
        [
            'expo-media-library',
            {
                photosPermission: false,
                savePhotosPermission: 'Creator Toolkit adds the thumbnails that you save to your photos.',
                granularPermissions: [],
            },
        ],
    ],
    experiments: { reactCompiler: true },
};

export default config;
