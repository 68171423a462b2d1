import { drawArtwork } from '@/server/sample/artwork';
import { SAMPLE_CHANNELS, SAMPLE_VIDEOS } from '@/server/sample/catalogue';

type Sizes = Record<string, { width: number; height: number }>;

export const SAMPLE_IMAGE_ROOT = '/sample';

export const THUMBNAIL_SIZES = {
    default: { width: 120, height: 90 },
    medium: { width: 320, height: 180 },
    high: { width: 480, height: 360 },
    standard: { width: 640, height: 480 },
    maxres: { width: 1280, height: 720 },
} satisfies Sizes;

export const AVATAR_SIZES = { default: { width: 88, height: 88 }, medium: { width: 240, height: 240 } } satisfies Sizes;

export const imagePath = (id: string, key: string): string => `${SAMPLE_IMAGE_ROOT}/${id}/${key}.png`;

export const listImages = (origin: string, id: string, sizes: Sizes): Record<string, Sizes[string] & { url: string }> =>
    Object.fromEntries(
        Object.entries(sizes).map(([key, size]) => [key, { url: origin + imagePath(id, key), ...size }]),
    );

const drawers = (id: string, categoryId: string, sizes: Sizes): [path: string, draw: () => Buffer][] =>
    Object.entries(sizes).map(([key, size]) => [imagePath(id, key), () => drawArtwork({ id, categoryId, ...size })]);

const DRAWER_BY_PATH = new Map([
    ...SAMPLE_VIDEOS.flatMap(({ id, channel }) => drawers(id, channel.categoryId, THUMBNAIL_SIZES)),
    ...SAMPLE_CHANNELS.flatMap(({ id, categoryId }) => drawers(id, categoryId, AVATAR_SIZES)),
]);

const drawn = new Map<string, Buffer>();

/** The PNG at a path that a sample record lists. No other is ever drawn, which bounds the work and the memory. */
export function sampleImage(path: string): Buffer | undefined {
    const image = drawn.get(path) ?? DRAWER_BY_PATH.get(path)?.();
    if (image) drawn.set(path, image);
    return image;
}
