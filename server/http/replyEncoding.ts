import { negotiate } from '@fastify/accept-negotiator';
import { serializerCompiler } from '@fastify/type-provider-zod';
import type { onSendHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';
import { gzipSync } from 'node:zlib';

import { MINUTE_MS } from '@/config/limits';
import { MEGABYTE } from '@/server/limits';

// Anything shorter fits in one packet as it is.
const SHORTEST_WORTH_COMPRESSING = 1024;

/** Checks a reply against its route's schema and writes it as JSON, once for as long as the record is cached. */
export const serializeOnce: typeof serializerCompiler = (route) => {
    const serialize = serializerCompiler(route);
    const written = new WeakMap<object, string>();
    return (record: object) => {
        const json = written.get(record) ?? serialize(record);
        written.set(record, json);
        return json;
    };
};

// Compressing costs more than all the rest of a cached reply, so popular records are compressed once.
const gzipped = new LRUCache<string, Buffer>({
    max: 256,
    maxSize: 8 * MEGABYTE,
    sizeCalculation: (bytes, json) => bytes.length + json.length,
    ttl: 30 * MINUTE_MS,
    ttlAutopurge: true,
    // By default even the smallest result holds on to a buffer of 16 kB.
    memoMethod: (json) => gzipSync(json, { chunkSize: 2048 }),
});

export const compressReply: onSendHookHandler<string> = (request, reply, json, done) => {
    reply.header('vary', 'Accept-Encoding');
    const accepted = request.headers['accept-encoding'] ?? '';
    if (json.length < SHORTEST_WORTH_COMPRESSING || !negotiate(accepted, ['gzip'])) return done();
    reply.header('content-encoding', 'gzip');
    done(null, gzipped.memo(json));
};
