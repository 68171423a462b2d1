import { clipboard } from '@/lib/services/device/clipboard';
import { send } from '@/lib/services/backend/http';
import type { PictureExport, PictureFile } from '@/types/pictures.types';

const DOWNLOAD_START_MS = 10_000;

async function download({ url, fileName }: PictureFile): Promise<File> {
    const { status, data } = await send({ url, responseType: 'blob' });
    if (status !== 200 || !(data instanceof Blob)) throw new Error(`The picture answered ${status}`);
    return new File([data], fileName, { type: data.type });
}

export const pictureExport: PictureExport = {
    async share(picture) {
        // Most desktop browsers have no share sheet. A link is the nearest thing, and saving takes an ad.
        if (!navigator.canShare?.({ files: [new File([], picture.fileName, { type: 'image/jpeg' })] })) {
            if (!(await clipboard.write(picture.url))) throw new Error('The clipboard refused the link');
            return 'Link to the picture copied';
        }
        await navigator.share({ files: [await download(picture)] }).catch((error: Error) => {
            if (error.name !== 'AbortError') throw error;
        });
        return undefined;
    },
    requestPermission: async () => true,
    async save(picture) {
        const href = URL.createObjectURL(await download(picture));
        Object.assign(document.createElement('a'), { href, download: picture.fileName }).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
        return 'Saved to your downloads';
    },
};
