import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { scratchFile } from '@/lib/services/device/scratchFiles';
import type { HandOver } from '@/types/handOver.types';

export const handOver: HandOver = {
    async text(message) {
        await Share.share({ message });
        return undefined;
    },
    async csv(fileName, content) {
        const file = scratchFile(fileName);
        await file.write(content);
        await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
        return undefined;
    },
};
