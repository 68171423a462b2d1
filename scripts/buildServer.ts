import { build, type BuildOptions } from 'esbuild';

/** The backend's own code in one file. Its packages stay in node_modules. */
export const SERVER_BUNDLE = {
    entryPoints: ['server/main.ts'],
    outfile: 'dist/server.mjs',
    banner: { js: '#!/usr/bin/env node' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
} satisfies BuildOptions;

export async function buildServer(): Promise<void> {
    await build(SERVER_BUNDLE);
}
