import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compressFile(path: string): Promise<void> {
    const bytes = await readFile(path);
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

/** Writes compressed copies into a web build. The backend sends them as they are. */
export async function precompress(folder: string): Promise<void> {
    const files = await readdir(folder, { recursive: true });
    await Promise.all(
        files.filter((file) => /\.(js|css|ttf)$/.test(file)).map((file) => compressFile(join(folder, file))),
    );
}
