import { generateImageAsync } from '@expo/image-utils';
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

import { APP_NAME } from '@/config/app';
import { PALETTE } from '@/config/palette';
import { description } from '@/package.json';

const ICON_SIZES = [192, 512];
const iconName = (size: number): string => `icon-${size}.png`;

const MANIFEST = {
    id: '/',
    name: APP_NAME,
    description,
    start_url: '/',
    display: 'standalone',
    theme_color: PALETTE.light.maroon,
    background_color: PALETTE.light.maroon,
    icons: ICON_SIZES.flatMap((size) =>
        ['any', 'maskable'].map((purpose) => ({
            src: `/${iconName(size)}`,
            sizes: `${size}x${size}`,
            type: 'image/png',
            purpose,
        })),
    ),
    // Apps put a shared link in either field.
    share_target: {
        action: '/',
        method: 'GET',
        enctype: 'application/x-www-form-urlencoded',
        params: { text: 'link', url: 'link' },
    },
};

async function writeIcon(root: string, size: number): Promise<void> {
    const picture = { src: 'assets/icon.png', width: size, height: size, resizeMode: 'cover' } as const;
    const { source } = await generateImageAsync({ projectRoot: '.' }, picture);
    await writeFile(join(root, iconName(size)), source);
}

async function writeServiceWorker(root: string): Promise<void> {
    const entries = await readdir(root, { recursive: true, withFileTypes: true });
    const files = await Promise.all(
        entries
            .filter((entry) => entry.isFile() && entry.name !== 'metadata.json')
            .map((entry) => join(entry.parentPath, entry.name))
            .map(async (path) => ({
                url: `/${relative(root, path).replaceAll('\\', '/')}`,
                revision: createHash('sha256')
                    .update(await readFile(path))
                    .digest('base64url')
                    .slice(0, 12),
            })),
    );
    await build({
        entryPoints: ['web/serviceWorker.ts'],
        outfile: join(root, 'sw.js'),
        bundle: true,
        minify: true,
        define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
    });
}

/** Adds what lets a browser install a web build and open it with no network. */
export async function makeInstallable(root: string): Promise<void> {
    const links = `<link rel="manifest" href="/manifest.webmanifest"><link rel="apple-touch-icon" href="/${iconName(192)}">`;
    const page = join(root, 'index.html');
    await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links}</head>`));
    await writeFile(join(root, 'manifest.webmanifest'), JSON.stringify(MANIFEST));
    await Promise.all(ICON_SIZES.map((size) => writeIcon(root, size)));
    await writeServiceWorker(root);
}
