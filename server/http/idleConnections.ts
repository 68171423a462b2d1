import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const CHECK_MS = 20;

/**
 * Lets a server stop as soon as its open requests are answered. Node ends only the connections that are between two
 * requests at that moment: not one that a browser opened in advance, nor one that falls idle afterwards.
 */
export function dropIdleConnectionsOnClose(app: FastifyInstance): void {
    const { server } = app;
    const sockets = new Set<Socket>();
    server.on('connection', (socket: Socket) => {
        sockets.add(socket);
        socket.once('close', () => sockets.delete(socket));
    });

    app.addHook('preClose', async () => {
        if (!server.listening) return;
        const timer = setInterval(() => {
            server.closeIdleConnections();
            for (const socket of sockets) if (!socket.bytesRead) socket.destroy();
        }, CHECK_MS);
        server.once('close', () => clearInterval(timer));
    });
}
