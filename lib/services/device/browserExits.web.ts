import { clipboard } from '@/lib/services/device/clipboard';

const DOWNLOAD_START_MS = 10_000;

/** Closing the sheet without choosing is not a failure. */
export async function openShareSheet(data: ShareData): Promise<undefined> {
    await navigator.share(data).catch((error: Error) => {
        if (error.name !== 'AbortError') throw error;
    });
}

export async function copyInstead(text: string, message: string): Promise<string> {
    if (!(await clipboard.write(text))) throw new Error('The clipboard refused the text');
    return message;
}

export function saveToDownloads(file: File): string {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    return 'Saved to your downloads';
}
