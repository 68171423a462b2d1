import type { FastifyPluginAsyncZod } from '@fastify/type-provider-zod';

import { normaliseHashtags } from '@/lib/utils/hashtags';
import { Failure } from '@/server/failure';
import type { OpenedRegions } from '@/server/history/openedRegions';
import type { RisingReports } from '@/server/history/risingReports';
import { channelQuery, chartQuery, hashtagsBody, suggestQuery, videoQuery } from '@/server/http/inputs';
import { compressReply } from '@/server/http/replyEncoding';
import type { RateLimit } from '@/server/quota/rateLimit';
import type { Research } from '@/server/research/research';
import { channelLookupSchema } from '@/types/channel.types';
import { hashtagReplySchema, keywordResultSchema } from '@/types/keywords.types';
import { risingReportSchema } from '@/types/rising.types';
import { chartSchema } from '@/types/trends.types';
import { videoLookupSchema } from '@/types/video.types';

export interface LookupParts {
    research: Research;
    rising: RisingReports;
    opened: OpenedRegions;
    sample: boolean;
    rateLimit?: RateLimit;
}

export const lookupRoutes: FastifyPluginAsyncZod<LookupParts> = async (app, parts) => {
    const { research, rising, opened, sample, rateLimit } = parts;
    app.addHook('onRequest', (_request, reply, done) => {
        // An HTTP cache would keep YouTube's data where the app can neither clear nor expire it.
        reply.header('cache-control', 'no-store');
        done();
    });
    if (rateLimit) app.addHook('onRequest', ({ ip }) => rateLimit(ip));
    app.addHook('onSend', compressReply);

    function missing(message: string): never {
        // What the sample catalogue lacks may well exist.
        throw sample ? new Failure('needs_key') : new Failure('not_found', { message });
    }

    app.get(
        '/video',
        { schema: { querystring: videoQuery, response: { 200: videoLookupSchema } } },
        async ({ query, ip }) => (await research.video(query.id, ip)) ?? missing('Video not found or not public.'),
    );

    app.get(
        '/channel',
        { schema: { querystring: channelQuery, response: { 200: channelLookupSchema } } },
        async ({ query, ip }) => (await research.channel(query.q, ip)) ?? missing('No channel found.'),
    );

    app.get(
        '/trends',
        { schema: { querystring: chartQuery, response: { 200: chartSchema } } },
        async ({ query, ip }) => {
            opened.note(query.region);
            return (await research.chart(query, ip)) ?? missing('YouTube has no such chart.');
        },
    );

    app.get(
        '/rising',
        { schema: { querystring: chartQuery, response: { 200: risingReportSchema } } },
        async ({ query }) => {
            opened.note(query.region);
            const report = await rising.report(query);
            if (!sample) return report;
            if (!report.days.length) throw new Failure('needs_key');
            return { ...report, sample };
        },
    );

    app.get(
        '/suggest',
        { schema: { querystring: suggestQuery, response: { 200: keywordResultSchema } } },
        ({ query, ip }) => research.topic(query.term, ip),
    );

    app.post(
        '/hashtags',
        { schema: { body: hashtagsBody, response: { 200: hashtagReplySchema } } },
        async ({ body: { keyword, count, exclude }, ip }) => {
            const topic = await research.topic(keyword, ip);
            const excluded = new Set(normaliseHashtags(exclude));
            return { ...topic, tags: topic.hashtags.filter((hashtag) => !excluded.has(hashtag)).slice(0, count) };
        },
    );
};
