import { TAG_CHARACTER_LIMIT } from '@/config/limits';
import { drag } from '@/e2e/support/app';
import { expect, test } from '@/e2e/support/fixtures';
import { chartVideos } from '@/server/sample/queries';

const titlesOf = (region, edition = 0) => chartVideos(region, null, edition).map(({ title }) => title);
const rowAt = (app, rank) => app.all('trend-row').filter({ has: app.text(`#${rank}`) });

test.describe('with a key', () => {
    test.beforeEach(async ({ app }) => {
        await app.goTo('Trends');
        await expect(rowAt(app, 1)).toContainText(titlesOf('US')[0]);
    });

    test('a new chart’s rows stand in the document in their order, which the Tab key follows', async ({
        app,
        youtube,
        backend,
    }) => {
        youtube.set({ chartEdition: 1 });
        await backend.restart();
        await app.tap('Refresh');
        const now = titlesOf('US', 1);
        for (const position of [0, 1, 2]) await expect(app.all('trend-row').nth(position)).toContainText(now[position]);
    });

    test('opening a second tag leaves it where it was', async ({ app }) => {
        await app.tab('Shared tags').tap();
        const opener = (position) => app.all('shared-tag-row').nth(position).getByRole('button').first();
        await opener(0).tap();
        await expect(app.all('tag-video').first()).toBeVisible();
        await opener(1).tap({ trial: true });
        const { y } = await opener(1).boundingBox();
        await opener(1).tap();
        await expect(opener(1)).toHaveAttribute('aria-expanded', 'true');
        expect((await opener(1).boundingBox()).y).toBe(y);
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
            await expect(app.tab(`${name}: ${count}`)).toBeVisible();
        }
    });
});

test.describe('without a key', () => {
    test.use({ hasKey: false });

    test('every view has its first result in the upper half, even under the sample notice', async ({ app, page }) => {
        async function expectInUpperHalf(testID) {
            await expect(app.all(testID).first()).toBeVisible();
            await expect
                .poll(async () => (await app.all(testID).first().boundingBox()).y)
                .toBeLessThan(page.viewportSize().height / 2);
        }
        await app.goTo('Trends');
        await expect(app.text(/are new since/)).toBeVisible();
        await expectInUpperHalf('trend-row');
        await app.tab('Rising').tap();
        await expect(app.all('rising-tag-row').first()).toContainText(/\d+ channels, up from \d+/);
        await expectInUpperHalf('rising-tag-row');
        await app.tab('Shared tags').tap();
        await expectInUpperHalf('shared-tag-row');
        await app.tab('Compare').tap();
        await app.pickRegion('United Kingdom', /^Compare with/);
        await expectInUpperHalf('trend-row');
        await app.choose('Length', 'Longer');
        await app.tab('By tag').tap();
        await expectInUpperHalf('shared-tag-row');
    });
});
