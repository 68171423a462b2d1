import { BACKEND_LIFETIME_MS } from '@/config/limits';
import { Failure } from '@/server/failure';
import { chartVideos, findChannel, findVideo, searchVideos } from '@/server/sample/queries';
import { channelResource, searchResource, videoResource } from '@/server/sample/sampleResources';
import type { DataApi } from '@/server/youtube/dataApi.types';

/** The made-up catalogue in place of YouTube, for a backend without a key. */
export const sampleApi: DataApi = {
    async videos(ids) {
        return { items: ids.flatMap((id) => findVideo(id) ?? []).map((video) => videoResource(video)) };
    },
    async chart(region, category) {
        const edition = Math.floor(Date.now() / BACKEND_LIFETIME_MS.chart);
        return { items: chartVideos(region, category, edition).map((video) => videoResource(video)) };
    },
    async channel(wanted) {
        const channel = findChannel(wanted);
        return { items: channel ? [channelResource(channel)] : [] };
    },
    async search(term) {
        const hits = searchVideos(term);
        // An empty result would claim that nothing on YouTube ranks for the term.
        if (!hits.length) throw new Failure('needs_key');
        return { items: hits.map(searchResource) };
    },
};
