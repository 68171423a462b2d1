import { IDS_PER_CALL } from '@/server/limits';
import type { SampleVideo } from '@/server/sample/catalogue';
import { pastChartVideos } from '@/server/sample/fortnight';
import { chartVideos, findChannel, findVideo, searchVideos } from '@/server/sample/queries';
import { channelResource, searchResource, videoResource } from '@/server/sample/sampleResources';
import { GOOGLE_ERRORS } from '@/server/testing/googleErrors';
import { LARGE_PREFIX, SYNTHETIC_PREFIX, syntheticList, syntheticVideo } from '@/server/testing/syntheticVideos';

export interface FakeAnswer {
    status: number;
    body: unknown;
}

export interface FakeContent {
    /** Videos that have turned private. */
    removed: string[];
    chartEdition: number;
    /** Above 0, the charts are those of the made-up fortnight on that day. */
    chartDaysAgo: number;
    /** Gives every region and category a chart of `fullChartLength` synthetic videos. */
    fullCharts: boolean;
    fullChartLength: number;
}

type Method = (query: URLSearchParams, content: FakeContent, origin: string) => FakeAnswer;

const DEFAULT_PAGE_SIZE = 5;

const listOf = (query: URLSearchParams, name: string): string[] =>
    query.getAll(name).flatMap((value) => value.split(','));

const firstPage = <T>(items: T[], query: URLSearchParams): T[] =>
    items.slice(0, Number(query.get('maxResults') ?? DEFAULT_PAGE_SIZE));

function answerWith(items: object[], query: URLSearchParams): FakeAnswer {
    const parts = ['id', ...listOf(query, 'part')];
    const asked = items.map((item) =>
        Object.fromEntries(Object.entries(item).filter(([name]) => parts.includes(name))),
    );
    return { status: 200, body: { items: asked } };
}

function chart(
    query: URLSearchParams,
    { chartEdition, chartDaysAgo, fullCharts, fullChartLength }: FakeContent,
): SampleVideo[] {
    const region = query.get('regionCode') ?? 'US';
    const category = query.get('videoCategoryId');
    if (fullCharts)
        return syntheticList(`${region} ${category} ${chartEdition - chartDaysAgo}`, SYNTHETIC_PREFIX, fullChartLength);
    return chartDaysAgo ? pastChartVideos(region, category, chartDaysAgo) : chartVideos(region, category, chartEdition);
}

const videos: Method = (query, content, origin) => {
    const ids = listOf(query, 'id');
    const charted = query.has('chart');
    if (!charted && (!ids.length || ids.length > IDS_PER_CALL)) return GOOGLE_ERRORS.invalidFilters;

    // The API promises no order, so the fake does not keep the one asked for.
    const found = charted
        ? firstPage(chart(query, content), query)
        : ids.reverse().flatMap((id) => (id.startsWith(SYNTHETIC_PREFIX) ? syntheticVideo(id) : (findVideo(id) ?? [])));
    if (charted && !found.length) return GOOGLE_ERRORS.chartNotFound;
    const visible = found.filter(({ id }) => !content.removed.includes(id));
    return answerWith(
        visible.map((video) => videoResource(video, origin)),
        query,
    );
};

const channels: Method = (query, _content, origin) => {
    if (query.has('id') === query.has('forHandle')) return GOOGLE_ERRORS.invalidFilters;
    const handle = query.get('forHandle');
    const channel = findChannel(handle ? { handle } : { id: query.get('id') ?? '' });
    return channel
        ? answerWith([channelResource(channel, origin)], query)
        : { status: 200, body: { pageInfo: { totalResults: 0 } } };
};

const search: Method = (query) => {
    const term = query.get('q') ?? '';
    const prefix = [LARGE_PREFIX, SYNTHETIC_PREFIX].find((start) => term.startsWith(start.toLowerCase()));
    const hits = prefix ? syntheticList(term, prefix) : searchVideos(term);
    return answerWith(firstPage(hits, query).map(searchResource), query);
};

export const FAKE_METHODS = new Map(Object.entries({ videos, channels, search }));
