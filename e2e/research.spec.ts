import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

import { doubleTap } from '@/e2e/support/app';
import { expect, test } from '@/e2e/support/fixtures';
import { MISSING_MAXRES_ID } from '@/server/testing/fakeDataApi';

test('a suggested keyword becomes 50 hashtags, and only the selected ones copy', async ({ app }) => {
    await app.goTo('Keywords');
    await app.search('baking');
    const suggestion = app.all('suggestion-row').first();
    await suggestion.getByRole('button', { name: /^Copy/ }).tap();
    await expect(app.text(/^Copied/)).toBeVisible();
    await suggestion.getByRole('button', { name: 'Make hashtags' }).tap();
    await expect(app.field('Keyword')).toHaveValue(await app.readClipboard());

    const chips = app.all('hashtag-chip');
    await expect(chips).toHaveText(Array(50).fill(/^#[\p{Ll}\p{N}]+$/u));
    const hashtags = await chips.allTextContents();
    expect(new Set(hashtags).size).toBe(50);
    await chips.first().tap();
    await app.tap('Copy all');
    await expect.poll(app.readClipboard).toBe(hashtags.slice(1).join(' '));
});

test('a channel shows its figures, a hidden count as hidden, and an unknown handle as not found', async ({ app }) => {
    await app.openMore('Channel');
    await app.writeClipboard('https://www.youtube.com/@crumbandkettle/videos');
    await app.tap('Paste');
    await expect(app.text('842,000')).toBeVisible();

    await app.lookUpChannel('flourlab');
    await expect(app.text('hidden')).toBeVisible();

    await app.lookUpChannel('@nobodyatall');
    await expect(app.text('No channel found')).toBeVisible();
    await expect(app.text('Subscribers')).toBeHidden();
});

test.describe('thumbnails', () => {
    test.beforeEach(async ({ app }) => {
        await app.extract(MISSING_MAXRES_ID);
        await app.tap('Open Thumbnails');
    });

    const largest = (app) => app.all('thumbnail-tile').filter({ hasText: '640 × 480' });

    test('a size that is listed but does not load is left out', async ({ app }) => {
        await expect(app.all('thumbnail-tile')).toHaveCount(4);
        await expect(app.text('1280 × 720')).toBeHidden();
    });

    test('an ad closed early saves nothing, and one watched saves one picture', async ({ app, page }) => {
        const downloads = [];
        page.on('download', (download) => downloads.push(download));
        const save = largest(app).getByRole('button', { name: 'Save to Photos' });

        await save.tap();
        await app.tap('Close ad');
        await expect(app.text('The ad was closed early, so nothing was saved')).toBeVisible();

        await save.tap();
        await expect(app.text(/^Reward earned/)).toBeVisible();
        expect(downloads).toEqual([]);
        await app.tap('Close ad');
        await expect(app.text('Saved to your downloads')).toBeVisible();
        await expect.poll(() => downloads.length).toBe(1);
        expect(downloads[0].suggestedFilename()).toContain(MISSING_MAXRES_ID);
        expect(PNG.sync.read(await readFile(await downloads[0].path()))).toMatchObject({ width: 640, height: 480 });

        await save.tap();
        await expect(app.button('Close ad')).toBeVisible();
    });

    test('a double tap on Share opens one share sheet', async ({ app, page }) => {
        await page.evaluate(() => {
            window.sheetCount = 0;
            Object.assign(navigator, { canShare: () => true, share: async () => void (window.sheetCount += 1) });
        });
        await doubleTap(largest(app).getByRole('button', { name: 'Share' }));
        await page.waitForLoadState('networkidle');
        expect(await page.evaluate(() => window.sheetCount)).toBe(1);
    });

    test('Share needs no ad, and copies the link where the browser has no share sheet', async ({
        app,
        page,
        youtube,
    }) => {
        await page.evaluate(() => Object.defineProperty(navigator, 'canShare', { value: undefined }));
        await largest(app).getByRole('button', { name: 'Share' }).tap();
        await expect.poll(app.readClipboard).toMatch(new RegExp(`^${youtube.url}/.*${MISSING_MAXRES_ID}`));
        await expect(app.button('Close ad')).toBeHidden();
    });
});
