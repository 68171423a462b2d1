import closeWithGrace from 'close-with-grace';
import envPaths from 'env-paths';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { startBackend } from '@/server/backend';
import { logToConsole } from '@/server/log';
import { parseSettings } from '@/server/settings';

/** Sent to a parent process that has opened a channel for it, once the backend listens. */
export interface Listening {
    port: number;
    /** What it serves, in words. */
    source: string;
}

function stop(message: string): never {
    console.error(message);
    process.exit(1);
}

async function main(): Promise<void> {
    if (existsSync('.env')) process.loadEnvFile();
    const settings = parseSettings(process.env);
    if (!settings.ok) stop(settings.message);

    const webRoot = fileURLToPath(new URL('web', import.meta.url));
    const backend = await startBackend({
        ...settings.value,
        dataDir: settings.value.dataDir ?? envPaths('creator-toolkit', { suffix: '' }).data,
        dailyCharts: settings.value.dailyCharts ?? true,
        webRoot: existsSync(webRoot) ? webRoot : undefined,
    });
    closeWithGrace(async ({ err }) => {
        if (err) logToConsole(`The backend failed and is stopping: ${err.stack}`);
        await backend.close();
    });
    const source = settings.value.youtubeApiKey ? 'YouTube data' : 'sample data. Set YOUTUBE_API_KEY for real data';
    console.log(`Creator Toolkit is at ${backend.url} and serves ${source}.`);
    process.send?.({ port: backend.port, source } satisfies Listening);
}

main().catch((error: NodeJS.ErrnoException & { port?: number }) =>
    stop(
        error.code === 'EADDRINUSE'
            ? `Port ${error.port} is already in use. Stop the program that has it, or set PORT to another.`
            : `The backend could not start: ${error.message}`,
    ),
);
