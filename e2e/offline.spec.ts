import { waitForStartUp } from '@/e2e/support/app';
import { expect, test } from '@/e2e/support/fixtures';

test.beforeEach(async ({ app, page }) => {
    await expect(app.field('Video link')).toBeVisible();
    await waitForStartUp(page);
});

test('a video seen before opens as a dated saved copy, until the connection is back', async ({
    app,
    page,
    context,
}) => {
    await app.extract('sampleBread');
    await expect(app.all('recent-row')).toHaveCount(1);
    await page.reload();
    await waitForStartUp(page);

    await context.setOffline(true);
    await app.extract('sampleBread');
    await expect(app.text(/saved copy, .*\d{4}/)).toBeVisible();
    await expect(app.all('tag-chip')).toHaveCount(15);

    await context.setOffline(false);
    await expect(app.text(/saved copy/)).toBeHidden();
    await expect(app.all('tag-chip')).toHaveCount(15);
});

test('a video never seen says so, and loads by itself on reconnecting', async ({ app, context }) => {
    await context.setOffline(true);
    await app.extract('sampleBread');
    await expect(app.text("You're offline. Tags need a connection the first time.")).toBeVisible();

    await context.setOffline(false);
    await expect(app.all('tag-chip')).toHaveCount(15);
});

test('every screen and the region sheet open without a network', async ({ app, context }) => {
    await context.setOffline(true);

    await app.goTo('Calculator');
    await app.saveEstimate('250000', 'On the train');
    await app.goTo('Keywords');
    await app.search('baking');
    await expect(app.text("You're offline. Keywords need a connection the first time.")).toBeVisible();
    await app.goTo('Trends');
    await app.pickRegion('Japan');
    await expect(app.text("You're offline. A chart needs a connection the first time.")).toBeVisible();
    await app.openMore('Hashtags');
    await app.generate('baking');
    await expect(app.text("You're offline. Hashtags need a connection.")).toBeVisible();
    await app.openMore('Thumbnails');
    await app.extract('sampleBread');
    await expect(app.text("You're offline. Thumbnails need a connection.")).toBeVisible();
    await app.openMore('Channel');
    await app.lookUpChannel('@crumbandkettle');
    await expect(app.text("You're offline. A channel needs a connection the first time.")).toBeVisible();
    await app.openMore('History');
    await expect(app.all('history-row')).toContainText('$375.00');
    await app.openMore('Settings');
    await expect(app.button('Region: Japan')).toBeVisible();
});

test('a chart stays, and its rows open in Tags', async ({ app, context }) => {
    await app.goTo('Trends');
    await app.choose('Category', 'Howto & Style');
    const row = app.all('trend-row').filter({ hasText: 'Crumb & Kettle' }).first();
    await expect(row).toBeVisible();

    await context.setOffline(true);
    await app.tap('Refresh');
    await expect(app.text(/saved copy/)).toBeVisible();
    await row.tap();
    await expect(app.all('tag-chip').filter({ hasText: 'crumb and kettle' })).toBeVisible();
    await expect(app.text('The description comes with the full record.')).toBeVisible();

    await context.setOffline(false);
    await expect(app.button('Description')).toBeVisible();
});
