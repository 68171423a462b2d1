import { REQUEST_TIMEOUT_MS } from '@/config/limits';
import { imageAddress } from '@/lib/services/backend/backendAddress';
import { send } from '@/lib/services/backend/http';
import { LookupFailure } from '@/lib/services/backend/lookupFailure';
import { measurePicture } from '@/lib/services/pictures/measurePicture';
import { isPlaceholder } from '@/lib/utils/thumbnails';
import type { LoadedThumbnail, Thumbnail } from '@/types/video.types';

export interface ProbedSizes {
    /** Largest first. */
    loaded: LoadedThumbnail[];
    /** Sizes that may well exist, though their requests failed. */
    uncheckedCount: number;
}

const TRY_LATER_STATUSES = [408, 429];

async function probe({ key, url: listedUrl }: Thumbnail): Promise<LoadedThumbnail[]> {
    const url = imageAddress(listedUrl);
    // A missing size is a 404 that carries a valid picture, so only its status gives it away.
    const { status } = await send({ url, method: 'HEAD' });
    if (status >= 500 || TRY_LATER_STATUSES.includes(status)) throw new LookupFailure('server');
    const size = status === 200 ? await measurePicture(url) : undefined;
    return size && !isPlaceholder(key, size) ? [{ key, url, ...size }] : [];
}

/** The sizes that really load. If none does and a request failed, that failure is the answer. */
export async function probeThumbnails(thumbnails: readonly Thumbnail[]): Promise<ProbedSizes> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const deadline = new Promise<never>((_, reject) => {
        timer = setTimeout(() => reject(new LookupFailure('timeout')), REQUEST_TIMEOUT_MS);
    });
    const results = await Promise.allSettled(thumbnails.map((size) => Promise.race([probe(size), deadline])));
    clearTimeout(timer);

    const loaded = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    const failed = results.filter((result) => result.status === 'rejected');
    if (!loaded.length && failed[0]) throw failed[0].reason;
    return { loaded: loaded.sort((a, b) => b.width * b.height - a.width * a.height), uncheckedCount: failed.length };
}
