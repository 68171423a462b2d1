import type { onRequestHookHandler } from 'fastify';

import type { Log } from '@/server/log';

const HEADER = 'x-forwarded-for';
const WITH_PORT = /^(?:\[([^\]]+)\](?::\d+)?|([\d.]+):\d+)$/;

/** Some proxies add a port to each address. Fastify would then recognise neither the client nor the proxies. */
export const dropForwardedPorts: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
    const hops = headers[HEADER]?.toString().split(',');
    if (hops) headers[HEADER] = hops.map((hop) => hop.trim().replace(WITH_PORT, '$1$2')).join();
    done();
};

export function warnOfUntrustedProxy(log: Log): onRequestHookHandler {
    let warned = false;
    return ({ headers }, _reply, done) => {
        if (!warned && headers[HEADER]) {
            warned = true;
            log('Requests come through a proxy, but TRUST_PROXY is not set. All its clients share one limit.');
        }
        done();
    };
}
