import { RANKING_SIZE } from '@/config/limits';
import { channelKey } from '@/lib/utils/channelInput';
import type { Caches } from '@/server/cache/caches';
import { Failure } from '@/server/failure';
import type { Allowances } from '@/server/quota/allowances';
import { rankHashtags } from '@/server/research/hashtagPool';
import { suggestKeywords } from '@/server/research/suggestions';
import type { RecordSource, SearchRecord } from '@/server/youtube/recordSource';
import { createVideoBatcher } from '@/server/youtube/videoBatcher';
import type { ChannelRef } from '@/types/channel.types';
import type { KeywordResult } from '@/types/keywords.types';
import type { Chart } from '@/types/trends.types';
import type { VideoLookup } from '@/types/video.types';

/** All that one search yields, for Keywords and Hashtags alike. */
export interface Topic extends KeywordResult {
    hashtags: string[];
}

/** Each lookup is charged to `address` if it reaches YouTube. Strings are JSON, and null is "not found". */
export interface Research {
    video(id: string, address: string): Promise<string | null>;
    channel(channel: ChannelRef, address: string): Promise<string | null>;
    chart(region: string, category: string | null, address: string): Promise<string | null>;
    topic(term: string, address: string): Promise<Topic>;
}

interface ResearchParts {
    source: RecordSource;
    caches: Caches;
    allowances: Allowances;
    timeoutMs: number;
}

// A search that finds nothing is still a record, so searches and topics are never "not found".
const parseRecord = <T>(json: string | null): T => JSON.parse(json as string);

export function createResearch({ source, caches, allowances, timeoutMs }: ResearchParts): Research {
    const deadline = (): AbortSignal => AbortSignal.timeout(timeoutMs);
    const loadVideo = createVideoBatcher((ids) => source.videos(ids, deadline()));
    const keepVideos = (videos: VideoLookup[]): void =>
        videos.forEach((video) => caches.video.put(video.videoId, video));

    async function loadChart(region: string, category: string | null): Promise<Chart | null> {
        const found = await source.chart(region, category, deadline());
        keepVideos(found?.videos ?? []);
        return found?.chart ?? null;
    }

    async function loadRanking(ids: string[], signal: AbortSignal): Promise<VideoLookup[]> {
        const results = await source.videos(ids, signal);
        const videos = results.flatMap((result) => (result instanceof Failure ? [] : (result ?? [])));
        const failure = results.find((result) => result instanceof Failure);
        if (failure && !videos.length) throw failure;
        keepVideos(videos);
        return videos;
    }

    async function loadTopic(term: string, address: string): Promise<Topic> {
        const signal = deadline();
        // The IDs are kept apart, so that failing to read their videos never costs a second search.
        const search = await caches.search.fresh(term, () =>
            allowances.search(address, () => source.search(term, signal)),
        );
        const { videoIds, ...stamp } = parseRecord<SearchRecord>(search);
        const videos = videoIds.length ? await allowances.unit(address, () => loadRanking(videoIds, signal)) : [];
        const ranking = videos.slice(0, RANKING_SIZE);
        return {
            term,
            suggestions: suggestKeywords(term, videos),
            rankingVideoIds: ranking.map(({ videoId }) => videoId),
            videos: ranking,
            videoCount: videos.length,
            hashtags: rankHashtags(term, videos),
            ...stamp,
        };
    }

    return {
        video: (id, address) => caches.video.freshOrOlder(id, () => allowances.unit(address, () => loadVideo(id))),
        channel: (channel, address) =>
            caches.channel.freshOrOlder(channelKey(channel), () =>
                allowances.unit(address, () => source.channel(channel, deadline())),
            ),
        chart: (region, category, address) =>
            caches.chart.freshOrOlder(`${region}:${category ?? 'overall'}`, () =>
                allowances.chart(address, () => loadChart(region, category)),
            ),
        topic: (term, address) =>
            caches.topic.freshOrOlder(term, () => loadTopic(term, address)).then(parseRecord<Topic>),
    };
}
