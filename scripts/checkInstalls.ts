import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { name, version } from '@/package.json';
import { STORE_FILE } from '@/server/store/format';
import { startFakeDataApi } from '@/server/testing/fakeDataApi';
import { videoLookupSchema } from '@/types/video.types';

const scratch = mkdtempSync(join(tmpdir(), `${name}-`));

function run(cwd: string, command: string, ...args: string[]): void {
    console.log(`> ${command} ${args.join(' ')}`);
    // `npm run` lends the checkout's tools through the PATH, and an install must not lean on them.
    const PATH = process.env.PATH?.replaceAll(/[^:]*node_modules\/\.bin:/g, '');
    const env = { ...process.env, PATH, npm_config_loglevel: 'error', npm_config_audit: 'false' };
    execFileSync(command, args, { cwd, env, stdio: 'inherit' });
}

async function download(url: string, path: string): Promise<string> {
    const response = await fetch(new URL(path, url));
    assert.equal(response.status, 200, `${path} is not served`);
    return response.text();
}

const pathsIn = (text: string, pattern: RegExp): string[] => [...new Set(text.match(pattern))];

async function checkServed(url: string): Promise<void> {
    const video = videoLookupSchema.parse(JSON.parse(await download(url, '/video?id=sampleBread')));
    assert.ok(video.tags.length > 0, 'The sample video has no tags');

    // A set visits what is added while it is read, so this follows the page to its scripts, and those to theirs.
    const paths = new Set(['/']);
    for (const path of paths) {
        const text = await download(url, path);
        pathsIn(text, /(?<=")\/(_expo\/static|assets)\/[^"]+\.\w+(?=")/g).forEach((found) => paths.add(found));
    }
    for (const kind of ['.js', '.css', '.ttf']) {
        assert.ok(
            [...paths].some((path) => path.endsWith(kind)),
            `The app loads no ${kind} file`,
        );
    }
    console.log(`It serves the API and the app's ${paths.size} files.`);
}

/** Runs the installed command for one job. Nothing else is passed on, so no developer's key or data is used. */
async function withCommand(prefix: string, settings: object, job: (url: string) => Promise<unknown>): Promise<void> {
    const command = join(prefix, 'node_modules/.bin', name);
    const env = { PATH: process.env.PATH, PORT: '0', NODE_ENV: 'production', ...settings } as const;
    const backend = spawn(command, { cwd: prefix, env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(backend, 'exit');
    const [greeting] = await Promise.race([once(createInterface(backend.stdout), 'line'), exited]);
    try {
        const url = /http:\S+/.exec(String(greeting))?.[0];
        assert.ok(url, `${command} did not start`);
        await job(url);
    } finally {
        backend.kill();
        await exited;
    }
}

const filesIn = (folder: string): string[] => readdirSync(folder, { recursive: true, encoding: 'utf8' });

async function checkDataIsKept(prefix: string, HOME: string): Promise<void> {
    const installed = filesIn(prefix);
    const youtube = await startFakeDataApi();
    const settings = { HOME, YOUTUBE_API_URL: youtube.url, YOUTUBE_API_KEY: youtube.key, DAILY_CHARTS: 'off' };
    const lookUp = (): Promise<void> => withCommand(prefix, settings, (url) => download(url, '/video?id=sampleBread'));
    await lookUp()
        .then(lookUp)
        .finally(() => youtube.close());
    assert.equal(youtube.calls().length, 1, 'A restart forgot the lookup');
    assert.ok(
        filesIn(HOME).some((path) => path.endsWith(STORE_FILE)),
        "The store is not in the user's data folder",
    );
    assert.deepEqual(filesIn(prefix), installed, 'The backend wrote inside the package');
    console.log('It keeps its data outside the package.');
}

async function checkCommand(prefix: string): Promise<void> {
    const HOME = mkdtempSync(join(scratch, 'home-'));
    await withCommand(prefix, { HOME }, checkServed);
    await checkDataIsKept(prefix, HOME);
}

async function checkPackedInstall(): Promise<void> {
    const clone = join(scratch, 'clone');
    run('.', 'git', 'clone', '--quiet', '.', clone);
    run(clone, 'npm', 'ci');
    assert.ok(!existsSync(join(clone, 'dist')), 'A plain npm ci ran the build');
    run(clone, 'npm', 'pack', '--pack-destination', scratch);
    run(clone, 'git', 'diff', '--exit-code');
    rmSync(clone, { recursive: true });

    const prefix = join(scratch, 'packed');
    run(scratch, 'npm', 'install', '--prefix', prefix, `./${name}-${version}.tgz`);
    assert.ok(!existsSync(join(prefix, 'node_modules/react-native')), "The package pulls the app's libraries");
    await checkCommand(prefix);
}

async function checkGitInstall(): Promise<void> {
    const prefix = join(scratch, 'git');
    run(scratch, 'npm', 'install', '--prefix', prefix, `git+${pathToFileURL(process.cwd())}`);
    await checkCommand(prefix);
}

void checkPackedInstall()
    .then(checkGitInstall)
    .finally(() => rmSync(scratch, { recursive: true }));
