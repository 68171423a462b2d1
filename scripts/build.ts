import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { buildServer } from '@/scripts/buildServer';
import { runExpo } from '@/scripts/runExpo';

const WEB_ROOT = 'dist/web';
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** The backend sends these copies as they are, so it spends no time compressing. */
async function precompress(path: string): Promise<void> {
    const bytes = await readFile(path);
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

async function build(): Promise<void> {
    await rm(WEB_ROOT, { recursive: true, force: true });
    await Promise.all([buildServer(), runExpo(['export', '--platform', 'web', '--output-dir', WEB_ROOT])]);
    const files = await readdir(WEB_ROOT, { recursive: true });
    await Promise.all(
        files.filter((file) => /\.(js|css|ttf)$/.test(file)).map((file) => precompress(join(WEB_ROOT, file))),
    );
}

void build();
