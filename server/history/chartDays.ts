import { DAY_MS, RETENTION_MS } from '@/config/limits';
import { countTags } from '@/lib/utils/tagCounts';
import type { ChartDay, ChartRef, History } from '@/server/history/history.types';
import { daysBefore, quotaDay } from '@/server/quota/quotaDay';
import type { Chart } from '@/types/trends.types';

export const KEPT_DAYS = RETENTION_MS / DAY_MS;

/** A chart's key in the store. */
export const chartName = ({ region, category }: ChartRef): string => `${region}:${category ?? 'overall'}`;

export const dateOfChart = ({ fetchedAt }: Chart): string => quotaDay(Date.parse(fetchedAt)).date;

export function toChartDay(chart: Chart): ChartDay {
    const tagged = chart.items.filter(({ tags }) => tags.length);
    return {
        date: dateOfChart(chart),
        fetchedAt: chart.fetchedAt,
        ranks: chart.items.map(({ videoId, rank }) => [videoId, rank]),
        videos: tagged.map(({ videoId, title, channelId, channelTitle }) => ({
            videoId,
            title,
            channelId,
            channelTitle,
        })),
        tags: countTags(tagged).map(({ key, tag, videos }) => [key, tag, videos.map((video) => tagged.indexOf(video))]),
    };
}

/** A chart's last `count` recorded days, newest first. With `before`, only days before that date. */
export async function latestDays(
    history: History,
    chart: ChartRef,
    count: number,
    before?: string,
): Promise<ChartDay[]> {
    const today = quotaDay().date;
    const dates = Array.from({ length: KEPT_DAYS }, (_, age) => daysBefore(today, age)).filter(
        (date) => !before || date < before,
    );
    const days: ChartDay[] = [];
    while (days.length < count && dates.length) {
        const found = await Promise.all(dates.splice(0, count - days.length).map((date) => history.day(chart, date)));
        days.push(...found.flatMap((day) => day ?? []));
    }
    return days;
}
