import type { FastifyHelmetOptions } from '@fastify/helmet';

const YOUTUBE_IMAGE_HOSTS = ['ytimg.com', 'ggpht.com', 'googleusercontent.com'].map((host) => `https://*.${host}`);

/** For every reply. A policy is left to pages: it does nothing for JSON, and is rebuilt for every request. */
export const REPLY_HEADERS: FastifyHelmetOptions = {
    contentSecurityPolicy: false,
    // Any origin may use the API and the sample images.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // These need HTTPS, and so are for the proxy that provides it to send.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    // These would lengthen every reply for plug-ins and browsers that are gone.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    xDnsPrefetchControl: false,
};

/** Adds the policy that the web app and its service worker run under. `urls` are other places that they load from. */
export function pageHeaders(urls: readonly string[]): FastifyHelmetOptions {
    // The app both shows pictures and fetches them, to measure, share or save them.
    const sources = ["'self'", 'blob:', 'data:', ...YOUTUBE_IMAGE_HOSTS, ...urls.map((url) => new URL(url).origin)];
    return {
        ...REPLY_HEADERS,
        contentSecurityPolicy: {
            // The defaults upgrade every request to HTTPS, which a backend on a home network does not speak.
            useDefaults: false,
            directives: {
                defaultSrc: ["'self'"],
                scriptSrc: ["'self'"],
                // React Native for Web writes its styles into the page.
                styleSrc: ["'self'", "'unsafe-inline'"],
                imgSrc: sources,
                connectSrc: sources,
                objectSrc: ["'none'"],
                baseUri: ["'self'"],
                formAction: ["'self'"],
                frameAncestors: ["'self'"],
            },
        },
    };
}
