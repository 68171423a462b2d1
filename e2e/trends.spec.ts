import { TAG_CHARACTER_LIMIT } from '@/config/limits';
import { drag } from '@/e2e/support/app';
import { expect, test } from '@/e2e/support/fixtures';
import { chartVideos } from '@/server/sample/queries';

const titlesOf = (region, edition = 0) => chartVideos(region, null, edition).map(({ title }) => title);
const rowAt = (app, rank) => app.all('trend-row').filter({ has: app.text(`#${rank}`) });

async function expectThreeRowsInView(app) {
    for (const rank of [1, 2, 3]) await expect(rowAt(app, rank)).toBeInViewport({ ratio: 1 });
}

test.describe('with a key', () => {
    test.beforeEach(async ({ app }) => {
        await app.goTo('Trends');
        await expect(rowAt(app, 1)).toContainText(titlesOf('US')[0]);
    });

    test('three rows show without scrolling, also under the line about movement', async ({ app, youtube, backend }) => {
        await expectThreeRowsInView(app);
        await expect(app.all('move-mark')).toHaveCount(0);

        youtube.set({ chartEdition: 1 });
        await backend.restart();
        await app.tap('Refresh');
        const [before, now] = [titlesOf('US'), titlesOf('US', 1)];
        const newCount = now.filter((title) => !before.includes(title)).length;
        await expect(app.text(new RegExp(`^${newCount} of ${now.length} are new since`))).toBeInViewport();
        await expectThreeRowsInView(app);
        // The Tab key and screen readers follow the document's order.
        for (const position of [0, 1, 2]) await expect(app.all('trend-row').nth(position)).toContainText(now[position]);
    });

    test('the region sheet searches by code, and the choice and recents survive a reload', async ({ app, page }) => {
        const regions = page.getByRole('dialog').getByRole('button', { name: /^(?!Close|Dismiss)/ });
        await app.pickRegion('Germany');
        await app.tap(/^Region/);
        await app.field('Search regions').fill('jp');
        await expect(regions).toHaveText([/Japan/]);
        await page.keyboard.press('Enter');
        await expect(rowAt(app, 1)).toContainText(titlesOf('JP')[0]);

        await page.reload();
        await app.openMore('Settings');
        await app.tap('Region: Japan');
        await expect(regions.nth(0)).toContainText('Japan');
        await expect(regions.nth(1)).toContainText('Germany');
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toBeHidden();
    });

    test('a finger scrolls the region sheet', async ({ app, page }) => {
        await app.tap(/^Region/);
        await expect(app.button(/^Bolivia/)).toBeInViewport();
        await app.button(/^Algeria/).hover();
        await expect(app.button(/^Algeria/)).toBeInViewport();
        await drag(page, { x: 200, y: 700 }, { x: 0, y: -450 });
        await expect(app.button(/^Algeria/)).not.toBeInViewport();
        await expect(app.field('Search regions')).toBeInViewport();
    });

    test('a remembered category far along its row is in view after a reload', async ({ app, page }) => {
        await app.radio('Pets & Animals').tap();
        await expect(app.radio('Pets & Animals')).toBeChecked();
        await page.reload();
        await app.goTo('Trends');
        await expect(app.radio('Pets & Animals')).toBeChecked();
        await expect(app.radio('Pets & Animals')).toBeInViewport({ ratio: 0.99 });
    });

    test('a row opens in Tags at no cost in quota', async ({ app, youtube }) => {
        await rowAt(app, 2).tap();
        await expect(app.button('Description')).toBeVisible();
        await expect(app.all('tag-chip')).toHaveText(chartVideos('US', null, 0)[1].tags);
        expect(youtube.calls()).toHaveLength(1);
    });

    test('the top shared tags copy, best first and within YouTube’s limit', async ({ app }) => {
        await app.tab('Shared tags').tap();
        await app.tap('Copy top tags');
        await expect(app.text(/^Copied \d+ tags$/)).toBeVisible();
        const tags = (await app.readClipboard()).split(', ');
        expect(tags.length).toBeGreaterThan(10);
        expect(tags.join(',').length).toBeLessThanOrEqual(TAG_CHARACTER_LIMIT);
        await expect(app.all('shared-tag-row').first().getByText(tags[0], { exact: true })).toBeVisible();
    });

    test('a comparison counts what two charts share', async ({ app }) => {
        await app.tab('Compare').tap();
        await app.pickRegion('Germany', /^Compare with/);
        const [here, there] = [titlesOf('US'), titlesOf('DE')];
        const both = here.filter((title) => there.includes(title)).length;
        const counts = { 'In both': both, 'Only in US': here.length - both, 'Only in DE': there.length - both };
        for (const [name, count] of Object.entries(counts)) {
            await expect(app.tab(new RegExp(name)).getByText(String(count), { exact: true })).toBeVisible();
        }
    });
});

test.describe('without a key', () => {
    test.use({ hasKey: false });

    test('three rows show under the sample notice and the line about movement', async ({ app, page }) => {
        // The sample charts shift with the server's clock, so the first reply is made to differ.
        await page.route(
            '**/trends?*',
            async (route) => {
                const chart = await (await route.fetch()).json();
                await route.fulfill({ json: { ...chart, items: chart.items.slice(0, -10) } });
            },
            { times: 1 },
        );
        await app.goTo('Trends');
        await expectThreeRowsInView(app);

        await app.tap('Refresh');
        await expect(app.text(/are new since/)).toBeInViewport();
        await expect(app.text(/Sample data/)).toBeInViewport();
        await expectThreeRowsInView(app);
    });
});
