import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

export interface RedisServer {
    url: string;
    start(): Promise<void>;
    /** Keeps the connections open and answers nothing. */
    freeze(): void;
    thaw(): void;
    kill(): Promise<void>;
}

async function freePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

/** A redis-server of the test's own, on loopback and without files. It is not yet running. */
export async function prepareRedisServer(): Promise<RedisServer> {
    const port = await freePort();
    let running: ChildProcess | undefined;
    return {
        url: `redis://127.0.0.1:${port}`,
        async start() {
            const child = spawn('redis-server', ['--bind', '127.0.0.1', '--port', `${port}`, '--save', '']);
            await once(child, 'spawn');
            running = child;
            for await (const line of createInterface(child.stdout)) if (line.includes('Ready to accept')) return;
            throw new Error('redis-server stopped before it was ready.');
        },
        freeze: () => void running?.kill('SIGSTOP'),
        thaw: () => void running?.kill('SIGCONT'),
        async kill() {
            if (running?.kill('SIGKILL')) await once(running, 'exit');
        },
    };
}
