import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { runExpo } from '@/scripts/runExpo';

/** Runs the backend for as long as this process lives. If it cannot start, it says why itself and ends this one. */
async function runBackend(): Promise<string> {
    const backend = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
        stdio: ['ignore', 'pipe', 'inherit'],
        // Every interface, so that a phone on the same network reaches it.
        env: { ...process.env, HOST: process.env.HOST?.trim() || '0.0.0.0' },
    });
    process.once('exit', () => backend.kill());
    backend.once('exit', (code) => process.exit(code ?? 1));

    const greeting = String(await once(backend.stdout, 'data'));
    backend.stdout.pipe(process.stdout);
    // Its greeting offers the address as the app's, but here Expo serves the app.
    const [, port, source] = /:(\d+) and serves (.+)/.exec(greeting) ?? [];
    if (!port) throw new Error(`The backend did not name its port: ${greeting}`);
    console.log(`The backend is on port ${port} and serves ${source}`);
    return port;
}

async function start(): Promise<void> {
    // A signal would otherwise end this process without the exit handlers that stop the other two.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(0));

    if (existsSync('.env')) process.loadEnvFile();
    const port = await runBackend();
    await runExpo(['start', ...process.argv.slice(2)], { EXPO_PUBLIC_DEV_BACKEND_PORT: port });
}

start().then(
    () => process.exit(0),
    (error: Error) => {
        console.error(error.message);
        process.exit(1);
    },
);
