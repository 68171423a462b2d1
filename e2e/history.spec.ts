import { doubleTap, drag, waitForStartUp } from '@/e2e/support/app';
import { expect, test } from '@/e2e/support/fixtures';

const ESTIMATE_COUNT = 300;

test.beforeEach(async ({ app, page }) => {
    await app.goTo('Calculator');
    await app.saveEstimate('250000', 'Estimate 0');
    // Older copies of the record that the app has just stored, an hour apart.
    await page.evaluate((count) => {
        const [key, text] = Object.entries(localStorage).find(([name]) => name.includes('estimate:'));
        const { version, data } = JSON.parse(text);
        for (let age = 1; age < count; age += 1) {
            const createdAt = new Date(Date.parse(data.createdAt) - age * 3_600_000).toISOString();
            const copy = { ...data, id: crypto.randomUUID(), label: `Estimate ${age}`, createdAt };
            const copyKey = key.replace(data.createdAt, createdAt).replace(data.id, copy.id);
            localStorage.setItem(copyKey, JSON.stringify({ version, data: copy }));
        }
    }, ESTIMATE_COUNT);
    await page.reload();
    await waitForStartUp(page);
    await app.openMore('History');
});

async function swipeLeft(page, label, distance) {
    await label.hover();
    const { y } = await label.boundingBox();
    await drag(page, { x: 290, y: y + 10 }, { x: -distance, y: 0 });
}

test('a swipe deletes one row, Undo puts it back, and a delete outlasts a reload', async ({ app, page }) => {
    await swipeLeft(page, app.text('Estimate 1'), 220);
    await expect(app.text('Estimate 1')).toBeHidden();
    await app.tap('Undo');
    await expect(app.text('Estimate 1')).toBeInViewport({ ratio: 1 });

    await swipeLeft(page, app.text('Estimate 2'), 220);
    await expect(app.text('Estimate 2')).toBeHidden();
    await expect(app.text('Estimate 3')).toBeInViewport({ ratio: 1 });

    await page.reload();
    await app.openMore('History');
    for (const kept of [0, 1, 3]) await expect(app.text(`Estimate ${kept}`)).toBeVisible();
    await expect(app.text('Estimate 2')).toBeHidden();
});

test('a tap on a row that can be swiped still opens it', async ({ app }) => {
    await app.text('Estimate 2').tap();
    await expect(app.field('Label')).toHaveValue('Estimate 2');
});

test('a finger scrolls the rows without deleting or opening one', async ({ app, page }) => {
    await app.text('Estimate 3').hover();
    const { y } = await app.text('Estimate 3').boundingBox();
    await drag(page, { x: 200, y }, { x: -10, y: -300 });

    await expect(app.text('Estimate 0')).not.toBeInViewport();
    await expect(app.button('Undo')).toBeHidden();
    await expect(app.tab('More')).toHaveAttribute('aria-selected', 'true');
});

test('scrolling reaches the oldest of hundreds, with only a screenful drawn', async ({ app, page }) => {
    await app.text('Estimate 3').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 3000);
        await expect(app.text(`Estimate ${ESTIMATE_COUNT - 1}`)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 90_000 });
    expect(await app.all('history-row').count()).toBeLessThan(60);
});

const storedCount = (page) =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('estimate:')).length);
const deleteIn = (app, label) =>
    app
        .all('history-row')
        .filter({ has: app.text(label) })
        .getByRole('button', { name: 'Delete' });

test('a double tap on Delete removes one row', async ({ app, page }) => {
    await doubleTap(deleteIn(app, 'Estimate 2'));
    expect(await storedCount(page)).toBe(ESTIMATE_COUNT - 1);
});

test('a double tap on Undo brings the row back, and removes no other', async ({ app, page }) => {
    await deleteIn(app, 'Estimate 2').tap();
    await doubleTap(app.button('Undo'));
    expect(await storedCount(page)).toBe(ESTIMATE_COUNT);
    await expect(app.tab('More')).toHaveAttribute('aria-selected', 'true');
});

test('a finger that drums on Delete removes one row', async ({ app, page }) => {
    await doubleTap(deleteIn(app, 'Estimate 2'), Array(6).fill(150));
    expect(await storedCount(page)).toBe(ESTIMATE_COUNT - 1);
});

test('Undo takes no tap in the moment that it appears', async ({ app, page }) => {
    const isHitAtOnce = page.waitForFunction(() => {
        const undo = document.querySelector('[aria-label=Undo]');
        const { x, y, width, height } = undo?.getBoundingClientRect() ?? {};
        return undo && [undo.contains(document.elementFromPoint(x + width / 2, y + height / 2))];
    });
    await deleteIn(app, 'Estimate 2').tap();
    expect(await (await isHitAtOnce).jsonValue()).toEqual([false]);
    await app.tap('Undo');
    await expect(app.text('Estimate 2')).toBeVisible();
});

test('an Undo that comes just too late lands on nothing', async ({ app, page }) => {
    await deleteIn(app, 'Estimate 2').tap();
    const { x, y, width, height } = await app.button('Undo').boundingBox();
    await page.waitForFunction(() => !document.querySelector('[aria-label=Undo]'));
    await page.waitForTimeout(300);
    await page.touchscreen.tap(x + width / 2, y + height * 0.1);
    await page.waitForTimeout(300);
    expect(await storedCount(page)).toBe(ESTIMATE_COUNT - 1);
    await expect(app.tab('More')).toHaveAttribute('aria-selected', 'true');
});

test('a double tap on Save while editing stores the change and goes nowhere', async ({ app, page }) => {
    await app.text('Estimate 2').tap();
    await app.field('RPM').fill('4');
    await doubleTap(app.button('Save'));
    await expect(app.all('revenue')).toHaveText('$1,000.00');
    expect(await storedCount(page)).toBe(ESTIMATE_COUNT);
});
