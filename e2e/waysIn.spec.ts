import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LINK_PROBLEMS } from '@/data/inputMessages';
import { expect, test } from '@/e2e/support/fixtures';

const SHARED = `/?link=${encodeURIComponent('Watch this https://youtu.be/sampleBread?si=abc')}`;

test('a link in the address opens its tags, and a reload does not repeat it', async ({ app, page, backend }) => {
    await page.goto(backend.url + SHARED);
    await expect(app.all('tag-chip')).toHaveCount(15);
    await expect(app.all('recent-row')).toHaveCount(1);
    await page.reload();
    await expect(app.all('recent-row')).toHaveCount(1);
    await expect(app.field('Video link')).toHaveValue('');
});

test('a bad link in the address gets the field’s own error', async ({ app, page, backend, youtube }) => {
    await page.goto(`${backend.url}/?link=hello+world`);
    await expect(app.all('field-error')).toHaveText(LINK_PROBLEMS.notLink);
    expect(youtube.calls()).toEqual([]);
});

test.describe('the installed app', () => {
    test.use({
        serviceWorkers: 'allow',
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern here.
        webRoot: async ({}, provide, { outputDir }) => {
            await cp('dist/web', outputDir, { recursive: true });
            await provide(outputDir);
        },
    });
    test.beforeEach(({ app, page }) => page.waitForFunction(() => navigator.serviceWorker.controller));

    test('has a manifest that the browser accepts, with icons and a share target', async ({ page, backend }) => {
        const devtools = await page.context().newCDPSession(page);
        const { errors, data } = await devtools.send('Page.getAppManifest');
        const { icons, share_target: target } = JSON.parse(data);
        expect([errors, target.params.text]).toEqual([[], 'link']);
        for (const { src } of icons)
            expect((await fetch(backend.url + src)).headers.get('content-type')).toBe('image/png');
    });

    test('opens with the backend stopped, and has cached no reply of its API', async ({ app, page, backend }) => {
        await app.extract('sampleBread');
        await expect(app.all('recent-row')).toHaveCount(1);
        await backend.stop();
        await page.goto(backend.url + SHARED);
        await expect(app.all('tag-chip')).toHaveCount(15);
        await app.tap('Send views to Calculator');
        await app.tap('Save');
        await app.openMore('History');
        await expect(app.all('history-row')).toContainText('$1,926.75');

        const cached = await page.evaluate(async () => {
            const requests = await Promise.all(
                (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
            );
            return requests.flat().map(({ url }) => new URL(url).pathname);
        });
        expect(cached.filter((path) => !/\.\w+$/.test(path))).toEqual([]);
        expect(cached).toContain('/index.html');
    });

    test('shows a new release at its next opening', async ({ page, webRoot }) => {
        const path = join(webRoot, 'index.html');
        await writeFile(
            path,
            (await readFile(path, 'utf8')).replace('</head>', '<meta name="release" content="next"></head>'),
        );
        await page.reload();
        await expect(page.locator('meta[name=release]')).toHaveAttribute('content', 'next');
    });
});
