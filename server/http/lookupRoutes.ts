import type { FastifyInstance } from 'fastify';

import { normaliseHashtags } from '@/lib/utils/hashtags';
import { Failure } from '@/server/failure';
import { channelQuery, hashtagsBody, readInput, suggestQuery, trendsQuery, videoQuery } from '@/server/http/inputs';
import { sendJson } from '@/server/http/sendJson';
import type { RateLimit } from '@/server/quota/rateLimit';
import type { Research } from '@/server/research/research';
import type { HashtagReply, KeywordResult } from '@/types/keywords.types';

export interface LookupParts {
    research: Research;
    sample: boolean;
    rateLimit?: RateLimit;
}

export async function lookupRoutes(app: FastifyInstance, { research, sample, rateLimit }: LookupParts): Promise<void> {
    if (rateLimit) app.addHook('onRequest', ({ ip }) => rateLimit(ip));

    function missing(message: string): never {
        // What the sample catalogue lacks may well exist.
        throw sample ? new Failure('needs_key') : new Failure('not_found', { message });
    }

    app.get('/video', async ({ query, ip }, reply) => {
        const { id } = readInput(videoQuery, query);
        sendJson(reply, (await research.video(id, ip)) ?? missing('Video not found or not public.'));
    });

    app.get('/channel', async ({ query, ip }, reply) => {
        const { q } = readInput(channelQuery, query);
        sendJson(reply, (await research.channel(q, ip)) ?? missing('No channel found.'));
    });

    app.get('/trends', async ({ query, ip }, reply) => {
        const { region, category } = readInput(trendsQuery, query);
        sendJson(reply, (await research.chart(region, category, ip)) ?? missing('YouTube has no such chart.'));
    });

    app.get('/suggest', async ({ query, ip }, reply) => {
        const { term } = readInput(suggestQuery, query);
        const { hashtags, ...keywords } = await research.topic(term, ip);
        sendJson(reply, JSON.stringify(keywords satisfies KeywordResult));
    });

    app.post('/hashtags', async ({ body, ip }, reply) => {
        const { keyword, count, exclude } = readInput(hashtagsBody, body);
        const topic = await research.topic(keyword, ip);
        const excluded = new Set(normaliseHashtags(exclude));
        const tags = topic.hashtags.filter((hashtag) => !excluded.has(hashtag)).slice(0, count);
        const record: HashtagReply = { tags, fetchedAt: topic.fetchedAt, sample: topic.sample };
        sendJson(reply, JSON.stringify(record));
    });
}
