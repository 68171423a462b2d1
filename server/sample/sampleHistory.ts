import { DAY_MS } from '@/config/limits';
import { toChartDay } from '@/server/history/chartDays';
import type { History } from '@/server/history/history.types';
import { quotaDay } from '@/server/quota/quotaDay';
import { FORTNIGHT_DAYS, pastChartVideos } from '@/server/sample/fortnight';
import { videoResource } from '@/server/sample/sampleResources';
import { toTrendItem, videoResourceSchema } from '@/server/youtube/resources';

/** A made-up fortnight that always ends today. Nothing is recorded. */
export const sampleHistory: History = {
    record: async () => undefined,
    failureCount: () => 0,
    async day({ region, category }, date) {
        const daysAgo = (Date.parse(quotaDay().date) - Date.parse(date)) / DAY_MS;
        const items = (daysAgo < FORTNIGHT_DAYS ? pastChartVideos(region, category, daysAgo) : []).map((video, index) =>
            toTrendItem(videoResourceSchema.parse(videoResource(video)), index + 1),
        );
        if (!items.length) return undefined;
        const fetchedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
        return { ...toChartDay({ region, category, items, fetchedAt }), date };
    },
};
