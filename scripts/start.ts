import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { runExpo } from '@/scripts/runExpo';
import type { Listening } from '@/server/main';

const EVERY_INTERFACE = '0.0.0.0';

/** Runs the backend for as long as this process lives. If it cannot start, it says why itself and ends this one. */
async function runBackend(): Promise<number> {
    const host = process.env.HOST?.trim() || EVERY_INTERFACE;
    const backend = fork('server/main.ts', {
        execArgv: ['--import', 'tsx'],
        // Its own greeting offers its address as the app's, but here Expo serves the app.
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
        env: { ...process.env, HOST: host },
    });
    process.once('exit', () => backend.kill());
    backend.once('exit', (code) => process.exit(code ?? 1));

    const [{ port, source }] = (await once(backend, 'message')) as [Listening];
    console.log(`The backend is on port ${port} and serves ${source}.`);
    console.log(
        host === EVERY_INTERFACE
            ? 'It listens on the network, so your phone and anyone else there can use it. HOST=127.0.0.1 keeps it private.'
            : `It listens on ${host}, as HOST says.`,
    );
    return port;
}

async function start(): Promise<void> {
    // A signal would otherwise end this process without the exit handlers that stop the other two.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(0));

    if (existsSync('.env')) process.loadEnvFile();
    const port = await runBackend();
    await runExpo(['start', ...process.argv.slice(2)], { EXPO_PUBLIC_DEV_BACKEND_PORT: String(port) });
}

start().then(
    () => process.exit(0),
    (error: Error) => {
        console.error(error.message);
        process.exit(1);
    },
);
