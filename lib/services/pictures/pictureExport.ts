import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { PictureExport, PictureFile } from '@/types/pictures.types';

async function download({ url, fileName }: PictureFile): Promise<string> {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true });
    return file.uri;
}

export const pictureExport: PictureExport = {
    async share(picture) {
        await shareAsync(await download(picture));
        return undefined;
    },
    async requestPermission() {
        // Write-only, with no media types: the app can add a picture and see none.
        const { granted } = await requestPermissionsAsync(true, []);
        return granted;
    },
    async save(picture) {
        await Asset.create(await download(picture));
        return 'Saved to Photos';
    },
};
