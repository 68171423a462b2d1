import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { relative, sep } from 'node:path';

import { pageHeaders } from '@/server/http/securityHeaders';

export interface WebBuild {
    root: string;
    /** Where the app loads from, besides this backend and YouTube's image hosts. */
    otherUrls: string[];
}

// Expo puts a hash of the content in the name of every file under these.
const HASHED_FOLDERS = [`_expo${sep}static${sep}`, `assets${sep}`];

export async function webBuildRoutes(app: FastifyInstance, { root, otherUrls }: WebBuild): Promise<void> {
    app.register(helmet, pageHeaders(otherUrls));
    app.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
            const hashed = HASHED_FOLDERS.some((folder) => relative(root, path).startsWith(folder));
            response.setHeader('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
            response.setHeader('vary', 'Accept-Encoding');
        },
    });
}
