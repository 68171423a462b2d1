import { driveApp } from '@/e2e/support/app';
import { expect, test } from '@/e2e/support/fixtures';

let other;
test.beforeEach(async ({ app, context, backend }) => {
    await expect(app.field('Video link')).toBeVisible();
    const page = await context.newPage();
    await page.goto(backend.url);
    other = driveApp(page);
});

test('an estimate edited in one window and labelled in another keeps both changes', async ({ app }) => {
    await other.openMore('History');
    await app.goTo('Calculator');
    await app.saveEstimate('1000', 'Quote');
    await other.text('Quote').tap();
    await other.field('Label').fill('Final quote');

    await app.openMore('History');
    await app.text('Quote').tap();
    await app.field('Views').fill('5000');
    await app.tap('Save');
    await expect(other.all('revenue')).toHaveText('$7.50');
    await other.tap('Save');
    await expect(app.field('Label')).toHaveValue('Final quote');
    await expect(app.button('Save')).toBeDisabled();

    await app.openMore('History');
    await expect(app.all('history-row')).toHaveText([/Final quote.*\$7\.50/]);
    await other.openMore('History');
    await other.tap('Delete');
    await expect(app.text('No saved estimates yet')).toBeVisible();
});

test('settings follow', async ({ app }) => {
    for (const window of [app, other]) await window.openMore('Settings');
    await other.field('Default RPM').fill('2');
    await expect(app.field('Default RPM')).toHaveValue('2');
    await app.field('Default RPM').fill('3');
    await app.radio('Dark').tap();
    await expect(other.radio('Dark')).toBeChecked();
    await expect(other.field('Default RPM')).toHaveValue('3');
});

test('My tags and the recent lookups follow', async ({ app }) => {
    await app.extract('sampleBread');
    await expect(other.all('recent-row')).toHaveCount(1);
    for (const [window, tag] of [
        [app, 'first'],
        [other, 'second'],
    ]) {
        await window.tap(/^My tags/);
        await window.field('Add a tag').fill(tag);
        await window.tap('Add');
    }
    for (const window of [app, other]) await expect(window.all('my-tag')).toHaveText([/first/, /second/]);
});
