import { LookupFailure } from '@/lib/services/backend/lookupFailure';
import { chartKey } from '@/lib/utils/chartKeys';
import { connection } from '@/testing/connection';
import {
    ago,
    BREAD,
    CAKE,
    CRUMB_CHANNEL,
    itemsOf,
    JP_ROWS,
    numbered,
    US_ROWS,
    type Row,
    type Undated,
} from '@/testing/records';
import type { Health } from '@/types/api.types';
import type { ChannelLookup } from '@/types/channel.types';
import type { FailureKind } from '@/types/lookup.types';
import type { FetchedRecord } from '@/types/record.types';
import type { RisingReport } from '@/types/rising.types';
import type { ResearchApi } from '@/types/services.types';
import type { VideoLookup } from '@/types/video.types';

const LATENCY_MS = 10;

type Call = [method: keyof ResearchApi, ...values: unknown[]];

export interface StandInApi extends ResearchApi {
    videos: Undated<VideoLookup>[];
    channels: Undated<ChannelLookup>[];
    /** By region, or by region and category as in `US/26`. */
    charts: Record<string, Row[]>;
    histories: Record<string, Pick<RisingReport, 'days' | 'rising' | 'common'>>;
    previousDay?: string;
    suggestions: string[];
    ranking: Undated<VideoLookup>[];
    hashtagPool: string[];
    /** Set to act as a backend without a key. */
    samples?: Health['samples'];
    /** Laid over every record, as by a backend that answers from its cache or has another clock. */
    stamp?: Partial<FetchedRecord>;
    /** How each method fails, such as `{ video: 'timeout', suggest: 'quota' }`. */
    failures: Partial<Record<keyof ResearchApi, FailureKind>>;
    /** Every lookup that reached the backend. */
    calls: Call[];
    /** Holds back the replies to calls that start like this, until the returned function is called. */
    hold(...start: Call): () => void;
}

/** A `ResearchApi` over fixed records. What it has no record of is a 404, and an offline phone never reaches it. */
export function createStandInApi(): StandInApi {
    const holds: { start: Call; released: Promise<void> }[] = [];

    async function answer<T extends object>(call: Call, found: T | undefined): Promise<T & FetchedRecord> {
        if (connection.isConnected === false) throw new LookupFailure('offline');
        const [method] = call;
        if (method !== 'health') api.calls.push(call);
        const failure = api.failures[method];

        await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
        await holds.find(({ start }) => start.every((part, index) => part === call[index]))?.released;
        if (failure) throw new LookupFailure(failure);
        if (!found) throw new LookupFailure(api.samples ? 'needsKey' : 'notFound');
        return { fetchedAt: ago(0), ...(api.samples && { sample: true as const }), ...found, ...api.stamp };
    }

    const api: StandInApi = {
        videos: [BREAD, CAKE],
        channels: [CRUMB_CHANNEL],
        charts: { US: US_ROWS, JP: JP_ROWS },
        histories: {},
        suggestions: ['sourdough starter', 'easy bread'],
        ranking: [BREAD, CAKE],
        hashtagPool: numbered('bake', 120),
        failures: {},
        calls: [],

        hold(...start) {
            let release = (): void => undefined;
            holds.push({ start, released: new Promise((resolve) => (release = resolve)) });
            return release;
        },

        video: (id) =>
            answer(
                ['video', id],
                api.videos.find(({ videoId }) => videoId === id),
            ),
        channel: (q) =>
            answer(
                ['channel', q],
                api.channels.find(({ handle, channelId }) => [handle, channelId].includes(q)),
            ),
        trends(region, category) {
            const rows = api.charts[chartKey(region, category)];
            const chart = rows && {
                region,
                category: category ?? null,
                items: itemsOf(rows),
                previousDay: api.previousDay,
            };
            return answer(['trends', region, category], chart);
        },
        rising(region, category) {
            const history = api.histories[chartKey(region, category)] ?? { days: [], rising: [], common: [] };
            return answer(['rising', region, category], { region, category: category ?? null, ...history });
        },
        suggest: (term) =>
            answer(['suggest', term], {
                term,
                suggestions: api.suggestions,
                rankingVideoIds: api.ranking.map(({ videoId }) => videoId),
                videos: api.ranking.map((video) => ({ fetchedAt: ago(0), ...video })),
                videoCount: api.ranking.length,
            }),
        hashtags: (request) =>
            answer(['hashtags', request], {
                tags: api.hashtagPool.filter((tag) => !request.exclude?.includes(`#${tag}`)).slice(0, request.count),
            }),
        health: () => answer(['health'], { status: 'ok' as const, samples: api.samples }),
    };
    return api;
}
