import { clientsClaim } from 'workbox-core';
import {
    cleanupOutdatedCaches,
    precacheAndRoute,
    PrecacheFallbackPlugin,
    type PrecacheEntry,
} from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** The files of this release, which the build fills in. Nothing else is ever cached, so no API reply is. */
declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

const PATIENCE_SECONDS = 3;

// The page comes from the backend whenever that answers, so a new release shows at its first opening.
registerRoute(
    ({ request, url }) => request.mode === 'navigate' && url.pathname === '/',
    new NetworkOnly({
        networkTimeoutSeconds: PATIENCE_SECONDS,
        plugins: [
            {
                // A proxy answers for a backend that is down.
                fetchDidSucceed: async ({ response }) => (response.status < 500 ? response : Promise.reject(response)),
            },
            new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
        ],
    }),
);
precacheAndRoute(APP_FILES);
cleanupOutdatedCaches();
void self.skipWaiting();
clientsClaim();
