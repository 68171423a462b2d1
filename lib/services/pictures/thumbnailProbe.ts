import { Image } from 'react-native';

import { imageAddress } from '@/lib/services/backend/backendAddress';
import { send } from '@/lib/services/backend/http';
import { LookupFailure } from '@/lib/services/backend/lookupFailure';
import { isPlaceholder } from '@/lib/utils/thumbnails';
import type { LoadedThumbnail, Thumbnail } from '@/types/video.types';

const measure = (url: string): Promise<{ width: number; height: number } | undefined> =>
    new Promise((resolve) =>
        Image.getSize(
            url,
            (width, height) => resolve({ width, height }),
            () => resolve(undefined),
        ),
    );

async function probe({ key, url: listedUrl }: Thumbnail): Promise<LoadedThumbnail[]> {
    const url = imageAddress(listedUrl);
    // A missing size is a 404 that carries a valid picture, so only its status gives it away.
    const { status } = await send({ url, method: 'HEAD' });
    if (status >= 500) throw new LookupFailure('server');
    const size = status === 200 ? await measure(url) : undefined;
    return size && !isPlaceholder(key, size) ? [{ key, url, ...size }] : [];
}

/** The sizes that really load, largest first. If none does and a request failed, that failure is the answer. */
export async function probeThumbnails(thumbnails: readonly Thumbnail[]): Promise<LoadedThumbnail[]> {
    const results = await Promise.allSettled(thumbnails.map(probe));
    const loaded = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    const failed = results.find((result) => result.status === 'rejected');
    if (!loaded.length && failed) throw failed.reason;
    return loaded.sort((a, b) => b.width * b.height - a.width * a.height);
}
