import { cleanup } from '@testing-library/react-native';

import { launchApp } from '@/testing/launchApp';
import { ago, BREAD, CAKE, ESTIMATE, numbered } from '@/testing/records';
import { countRenders } from '@/testing/renderLog';
import { storage } from '@/testing/storage';
import { extract, open, search, tapText, type } from '@/testing/user';

/** Opens every tab, History included, and then counts the renders of three everyday steps. */
async function rendersWith(estimateCount) {
    storage.erase();
    for (const id of numbered('e', estimateCount)) {
        const data = { ...ESTIMATE, id, createdAt: ago(0), updatedAt: ago(0) };
        storage.values.set(`creator-toolkit:estimate:${data.createdAt}:${id}`, JSON.stringify({ version: 1, data }));
    }
    (await launchApp()).ads.simulate('unavailable');
    await extract(BREAD);
    await extract(CAKE);
    await open('Keywords');
    await search('bread');
    for (const name of ['Trends', 'History', 'Calculator']) await open(name);
    await type('Views', '25');

    const keystroke = await countRenders(() => type('Views', '250'));
    const tabChange = await countRenders(() => open('Tags'));
    const savedLookup = await countRenders(() => tapText(BREAD.title));
    await cleanup();
    return { keystroke, tabChange, savedLookup };
}

test('a step renders only the screen in view, and the same with 10 or 2,000 estimates', async () => {
    const [few, many] = [await rendersWith(10), await rendersWith(2000)];
    if (process.env.SHOW_RENDERS) console.info(JSON.stringify(many));

    expect(many).toEqual(few);
    const screensIn = (counts) => Object.keys(counts).filter((name) => name !== 'shell');
    expect(Object.keys(many.keystroke)).toEqual(['CalculatorScreen']);
    expect(screensIn(many.tabChange).filter((name) => name !== 'TagsScreen')).toEqual([]);
    expect(Object.keys(many.savedLookup)).toEqual(['TagsScreen']);
});
