import { buildSync } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createServer, STATUS_CODES } from 'node:http';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import { SERVER_BUNDLE } from '@/scripts/buildServer';
import { STORE_FILE } from '@/server/store/format';
import { LOOKUPS, setUpRig, START_TIME, until } from '@/server/testing/rig';

const children = [];
// Declared before the rig's own, so that no backend is still using the folder when that goes.
afterEach(() => Promise.all(children.splice(0).map((child) => child.kill('SIGKILL') && once(child, 'exit'))));

const rig = setUpRig();
const [VIDEO, , , SUGGEST] = LOOKUPS;
// The clock stands still here too, so that no test runs across midnight.
const CLOCK = `data:text/javascript,Date.now=()=>${Date.parse(START_TIME)}`;
let built;

beforeAll(() => {
    built = mkdtempSync(join(tmpdir(), 'built-'));
    symlinkSync(resolve('node_modules'), join(built, 'node_modules'));
    buildSync({ ...SERVER_BUNDLE, outfile: join(built, 'server.mjs') });
});
afterAll(() => rmSync(built, { recursive: true }));

function launch(dotEnv, { env, wrapper = [] } = {}) {
    writeFileSync(join(rig.folder, '.env'), dotEnv);
    const [command, ...args] = [...wrapper, process.execPath, '--import', CLOCK, join(built, 'server.mjs')];
    const stdio = ['ignore', 'pipe', 'pipe', 'ipc'];
    const child = spawn(command, args, { cwd: rig.folder, env: { HOME: rig.folder, ...env }, stdio });
    children.push(child);
    return { child, errors: text(child.stderr), exitCode: once(child, 'exit').then(([code]) => code) };
}

async function launchWithKey(settings = '', options = {}) {
    const api = `YOUTUBE_API_KEY=${rig.fake.key}\nYOUTUBE_API_URL=${rig.fake.url}`;
    const launched = launch(`PORT=0\n${api}\nDAILY_CHARTS=off\n${settings}`, options);
    const [{ port }] = await once(launched.child, 'message');
    return { ...launched, status: async (path) => (await fetch(`http://127.0.0.1:${port}${path}`)).status };
}

test('reads .env, tells the user and its parent where it is, and stops cleanly', async () => {
    const { child, exitCode } = launch('PORT=0\nYOUTUBE_API_KEY=');
    const [[greeting], [{ port }]] = await Promise.all([once(child.stdout, 'data'), once(child, 'message')]);
    const url = `http://127.0.0.1:${port}`;
    expect(`${greeting}`).toContain(`at ${url} and serves sample data`);
    expect((await fetch(url + VIDEO)).status).toBe(200);
    child.kill('SIGTERM');
    expect([await exitCode, readdirSync(rig.folder)]).toEqual([0, ['.env']]);
});

test('names a bad setting', async () => {
    const { errors, exitCode } = launch('PORT=eighty');
    expect([await errors, await exitCode]).toEqual(['PORT must be a number from 0 to 65535.\n', 1]);
});

test('says plainly that the port is taken', async () => {
    const { port } = new URL(rig.fake.url);
    const { errors, exitCode } = launch(`PORT=${port}`);
    expect([await errors, await exitCode]).toEqual([expect.stringMatching(`^Port ${port} is already`), 1]);
});

test('fetches the daily charts unless told not to', async () => {
    await launchWithKey('', { env: { DAILY_CHARTS: '' } });
    await until(() => rig.fake.calls().length > 0);
    expect(rig.fake.calls()[0].query.get('chart')).toBe('mostPopular');
});

test('answers an open request before it stops', async () => {
    const { child, status, exitCode } = await launchWithKey();
    const reached = rig.holdNextCall();
    const open = status(VIDEO);
    const release = await reached;
    child.kill('SIGTERM');
    await until(() =>
        status('/health').then(
            () => false,
            () => true,
        ),
    );
    release();
    expect([await open, await exitCode]).toEqual([200, 0]);
});

test('after kill -9 a search costs nothing and the day’s counts stand, from the user’s data folder', async () => {
    const settings = 'DAILY_SEARCHES=2';
    const first = await launchWithKey(settings);
    for (let serial = 1; serial < 15; serial += 1) await first.status(`/suggest?term=nothing${serial}`);
    await first.status(SUGGEST);
    await first.status('/health');
    first.child.kill('SIGKILL');
    await first.exitCode;

    const second = await launchWithKey(settings);
    expect([await second.status(SUGGEST), await second.status('/suggest?term=bread')]).toEqual([200, 429]);
    expect(rig.spent()).toEqual({ units: 1, searches: 15 });
    expect(readdirSync(rig.folder, { recursive: true })).toContainEqual(
        expect.stringMatching(`creator-toolkit/${STORE_FILE}$`),
    );
});

test('when the disk fills up, lookups go on and the log says why', async () => {
    const wrapper = ['/bin/sh', '-c', 'ulimit -f 400 && exec "$@"', 'sh'];
    const { child, status, errors } = await launchWithKey('DATA_DIR=small', { wrapper });
    rig.fake.set({ fullCharts: true });
    const paths = ['US', 'JP', 'DE', 'FR', 'IN', 'BR'].map((region) => `/trends?region=${region}`);
    for (const path of [...paths, ...paths]) expect(await status(path)).toBe(200);
    child.kill();
    expect([rig.spent().units, existsSync(join(rig.folder, 'small', STORE_FILE))]).toEqual([paths.length, true]);
    expect(await errors).toMatch(/The store in small failed: disk I\/O error/);
});

/** A proxy that answers every request for a tunnel with `status`, and the settings that lead to it. */
async function startRefusingProxy(status) {
    const tunnels = [];
    const proxy = createServer().on('connect', (request, socket) => {
        tunnels.push(request.url);
        socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n\r\n`);
    });
    await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
    const env = {
        YOUTUBE_API_URL: rig.fake.url.replace('http:', 'https:'),
        HTTPS_PROXY: `http://127.0.0.1:${proxy.address().port}`,
    };
    return { proxy, tunnels, env };
}

test.each([
    ['goes through HTTPS_PROXY', '', 1],
    ['goes directly where NO_PROXY says so', '127.0.0.1', 0],
])('a call to YouTube %s', async (_, NO_PROXY, tunnelCount) => {
    const { proxy, tunnels, env } = await startRefusingProxy(502);
    await (await launchWithKey('', { env: { ...env, NO_PROXY } })).status(VIDEO);
    proxy.close();
    expect(tunnels).toEqual(Array(tunnelCount).fill(new URL(rig.fake.url).host));
});

test('a call that the proxy refuses is not charged, and the log has its status', async () => {
    const { proxy, env } = await startRefusingProxy(407);
    const { child, status, errors } = await launchWithKey('DAILY_SEARCHES=2', { env });
    for (let search = 0; search < 16; search += 1) expect(await status(SUGGEST)).toBe(502);
    proxy.close();
    child.kill();
    expect(await errors).toContain('the proxy answered 407');
});
