import { send } from '@/lib/services/backend/http';
import { copyInstead, openShareSheet, saveToDownloads } from '@/lib/services/device/browserExits.web';
import type { PictureExport, PictureFile } from '@/types/pictures.types';

async function download({ url, fileName }: PictureFile): Promise<File> {
    const { status, data } = await send({ url, responseType: 'blob' });
    if (status !== 200 || !(data instanceof Blob)) throw new Error(`The picture answered ${status}`);
    return new File([data], fileName, { type: data.type });
}

export const pictureExport: PictureExport = {
    async share(picture) {
        // Most desktop browsers have no share sheet. A link is the nearest thing, and saving takes an ad.
        return navigator.canShare?.({ files: [new File([], picture.fileName, { type: 'image/jpeg' })] })
            ? openShareSheet({ files: [await download(picture)] })
            : copyInstead(picture.url, 'Link to the picture copied');
    },
    requestPermission: async () => true,
    save: async (picture) => saveToDownloads(await download(picture)),
};
