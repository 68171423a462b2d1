import { build } from 'esbuild';

/** Bundles the backend's own code into one file. Its packages stay in node_modules. */
export async function buildServer(): Promise<void> {
    await build({
        entryPoints: ['server/main.ts'],
        outfile: 'dist/server.mjs',
        banner: { js: '#!/usr/bin/env node' },
        bundle: true,
        packages: 'external',
        platform: 'node',
        format: 'esm',
        target: 'node20',
    });
}
