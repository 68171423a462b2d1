import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { gzipSync } from 'node:zlib';

import { HOUR_MS } from '@/config/limits';

export const JSON_TYPE = 'application/json; charset=utf-8';

// Anything shorter fits in one packet as it is.
const SHORTEST_WORTH_COMPRESSING = 1024;

// Compressing costs more than all the rest of a cached reply, so popular records are compressed once.
const gzipped = new LRUCache<string, Buffer>({
    max: 256,
    maxSize: 8 * 1024 * 1024,
    sizeCalculation: (bytes, json) => bytes.length + json.length,
    ttl: HOUR_MS,
    ttlAutopurge: true,
    memoMethod: (json) => gzipSync(json),
});

export function sendJson(reply: FastifyReply, json: string): void {
    reply.header('content-type', JSON_TYPE).header('vary', 'Accept-Encoding');
    const accepted = reply.request.headers['accept-encoding'] ?? '';
    if (json.length < SHORTEST_WORTH_COMPRESSING || !negotiate(accepted, ['gzip'])) reply.send(json);
    else reply.header('content-encoding', 'gzip').send(gzipped.memo(json));
}
