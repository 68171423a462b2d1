import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import { setUpRig } from '@/server/testing/rig';

const rig = setUpRig();
let folder;
let child;

beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'backend-'))));
afterEach(() => {
    child.kill();
    rmSync(folder, { recursive: true });
});

function launch(dotEnv) {
    writeFileSync(join(folder, '.env'), dotEnv);
    const args = [require.resolve('tsx/cli'), '--tsconfig', resolve('tsconfig.json'), resolve('server/main.ts')];
    child = spawn(process.execPath, args, { cwd: folder, env: {} });
    return once(child, 'exit').then(([code]) => code);
}

test('reads .env, says where it is and what it serves, and stops cleanly', async () => {
    const exitCode = launch('PORT=0\nYOUTUBE_API_KEY=');
    const [, url] = `${await once(child.stdout, 'data')}`.match(/at (\S+) and serves sample data/);
    expect((await fetch(`${url}/video?id=sampleBread`)).status).toBe(200);
    child.kill('SIGTERM');
    expect(await exitCode).toBe(0);
});

test('names a bad setting', async () => {
    const exitCode = launch('PORT=eighty');
    expect([await text(child.stderr), await exitCode]).toEqual(['PORT must be a number from 0 to 65535.\n', 1]);
});

test('says plainly that the port is taken', async () => {
    const { port } = new URL(rig.fake.url);
    const exitCode = launch(`PORT=${port}`);
    expect([await text(child.stderr), await exitCode]).toEqual([expect.stringMatching(`^Port ${port} is already`), 1]);
});
