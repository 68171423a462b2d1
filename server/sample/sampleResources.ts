import type { youtube_v3 } from '@googleapis/youtube';

import type { SampleChannel, SampleVideo } from '@/server/sample/catalogue';
import { AVATAR_SIZES, listImages, THUMBNAIL_SIZES } from '@/server/sample/images';

const LISTED_SHARE_OF_UPLOADS = 1 / 47;

function isoDuration(length: string): string {
    const [seconds, minutes, hours = 0] = length.split(':').map(Number).reverse();
    return length === 'live' ? 'P0D' : `PT${hours}H${minutes}M${seconds}S`;
}

/** A sample video as the Data API would send it. Without an origin its image URLs are root-relative. */
export const videoResource = (video: SampleVideo, origin = ''): youtube_v3.Schema$Video => ({
    id: video.id,
    snippet: {
        title: video.title,
        description: video.description,
        publishedAt: video.publishedAt,
        channelId: video.channel.id,
        channelTitle: video.channel.title,
        categoryId: video.channel.categoryId,
        tags: video.tags.length ? video.tags : undefined,
        liveBroadcastContent: video.length === 'live' ? 'live' : 'none',
        thumbnails: listImages(origin, video.id, THUMBNAIL_SIZES),
    },
    statistics: { viewCount: video.views?.toString() },
    contentDetails: { duration: isoDuration(video.length) },
});

export function channelResource(channel: SampleChannel, origin = ''): youtube_v3.Schema$Channel {
    const listedViews = channel.videos.reduce((sum, [, , views]) => sum + (views ?? 0), 0);
    const inAll = (listed: number): string => Math.round(listed / LISTED_SHARE_OF_UPLOADS).toString();
    return {
        id: channel.id,
        snippet: {
            title: channel.title,
            description: channel.about,
            customUrl: channel.handle,
            publishedAt: channel.publishedAt,
            thumbnails: listImages(origin, channel.id, AVATAR_SIZES),
        },
        statistics: {
            hiddenSubscriberCount: channel.subscribers === null,
            subscriberCount: channel.subscribers?.toString(),
            viewCount: inAll(listedViews),
            videoCount: inAll(channel.videos.length),
        },
    };
}

export const searchResource = ({ id }: SampleVideo): youtube_v3.Schema$SearchResult => ({ id: { videoId: id } });
