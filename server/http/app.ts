import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';

import { DAY_MS, REQUEST_TIMEOUT_MS, SECOND_MS } from '@/config/limits';
import { Failure } from '@/server/failure';
import { createErrorHandler, refuseConnection, sendFailure } from '@/server/http/errorReplies';
import { lookupRoutes, type LookupParts } from '@/server/http/lookupRoutes';
import { serveWebBuild } from '@/server/http/webBuild';
import type { Log } from '@/server/log';
import { SAMPLE_INDEX } from '@/server/sample/catalogue';
import { SAMPLE_IMAGE_ROOT, sampleImage } from '@/server/sample/images';
import type { Health } from '@/types/api.types';

interface AppParts extends LookupParts {
    log: Log;
    trustProxy?: string[];
    webRoot?: string;
}

const BODY_LIMIT_BYTES = 128 * 1024;

export function createApp({ log, trustProxy, webRoot, ...lookups }: AppParts): FastifyInstance {
    const handleError = createErrorHandler(log);
    const app = fastify({
        trustProxy,
        bodyLimit: BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        // Fastify's own refusal while closing is not in our error format.
        return503OnClosing: false,
        frameworkErrors: handleError,
        clientErrorHandler: refuseConnection,
    });
    app.setErrorHandler(handleError);
    app.setNotFoundHandler((_request, reply) => sendFailure(reply, new Failure('no_route')));
    app.register(cors, { exposedHeaders: 'Retry-After', maxAge: DAY_MS / SECOND_MS, strictPreflight: false });

    app.register(lookupRoutes, lookups);
    app.get('/health', (): Health => ({ status: 'ok', samples: lookups.sample ? SAMPLE_INDEX : undefined }));
    if (lookups.sample) {
        app.get(`${SAMPLE_IMAGE_ROOT}/*`, (request, reply) => {
            const image = sampleImage(request.url);
            if (!image) throw new Failure('no_route');
            reply.type('image/png').header('cache-control', 'public, max-age=86400').send(image);
        });
    }
    if (webRoot) serveWebBuild(app, webRoot);
    return app;
}
