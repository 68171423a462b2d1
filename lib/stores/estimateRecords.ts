import { disk } from '@/lib/stores/disk';
import { FORMATS } from '@/lib/stores/formats';
import type { Calculation } from '@/types/calculation.types';

const PREFIX = 'estimate:';

/** The estimates as they lie on the disk. Each method rejects when the storage fails. */
export const estimateRecords = {
    // A record per key makes every change one write, and the date in the key sorts them without reading any.
    keyOf: ({ createdAt, id }: Calculation): string => `${PREFIX}${createdAt}:${id}`,
    isKey: (key: string): boolean => key.startsWith(PREFIX),
    keysNewestFirst: async (): Promise<string[]> => (await disk.keys(PREFIX)).sort().reverse(),
    write: (calculation: Calculation): Promise<void> =>
        disk.write(estimateRecords.keyOf(calculation), FORMATS.estimate, calculation),

    /** Those that can be read. The others stay under their own keys, which nothing writes to or removes. */
    async readSound(keys: readonly string[]): Promise<Calculation[]> {
        const reads = await Promise.allSettled(keys.map((key) => disk.read(key, FORMATS.estimate)));
        if (reads.length && reads.every(({ status }) => status === 'rejected'))
            throw new Error('The storage is failing');
        return reads.flatMap((read) => (read.status === 'fulfilled' && read.value) || []);
    },
};
