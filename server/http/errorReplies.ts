import type {
    ConnectionError,
    FastifyError,
    FastifyReply,
    FastifyRequest,
    FastifySchemaValidationError,
} from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { SECOND_MS } from '@/config/limits';
import { Failure } from '@/server/failure';
import type { Log } from '@/server/log';

// Some requests fail before the CORS plugin has seen them, and a browser must be able to read those errors too.
const ERROR_HEADERS = { 'content-type': 'application/json; charset=utf-8', 'access-control-allow-origin': '*' };

export function sendFailure(reply: FastifyReply, failure: Failure): void {
    if (failure.retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(failure.retryAfterMs / SECOND_MS));
    reply.code(failure.status).headers(ERROR_HEADERS).send(failure.body);
}

/** The first thing that a route's schema objects to, after the name of its field. */
export function explainBadInput([problem]: FastifySchemaValidationError[]): Failure {
    const field = problem?.instancePath.split('/')[1];
    return new Failure('bad_input', { message: field ? `${field}: ${problem.message}` : problem?.message });
}

function toFailure(error: FastifyError): Failure {
    if (error instanceof Failure) return error;
    const { statusCode = 500 } = error;
    if (statusCode === 413) return new Failure('too_large');
    return new Failure(statusCode < 500 ? 'bad_input' : 'internal');
}

export const createErrorHandler =
    (log: Log) =>
    (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
        const failure = toFailure(error);
        // The route's pattern, because the URL holds what the user typed.
        if (failure.code === 'internal') log(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
        sendFailure(reply, failure);
    };

/** Answers a request that Node's parser gave up on, which has no reply object. */
export function refuseConnection(error: ConnectionError, socket: Socket): void {
    const { status, body } =
        error.code === 'HPE_HEADER_OVERFLOW' ? new Failure('too_large', { status: 431 }) : new Failure('bad_input');
    const headers = { ...ERROR_HEADERS, 'content-length': Buffer.byteLength(body), connection: 'close' };
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    if (socket.writable) socket.write([`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...lines, '', body].join('\r\n'));
    socket.destroy();
}
