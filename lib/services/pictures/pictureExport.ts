import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { scratchFile } from '@/lib/services/device/scratchFiles';
import type { PictureExport, PictureFile } from '@/types/pictures.types';

/** From Android 11 an app adds its own pictures without any permission. */
const FIRST_ANDROID_WITHOUT_PERMISSION = 30;

const download = ({ url, fileName }: PictureFile): Promise<File> =>
    File.downloadFileAsync(url, scratchFile(fileName), { idempotent: true });

export const pictureExport: PictureExport = {
    // The other app may read the file after the sheet has closed, so a later sweep deletes it.
    async share(picture) {
        await shareAsync((await download(picture)).uri);
        return undefined;
    },
    async requestPermission() {
        if (Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_WITHOUT_PERMISSION) return true;
        // Write-only, with no media types: the app can add a picture and see none.
        const { granted } = await requestPermissionsAsync(true, []);
        return granted;
    },
    async save(picture) {
        const file = await download(picture);
        await Asset.create(file.uri).finally(() => file.exists && file.delete());
        return 'Saved to Photos';
    },
};
