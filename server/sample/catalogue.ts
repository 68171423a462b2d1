import { DAY_MS } from '@/config/limits';
import { normaliseHashtags } from '@/lib/utils/hashtags';
import { chance, idFor } from '@/server/sample/chance';
import { JAPAN_CHANNELS } from '@/server/sample/channels/japan';
import { KITCHEN_CHANNELS } from '@/server/sample/channels/kitchen';
import { LIFE_CHANNELS } from '@/server/sample/channels/life';
import { PLAY_CHANNELS } from '@/server/sample/channels/play';
import type { ChannelSeed, VideoSeed } from '@/server/sample/channels/seed.types';
import type { Health } from '@/types/api.types';

export interface SampleChannel extends ChannelSeed {
    id: string;
    publishedAt: string;
}

export interface SampleVideo {
    id: string;
    channel: SampleChannel;
    title: string;
    description: string;
    tags: string[];
    length: string;
    views: number | null;
    publishedAt: string;
}

const NEWEST_UPLOAD = Date.parse('2026-09-20T18:00:00Z');
const daysEarlier = (days: number): string => new Date(NEWEST_UPLOAD - days * DAY_MS).toISOString();

function toVideo(channel: SampleChannel, [title, length, views, ownTags, more]: VideoSeed): SampleVideo {
    const tags = ownTags ? [...new Set(`${ownTags}, ${channel.boilerplate}`.split(', '))] : [];
    const hashtags = normaliseHashtags(tags.slice(0, 3)).join(' ');
    return {
        id: more?.id ?? `sample${idFor(title, 5)}`,
        channel,
        title,
        description: more?.description ?? `${channel.about}\n\n${hashtags}`.trim(),
        tags,
        length,
        views,
        publishedAt: daysEarlier(chance(title) * 12),
    };
}

export const SAMPLE_CHANNELS: readonly SampleChannel[] = [
    KITCHEN_CHANNELS,
    PLAY_CHANNELS,
    LIFE_CHANNELS,
    JAPAN_CHANNELS,
]
    .flat()
    .map((seed) => ({
        ...seed,
        id: `UCsample${idFor(seed.title, 16)}`,
        publishedAt: daysEarlier(700 + chance(seed.title) * 3000),
    }));

export const SAMPLE_VIDEOS: readonly SampleVideo[] = SAMPLE_CHANNELS.flatMap((channel) =>
    channel.videos.map((seed) => toVideo(channel, seed)),
);

/** What the app offers to tap. */
export const SAMPLE_INDEX: NonNullable<Health['samples']> = {
    // The videos with IDs of their own are the ones that each show something different.
    videos: SAMPLE_CHANNELS.flatMap(({ videos }) =>
        videos.flatMap(([title, , , , more]) => (more?.id ? { videoId: more.id, title } : [])),
    ),
    handles: KITCHEN_CHANNELS.flatMap(({ handle }) => handle ?? []),
    terms: ['baking', 'gaming', 'ゲーム実況'],
    regions: [...new Set(SAMPLE_CHANNELS.flatMap(({ regions }) => regions.split(' ')))],
};
