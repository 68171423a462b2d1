import { readFile } from 'node:fs/promises';

import { doubleTap } from '@/e2e/support/app';
import { expect, test } from '@/e2e/support/fixtures';
import { LARGE_PREFIX, syntheticId } from '@/server/testing/syntheticVideos';

const BREAD_TAGS =
    'sourdough, sourdough bread, sourdough for beginners, bread recipe, sourdough starter, no knead bread, ' +
    'dutch oven bread, artisan bread, bread baking, how to score bread, baking tips, baking for beginners, ' +
    'crumb and kettle, baking, home baking';

test('a shared link becomes copied tags and an estimate that survives a reload', async ({ app, page, youtube }) => {
    await app.writeClipboard('Watch this https://youtu.be/sampleBread?si=abc tonight');
    await app.tap('Paste');
    await expect(app.button('Copy all tags')).toBeInViewport({ ratio: 1 });
    await app.tap('Copy all tags');
    await expect.poll(app.readClipboard).toBe(BREAD_TAGS);

    await app.tap('Send views to Calculator');
    await expect(app.field('Views')).toHaveValue(/^1,?284,?503$/);
    await expect(app.all('revenue')).toHaveText('$1,926.75');
    await app.field('Label').fill('Sponsor quote');
    await app.tap('Save');
    await expect(app.text('Saved to History')).toBeVisible();

    await page.reload();
    await app.all('recent-row').tap();
    await expect(app.all('tag-chip')).toHaveText(BREAD_TAGS.split(', '));
    await app.openMore('History');
    await expect(app.text('Today')).toBeVisible();
    await expect(app.all('history-row')).toContainText(/Sponsor quote.*\$1,926\.75/);
    expect(youtube.calls()).toHaveLength(1);
});

test('a double tap on a recent lookup opens it, and presses nothing on its card', async ({ app }) => {
    const ids = [0, 1, 2, 3, 4].map((serial) => syntheticId(serial, LARGE_PREFIX));
    for (const videoId of ids) {
        await app.extract(videoId);
        await expect(app.button('Copy all tags')).toBeVisible();
    }
    await app.writeClipboard('untouched');
    for (const position of [2, 3, 4]) {
        await app.tap('Clear');
        await doubleTap(app.all('recent-row').nth(position));
        await expect(app.field('Video link')).toHaveValue(`https://youtu.be/${ids.at(-1 - position)}`);
        expect(await app.readClipboard()).toBe('untouched');
    }
});

test('a tag copies alone', async ({ app }) => {
    await app.extract('sampleBread');
    await app.tap('no knead bread');
    await expect.poll(app.readClipboard).toBe('no knead bread');
});

test('a refused clipboard leaves the field alone', async ({ app, context }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await app.field('Video link').fill('youtu.be/half');
    await app.tap('Paste');
    await expect(app.text(/^Nothing to paste/)).toBeVisible();
    await expect(app.field('Video link')).toHaveValue('youtu.be/half');
});

test('the keyboard alone does the job, and never lands on a hidden tab', async ({ app, page }) => {
    await app.field('Video link').fill('sampleBread');
    await page.keyboard.press('Enter');
    await app.button('Send views to Calculator').press('Enter');
    await expect(app.all('revenue')).toHaveText('$1,926.75');

    await app.field('Views').focus();
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
});

test('the full-screen ad comes on a tab change after three lookups, and not again after a reload', async ({
    app,
    page,
}) => {
    async function lookUpThree() {
        for (const [videoId, tagCount] of [
            ['sampleBread', 15],
            ['sampleNoTag', 0],
            ['sampleShort', 9],
        ]) {
            await app.extract(videoId);
            await expect(app.all('tag-chip')).toHaveCount(tagCount);
        }
        await app.goTo('Calculator');
    }

    await lookUpThree();
    await app.tap('Close ad');
    await app.saveEstimate('250000', 'After the ad');

    await page.reload();
    await lookUpThree();
    await app.saveEstimate('250000', 'With no ad');
    await expect(app.button('Close ad')).toBeHidden();
});

test('the chosen theme overrides the system’s and survives a reload', async ({ app, page }) => {
    await app.openMore('Settings');
    await app.radio('Dark').tap();
    await expect(app.field('Default RPM')).toHaveCSS('color', 'rgb(255, 255, 255)');
    await page.reload();
    await expect(app.text('See any video’s exact tags')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test.describe('without a key', () => {
    test.use({ hasKey: false });

    test('a sample is labelled, and its tags copy without scrolling', async ({ app, youtube }) => {
        await app.tap(/^Sourdough Bread for Beginners/);
        await expect(app.button('Copy all tags')).toBeInViewport({ ratio: 1 });
        await expect(app.text('Sample data')).toBeInViewport();
        await app.tap('Copy all tags');
        await expect.poll(app.readClipboard).toBe(BREAD_TAGS);
        expect(youtube.calls()).toEqual([]);
    });

    test('any other video needs a key', async ({ app }) => {
        await app.extract('unknownVid0');
        await expect(app.text('This lookup needs an API key')).toBeVisible();
        await expect(app.all('tag-chip')).toHaveCount(0);
    });

    test('a sample does not pass for real once there is a key', async ({ app, page, backend, youtube }) => {
        await app.extract('sampleBread');
        await expect(app.all('recent-row')).toContainText('Sample data');

        youtube.set({ removed: ['sampleBread'] });
        await backend.restart({ hasKey: true });
        await page.reload();
        await app.extract('sampleBread');
        await expect(app.text('Video not found or not public')).toBeVisible();
        await expect(app.all('recent-row')).toHaveCount(0);
    });
});

test('clearing a card while its video joins the recent lookups keeps the list whole', async ({ app, page }) => {
    const lookUp = async (serial) => {
        await app.field('Video link').fill(syntheticId(serial, LARGE_PREFIX));
        await page.keyboard.press('Enter');
        await app.button('Copy all tags').waitFor();
        await app.button('Clear').dispatchEvent('click');
    };
    // A slow phone is still drawing the longer list when the tap arrives.
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
    for (let serial = 0; serial < 14; serial += 1) await lookUp(serial);
    await expect(app.all('recent-row').nth(3)).toBeVisible();
});

test.describe('on a small phone', () => {
    test.use({ viewport: { width: 360, height: 640 } });

    test('Paste shows the count, Copy all tags and the first tag without scrolling', async ({ app }) => {
        await app.writeClipboard('https://youtu.be/sampleBread');
        await app.tap('Paste');
        for (const part of [
            app.text('15 tags'),
            app.button('Copy all tags'),
            app.all('tag-chip').first(),
            app.button('Paste'),
        ])
            await expect(part).toBeInViewport({ ratio: 1 });
        await expect(app.text('You accept')).toBeHidden();
    });

    test('sent views show their revenue, wherever the calculator was scrolled', async ({ app }) => {
        await app.goTo('Calculator');
        await app.button('See past estimates').scrollIntoViewIfNeeded();
        await expect(app.all('revenue')).not.toBeInViewport({ ratio: 1 });
        await app.goTo('Tags');
        await app.extract('sampleBread');
        await app.tap('Send views to Calculator');
        await expect(app.all('revenue')).toBeInViewport({ ratio: 1 });
    });

    test('Save brings the saved figure into view', async ({ app }) => {
        await app.goTo('Calculator');
        await app.field('Views').fill('250000');
        await app.button('See past estimates').scrollIntoViewIfNeeded();
        await app.tap('Save');
        await expect(app.text('Estimated revenue')).toBeInViewport({ ratio: 1 });
    });

    test('a term becomes a list on the clipboard, whose meter stays in view', async ({ app, page }) => {
        await app.goTo('Keywords');
        await app.search('baking');
        await app.reach('Add to My tags');
        await app.tap('Copy my tags');
        await expect.poll(app.readClipboard).toMatch(/^baking, /);
        expect(await app.readClipboard()).not.toMatch(/flour lab/i);
        await app.all('my-tag').first().hover();
        await page.mouse.wheel(0, 2000);
        await expect(app.field('Add a tag')).not.toBeInViewport();
        await expect(app.text(/^\d+ of 500 characters$/)).toBeInViewport();
    });
});

test('a pasted column of tags is a list, and Enter adds it', async ({ app, page }) => {
    await app.tap(/^My tags/);
    await app.writeClipboard('rye bread\r\noven\nパン\n');
    await app.field('Add a tag').press('ControlOrMeta+v');
    await page.keyboard.press('Enter');
    await expect(app.all('my-tag')).toHaveText([/rye bread/, /oven/, /パン/]);
    await expect(app.field('Add a tag')).toHaveValue('');
});

test('a quote is copied where there is no share sheet, and History downloads as a CSV', async ({ app, page }) => {
    await app.goTo('Calculator');
    await app.saveEstimate('800K', '=パン');
    await app.tap('Share');
    await expect.poll(app.readClipboard).toContain('Estimated revenue: $1,200.00');
    await app.tap('See past estimates');
    const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export')]);
    expect(download.suggestedFilename()).toMatch(/^estimates-[\d-]+\.csv$/);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFLabel,.*\r\n"'=パン",800000,1\.50,1200\.00,/);
});
