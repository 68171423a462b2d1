import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// The cache folder also holds other libraries' files.
const OUR_FILES = /^(thumbnail|estimates)-/;

/** A file that exists only to be handed to Photos or to another app. */
export const scratchFile = (name: string): File => new File(Paths.cache, name);

export async function discardScratchFiles(olderThanMs = -Infinity): Promise<void> {
    for (const entry of Paths.cache.list()) {
        const isOurs = entry instanceof File && OUR_FILES.test(entry.name);
        if (isOurs && Date.now() - (entry.lastModified ?? 0) > olderThanMs) entry.delete();
    }
    // Measuring a thumbnail leaves a copy there. Pictures on screen are only ever held in memory.
    await Image.clearDiskCache();
}
