import type { LoadedThumbnail, Thumbnail } from '@/types/video.types';

/** The size to show on a card: the smallest without black bars, else whatever there is. */
export const cardThumbnailUrl = (thumbnails: readonly Thumbnail[]): string | undefined =>
    (thumbnails.find(({ key }) => key === 'medium') ?? thumbnails[0])?.url;

/** YouTube's stand-in for a missing size is 120×90, which is also the true size of `default`. */
export const isPlaceholder = (key: string, size: { width: number; height: number }): boolean =>
    key !== 'default' && size.width === 120 && size.height === 90;

export function thumbnailFileName(videoId: string, { url, width, height }: LoadedThumbnail): string {
    const extension = /\.(png|webp)(\?|$)/.exec(url)?.[1] ?? 'jpg';
    return `thumbnail-${videoId}-${width}x${height}.${extension}`;
}
