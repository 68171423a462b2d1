import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { validatorCompiler } from '@fastify/type-provider-zod';
import { fastify, type FastifyInstance } from 'fastify';

import { DAY_MS, REQUEST_TIMEOUT_MS, SECOND_MS } from '@/config/limits';
import { Failure } from '@/server/failure';
import { createErrorHandler, explainBadInput, refuseConnection, sendFailure } from '@/server/http/errorReplies';
import { dropForwardedPorts, warnOfUntrustedProxy } from '@/server/http/forwardedFor';
import { dropIdleConnectionsOnClose } from '@/server/http/idleConnections';
import { lookupRoutes, type LookupParts } from '@/server/http/lookupRoutes';
import { serializeOnce } from '@/server/http/replyEncoding';
import { REPLY_HEADERS } from '@/server/http/securityHeaders';
import { webBuildRoutes, type WebBuild } from '@/server/http/webBuild';
import type { Log } from '@/server/log';
import { SAMPLE_INDEX } from '@/server/sample/catalogue';
import { SAMPLE_IMAGE_ROOT, sampleImage } from '@/server/sample/images';
import { healthSchema, type Health } from '@/types/api.types';

interface AppParts extends LookupParts {
    log: Log;
    trustProxy?: string[];
    webBuild?: WebBuild;
}

const BODY_LIMIT_BYTES = 128 * 1024;

export function createApp({ log, trustProxy, webBuild, ...lookups }: AppParts): FastifyInstance {
    const handleError = createErrorHandler(log);
    const app = fastify({
        trustProxy,
        bodyLimit: BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        // Fastify's own refusal while closing is not in our error format.
        return503OnClosing: false,
        frameworkErrors: handleError,
        clientErrorHandler: refuseConnection,
        schemaErrorFormatter: explainBadInput,
    });
    dropIdleConnectionsOnClose(app);
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializeOnce);
    app.setErrorHandler(handleError);
    app.setNotFoundHandler((_request, reply) => sendFailure(reply, new Failure('no_route')));
    app.register(helmet, REPLY_HEADERS);
    app.register(cors, { exposedHeaders: 'Retry-After', maxAge: DAY_MS / SECOND_MS, strictPreflight: false });
    if (lookups.rateLimit) app.addHook('onRequest', trustProxy ? dropForwardedPorts : warnOfUntrustedProxy(log));

    app.register(lookupRoutes, lookups);
    const health: Health = { status: 'ok', samples: lookups.sample ? SAMPLE_INDEX : undefined };
    app.get('/health', { schema: { response: { 200: healthSchema } } }, () => health);
    if (lookups.sample) {
        app.get(`${SAMPLE_IMAGE_ROOT}/*`, (request, reply) => {
            const image = sampleImage(request.url);
            if (!image) throw new Failure('no_route');
            reply.type('image/png').header('cache-control', 'public, max-age=86400').send(image);
        });
    }
    if (webBuild) app.register(webBuildRoutes, webBuild);
    return app;
}
