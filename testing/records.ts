import type { Chart, TrendItem } from '@/types/trends.types';
import type { VideoFacts, VideoLookup } from '@/types/video.types';

/** A record before the stand-in backend has stamped it. */
export type Undated<T> = Omit<T, 'fetchedAt'>;

/** A chart's row: a video ID, or an ID and the fields that matter. */
export type Row = string | [videoId: string, fields: Partial<TrendItem>];

/** Wednesday 6 January 2027, noon on the phone's clock. */
export const NOW = new Date(2027, 0, 6, 12).getTime();

export const ago = (ms: number): string => new Date(Date.now() - ms).toISOString();

export const linkTo = ({ videoId }: { videoId: string }): string => `https://youtu.be/${videoId}`;

const SIZES = { default: [120, 90], medium: [320, 180], high: [480, 360], maxres: [1280, 720] };

export const pictureUrl = (videoId: string, key: keyof typeof SIZES): string =>
    `https://pictures.invalid/${videoId}/${SIZES[key].join('x')}.jpg`;

const facts = (videoId: string): VideoFacts => ({
    videoId,
    title: `Title of ${videoId}`,
    channelTitle: 'Crumb Kitchen',
    channelId: 'UCcrumb00000000000000000',
    tags: [],
    viewCount: 1200,
    publishedAt: '2026-03-14T15:00:00Z',
});

export const videoOf = (videoId: string, fields: Partial<VideoLookup> = {}): Undated<VideoLookup> => ({
    ...facts(videoId),
    description: `About ${videoId}`,
    thumbnails: Object.entries(SIZES).map(([key, [width, height]]) => ({
        key,
        url: pictureUrl(videoId, key as keyof typeof SIZES),
        width,
        height,
    })),
    ...fields,
});

/** A chart's rows, ranked in the order given. */
export const itemsOf = (rows: Row[]): TrendItem[] =>
    rows.map((row, index) => {
        const [videoId, fields] = typeof row === 'string' ? [row] : row;
        return { ...facts(videoId), rank: index + 1, categoryId: '20', durationSeconds: 600, live: false, ...fields };
    });

export const chartOf = (rows: Row[], fields: Partial<Chart> = {}): Chart => ({
    region: 'US',
    category: null,
    items: itemsOf(rows),
    fetchedAt: ago(0),
    ...fields,
});

export const numbered = (stem: string, count: number): string[] =>
    Array.from({ length: count }, (_, index) => `${stem}${index + 1}`);

export const BREAD = videoOf('bread000001', {
    title: 'Sourdough for beginners',
    description: 'Flour, water and salt.\nNothing else.',
    tags: ['Sourdough', 'bread recipe', 'パン'],
    viewCount: 1234567,
});

export const CAKE = videoOf('cake0000001', {
    title: 'A lemon cake',
    channelTitle: 'Sweet Tooth',
    channelId: 'UCsweet',
    tags: ['cake', 'sourdough'],
    viewCount: 5000,
});

export const CRUMB_CHANNEL = {
    channelId: 'UCcrumb00000000000000000',
    handle: '@crumb',
    title: 'Crumb Kitchen',
    description: 'Bread every Friday.',
    subscriberCount: 48200,
    hiddenSubscribers: false,
    viewCount: 9100000,
    videoCount: 212,
    publishedAt: '2019-05-02T15:00:00Z',
};

const WORLD_SONG: Row = [
    'worldsong01',
    { title: 'World song', channelId: 'UCb', tags: ['gaming', 'music'], categoryId: '10', durationSeconds: 180 },
];

export const US_ROWS: Row[] = [
    ['usgame00001', { title: 'Speedrun', channelId: 'UCa', tags: ['Gaming', 'speedrun'], durationSeconds: 3725 }],
    WORLD_SONG,
    ['uslive00001', { title: 'Launch stream', channelId: 'UCa', tags: ['speedrun'], durationSeconds: 0, live: true }],
];

export const JP_ROWS: Row[] = [WORLD_SONG, ['jpramen0001', { title: 'ラーメン', channelId: 'UCc', tags: ['ramen'] }]];

export const ESTIMATE = { views: 250000, rpm: '1.5', revenue: '375.00' };
