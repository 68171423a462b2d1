import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

export const SIZE_BUDGETS = { firstScriptKilobytes: 350, bytecodeMegabytes: 5.5 } as const;

async function totalBytes(folder: string, files: readonly string[]): Promise<number> {
    const details = await Promise.all(files.map((file) => stat(join(folder, file))));
    return details.reduce((sum, { size }) => sum + size, 0);
}

/** The scripts that the page itself names, gzipped, which are all that the first screen waits for. */
export async function firstScriptKilobytes(webRoot: string): Promise<number> {
    const page = await readFile(join(webRoot, 'index.html'), 'utf8');
    const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => `${path}.gz`);
    return (await totalBytes(webRoot, scripts)) / 1000;
}

export async function androidBytecodeMegabytes(exportRoot: string): Promise<number> {
    const folder = join(exportRoot, '_expo/static/js/android');
    const bytecode = (await readdir(folder)).filter((file) => file.endsWith('.hbc'));
    return (await totalBytes(folder, bytecode)) / 1e6;
}
