import { copyInstead, openShareSheet, saveToDownloads } from '@/lib/services/device/browserExits.web';
import type { HandOver } from '@/types/handOver.types';

export const handOver: HandOver = {
    text: (text) => ('share' in navigator ? openShareSheet({ text }) : copyInstead(text, 'Copied, ready to paste')),
    csv: async (fileName, content) => saveToDownloads(new File([content], fileName, { type: 'text/csv' })),
};
