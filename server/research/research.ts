import { RANKING_SIZE } from '@/config/limits';
import { channelKey } from '@/lib/utils/channelInput';
import type { Caches } from '@/server/cache/caches';
import { Failure } from '@/server/failure';
import { chartName } from '@/server/history/chartDays';
import type { ChartRef, History } from '@/server/history/history.types';
import { createMovement } from '@/server/history/movement';
import type { Log } from '@/server/log';
import type { Allowances } from '@/server/quota/allowances';
import { rankHashtags } from '@/server/research/hashtagPool';
import { suggestKeywords } from '@/server/research/suggestions';
import type { SearchRecord, Topic } from '@/server/research/topic.types';
import { reportEmptyList } from '@/server/youtube/emptyLists';
import type { RecordSource } from '@/server/youtube/recordSource';
import { createVideoBatcher } from '@/server/youtube/videoBatcher';
import type { ChannelLookup, ChannelRef } from '@/types/channel.types';
import type { Chart } from '@/types/trends.types';
import type { VideoLookup } from '@/types/video.types';

/** Each lookup is charged to `address` if it reaches YouTube. Null is "not found". */
export interface Research {
    video(id: string, address: string): Promise<VideoLookup | null>;
    channel(channel: ChannelRef, address: string): Promise<ChannelLookup | null>;
    chart(chart: ChartRef, address: string): Promise<Chart | null>;
    /** Asks YouTube for a chart whatever is held, on nobody's behalf. An empty overall chart is a failure. */
    fetchChart(chart: ChartRef): Promise<Chart | null>;
    topic(term: string, address: string): Promise<Topic>;
}

interface ResearchParts {
    source: RecordSource;
    caches: Caches;
    allowances: Allowances;
    history: History;
    timeoutMs: number;
    log: Log;
}

export function createResearch({ source, caches, allowances, history, timeoutMs, log }: ResearchParts): Research {
    const deadline = (): AbortSignal => AbortSignal.timeout(timeoutMs);
    const loadVideo = createVideoBatcher((ids) => allowances.unit(() => source.videos(ids, deadline())));
    const withMovement = createMovement(history);
    const keepVideos = (videos: VideoLookup[]): void =>
        caches.video.keepListed(new Map(videos.map((video) => [video.videoId, video])));
    const chargedTo =
        <T>(address: string, load: () => Promise<T>) =>
        async (): Promise<T> =>
            (await allowances.clientUnit(address)).spend(load);

    async function loadChart({ region, category }: ChartRef, { mustHaveRows = false } = {}): Promise<Chart | null> {
        const found = await allowances.chart(() => source.chart(region, category, deadline()));
        if (found === 'empty' && mustHaveRows) throw reportEmptyList(log);
        if (!found || found === 'empty') return null;
        keepVideos(found.videos);
        await history.record(found.chart);
        return found.chart;
    }

    async function loadRanking(ids: string[], signal: AbortSignal): Promise<VideoLookup[]> {
        const results = await allowances.unit(() => source.videos(ids, signal));
        const videos = results.flatMap((result) => (result instanceof Failure ? [] : (result ?? [])));
        // A search has just listed these, so a reply without any of them is a fault and must not be kept.
        if (!videos.length) throw reportEmptyList(log);
        keepVideos(videos);
        return videos;
    }

    async function loadTopic(term: string, address: string): Promise<Topic> {
        const signal = deadline();
        // Set aside first, since a search is wasted on a client who could not then read its videos.
        const unit = await allowances.clientUnit(address);
        try {
            // The IDs are kept apart, so that failing to read their videos never costs a second search.
            const search = await caches.search.fresh(term, () =>
                allowances.search(address, () => source.search(term, signal)),
            );
            const { videoIds, ...stamp } = search as SearchRecord;
            const videos = videoIds.length ? await unit.spend(() => loadRanking(videoIds, signal)) : [];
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
        } finally {
            await unit.release();
        }
    }

    return {
        video: (id, address) =>
            caches.video.freshOrOlder(
                id,
                chargedTo(address, () => loadVideo(id)),
            ),
        channel: (channel, address) =>
            caches.channel.freshOrOlder(
                channelKey(channel),
                chargedTo(address, () => allowances.unit(() => source.channel(channel, deadline()))),
            ),
        async chart(wanted, address) {
            const chart = await caches.chart.freshOrOlder(
                chartName(wanted),
                chargedTo(address, () => loadChart(wanted)),
            );
            return chart && withMovement(chart);
        },
        fetchChart: (wanted) =>
            caches.chart.reload(chartName(wanted), () => loadChart(wanted, { mustHaveRows: !wanted.category })),
        // A search that finds nothing is still a record, so searches and topics are never "not found".
        topic: (term, address) => caches.topic.freshOrOlder(term, () => loadTopic(term, address)) as Promise<Topic>,
    };
}
