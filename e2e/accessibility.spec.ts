import axe from 'axe-core';

import { expect, test } from '@/e2e/support/fixtures';
import { TOURS } from '@/e2e/support/tours';

// As a phone's text setting does, this doubles the type and leaves the spacing.
const DOUBLE_TEXT = `
    .text-xs { font-size: 24px !important; line-height: 32px !important }
    .text-sm { font-size: 28px !important; line-height: 40px !important }
    .text-base, input, textarea { font-size: 32px !important; line-height: 48px !important }
    .text-lg { font-size: 36px !important; line-height: 56px !important }
    .text-3xl { font-size: 60px !important; line-height: 72px !important }`;

async function axeFindings(page) {
    if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id} ×${nodes.length}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

function poorControls(page) {
    const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'textbox'];
    const controls = roles.map((role) => page.getByRole(role)).reduce((all, next) => all.or(next));
    return controls.evaluateAll((elements) =>
        elements.flatMap((element) => {
            const name = element.getAttribute('aria-label') || element.textContent.trim();
            const [width, height] = [element.offsetWidth, element.offsetHeight];
            return name && width >= 44 && height >= 44 ? [] : `${name || element.outerHTML}: ${width}×${height}`;
        }),
    );
}

/** Text and controls that reach past the screen's sides, or that a box of theirs cuts off with no ellipsis. */
function sidewaysOverflow(page) {
    return page.evaluate(() => {
        const isCutOff = (element) => {
            const { left, right } = element.getBoundingClientRect();
            if (left < -1 || right > innerWidth + 1) return true;
            const style = getComputedStyle(element);
            if (element.tagName === 'INPUT' || style.textOverflow === 'ellipsis') return false;
            if (element.scrollWidth > element.clientWidth + 1) return true;
            const frame = element.parentElement.closest('.rounded-2xl, .rounded-3xl')?.getBoundingClientRect();
            return frame && (left < frame.left - 1 || right > frame.right + 1);
        };
        const cutOff = [...document.querySelectorAll('[dir="auto"], button, input')]
            .filter((element) => !element.closest('[aria-hidden="true"], [inert]'))
            .filter((element) => element.checkVisibility() && isCutOff(element))
            .map((element) => element.getAttribute('aria-label') ?? element.textContent);
        return document.documentElement.scrollWidth > innerWidth ? ['the page', ...cutOff] : cutOff;
    });
}

async function accessProblems(page) {
    return [...(await axeFindings(page)), ...(await poorControls(page)), ...(await sidewaysOverflow(page))];
}

async function doubleTextProblems(page) {
    const style = await page.addStyleTag({ content: DOUBLE_TEXT });
    await expect(page.locator('.text-xs').first()).toHaveCSS('font-size', '24px');
    const problems = await sidewaysOverflow(page);
    await style.evaluate((element) => element.remove());
    return problems.map((problem) => `At 200% text: ${problem}`);
}

const SETUPS = [
    {
        name: 'light theme, and 200% text',
        options: { colorScheme: 'light' },
        checks: [accessProblems, doubleTextProblems],
    },
    {
        name: 'dark theme at 320 px, and 200% text',
        options: { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
        checks: [accessProblems, doubleTextProblems],
    },
];

for (const { name, options, checks } of SETUPS) {
    test.describe(name, () => {
        test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });

        for (const [screens, tour] of Object.entries(TOURS)) {
            test(`${screens}: accessible and within the screen`, async ({ app, page, youtube, backend }) => {
                const problems: string[] = [];
                await tour({ app, page, youtube, backend }, async (state, sign) => {
                    await expect(sign, state).toBeVisible();
                    // A tapped control stays dimmed for a moment.
                    await expect(page.locator(':active')).toHaveCount(0);
                    for (const check of checks) {
                        problems.push(...(await check(page)).map((problem) => `${state}: ${problem}`));
                    }
                });
                expect(problems).toEqual([]);
            });
        }
    });
}
