import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, SECOND_MS } from '@/config/limits';
import { RPM_PROBLEMS, VIEWS_PROBLEMS } from '@/data/inputMessages';
import { launchApp } from '@/testing/launchApp';
import { BREAD, CAKE } from '@/testing/records';
import { storage } from '@/testing/storage';
import {
    all,
    control,
    doubleTap,
    extract,
    field,
    open,
    saveEstimate,
    tap,
    tapText,
    texts,
    type,
    wait,
} from '@/testing/user';

const savedViews = () => storage.keys('estimate:').map((key) => JSON.parse(storage.values.get(key)).data.views);

async function editSavedEstimate() {
    await launchApp('Calculator');
    await saveEstimate('1000', 'Old');
    await open('History');
    await tapText('Old');
    expect(screen.getByText('Editing a saved estimate')).toBeOnTheScreen();
}

describe('typing', () => {
    test('half a number turns Save off without scolding, until the field is left', async () => {
        await launchApp('Calculator');
        await type('Views', '1,');
        await wait(5 * SECOND_MS);
        expect([texts('field-error'), texts('revenue')]).toEqual([[], ['—']]);
        expect(control('Save')).toBeDisabled();
        await fireEvent(field('Views'), 'blur');
        expect(texts('field-error')).toEqual([VIEWS_PROBLEMS.notWhole]);
    });

    test('a number pad has a Done key', async () => {
        await launchApp('Calculator');
        expect(
            ['Views', 'RPM'].map((name) => field(name).props.returnKeyType ?? field(name).props.enterKeyHint),
        ).toEqual(['done', 'done']);
    });

    test.each(['1.2M views', '1,2 Mio. Aufrufe', '120万 回視聴'])('reads "%s" as YouTube means it', async (views) => {
        await launchApp('Calculator');
        await type('Views', views);
        expect(texts('revenue')).toEqual(['$1,800.00']);
    });

    test('what has two readings gets its message, and stays as typed', async () => {
        await launchApp('Calculator');
        await type('Views', '1,5');
        await type('RPM', '1,500');
        await wait(SECOND_MS);
        expect(texts('field-error')).toEqual([VIEWS_PROBLEMS.notWhole, RPM_PROBLEMS.twoReadings]);
        expect(field('RPM')).toHaveDisplayValue('1,500');
    });
});

describe('saving', () => {
    test('a double tap stores one record', async () => {
        await launchApp('Calculator');
        await type('Views', '1000');
        await doubleTap('Save');
        await tap('Save');
        expect(savedViews()).toEqual([1000]);
    });

    test('a failed write says so, keeps the values and can be tried again', async () => {
        await launchApp('Calculator');
        storage.fill();
        await saveEstimate('1000', 'Quote');
        expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
        expect(field('Label')).toHaveDisplayValue('Quote');
        storage.mend();
        await tap('Save');
        expect(savedViews()).toEqual([1000]);
    });

    test('a new default RPM starts new estimates and leaves saved ones alone', async () => {
        await launchApp('Calculator');
        await saveEstimate('1000');
        await open('Settings');
        await type('Default RPM', '4,25');
        await open('Calculator');
        expect(field('RPM')).toHaveDisplayValue('4.25');
        await open('History');
        expect(texts('history-row')).toEqual([expect.stringContaining('RPM $1.50')]);
    });

    test.each(['3', '1,500'])('typing %s as the default RPM leaves an unsaved estimate’s RPM alone', async (text) => {
        await launchApp('Calculator');
        await type('RPM', '7');
        await open('Settings');
        await type('Default RPM', text);
        await open('Calculator');
        expect(field('RPM')).toHaveDisplayValue('7');
    });

    test('another video’s views start afresh, grouped, with no label and the default RPM', async () => {
        await launchApp();
        await extract(CAKE);
        await tap('Send views to Calculator');
        await type('RPM', '9');
        await type('Label', 'For the cake');
        await tap('Views needed');
        await open('Tags');
        await extract(BREAD);
        await tap('Send views to Calculator');
        expect(['Views', 'RPM', 'Label'].map((name) => field(name).props.value)).toEqual(['1,234,567', '1.5', '']);

        await tap('Bring it back');
        expect(['RPM', 'Label'].map((name) => field(name).props.value)).toEqual(['9', 'For the cake']);
    });

    test('views that were only sent are not kept as an unsaved estimate', async () => {
        await launchApp();
        for (const video of [CAKE, BREAD]) {
            await open('Tags');
            await extract(video);
            await tap('Send views to Calculator');
        }
        expect(screen.queryByText('Bring it back')).toBeNull();
    });

    test.each([[['Clear all', 'Delete all']], [['Delete']]])(
        'works again once the estimate has gone by %j',
        async (taps) => {
            await launchApp('Calculator');
            await saveEstimate('1000');
            await open('History');
            for (const name of taps) await tap(name);
            await tap('Go to Calculator');
            await tap('Save');
            expect(savedViews()).toEqual([1000]);
        },
    );

    test('what was saved stays in view through a change of mode, and a default RPM that is refused', async () => {
        await launchApp('Calculator');
        await type('RPM', '2');
        await saveEstimate('250000', 'Acme');
        await tap('My RPM');
        await tap('Revenue');
        await open('Settings');
        for (const text of ['3', '3x']) await type('Default RPM', text);
        await open('Calculator');
        expect([texts('revenue'), field('Label').props.value]).toEqual([['$500.00'], 'Acme']);
        expect(control('Save')).toBeDisabled();
    });

    test('the next estimate does not inherit the saved one’s label', async () => {
        await launchApp('Calculator');
        await saveEstimate('1000', 'First');
        await type('Views', '2000');
        expect(field('Label')).toHaveDisplayValue('');
    });

    test('a default RPM that turns invalid leaves nothing of the typing behind', async () => {
        const app = await launchApp('Settings');
        for (const text of ['2', '2,5', '2,50', '2,500']) await type('Default RPM', text);
        await app.restart('Calculator');
        expect(field('RPM')).toHaveDisplayValue('1.5');
    });
});

describe('editing', () => {
    test('updates the same record, and the next save is a new one', async () => {
        await editSavedEstimate();
        await saveEstimate('2000');
        expect(savedViews()).toEqual([2000]);
        await wait(SECOND_MS);
        await saveEstimate('3000');
        expect(savedViews()).toEqual([2000, 3000]);
    });

    describe('once the change is saved', () => {
        beforeEach(async () => {
            await launchApp('Calculator');
            await type('RPM', '2');
            await saveEstimate('250000', 'Quote');
            await open('History');
            await tapText('Quote');
            await type('RPM', '4');
            await doubleTap('Save');
        });

        test('its figure stays in view', () => expect(texts('revenue')).toEqual(['$1,000.00']));

        test('making it again stores no duplicate', async () => {
            await wait(SECOND_MS);
            await type('RPM', '4.00');
            await tap('Save');
            expect(savedViews()).toEqual([250000]);
        });
    });

    test.each(['Cancel', 'Save'])('gives back the unsaved estimate that it interrupted, after %s', async (ending) => {
        await launchApp('Calculator');
        await saveEstimate('1000', 'Old');
        await type('Views', '9000');
        await open('History');
        await tapText('Old');
        await tap(ending);
        if (ending === 'Save') await tap('Bring it back');
        await tap('Save');
        expect(savedViews()).toEqual([1000, 9000]);
    });

    test('Bring it back swaps with newer typing, and loses neither', async () => {
        await launchApp('Calculator');
        await saveEstimate('1000', 'Old');
        await type('Views', '9000');
        await open('History');
        await tapText('Old');
        await tap('Save');
        await type('Views', '5000');
        for (const views of ['9000', '5000']) {
            await tap('Bring it back');
            expect(field('Views')).toHaveDisplayValue(views);
        }
    });

    test('keeps what was typed through a look at another row, and through Delete and Undo', async () => {
        await editSavedEstimate();
        await type('Label', 'Other');
        await tap('Save as new');
        for (const [row, views] of [
            ['Old', '7777'],
            ['Other', '1'],
        ]) {
            await open('History');
            await tapText(row);
            await type('Views', views);
        }
        await open('History');
        await tap('Delete', all('history-row')[0]);
        await tap('Undo');
        for (const [row, views] of [
            ['Old', '7777'],
            ['Other', '1'],
        ]) {
            await open('History');
            await tapText(row);
            expect(field('Views')).toHaveDisplayValue(views);
        }
    });

    test('keeps what was typed when its own row is tapped again', async () => {
        await editSavedEstimate();
        await type('Views', '7777');
        await open('History');
        await tapText('Old');
        expect(field('Views')).toHaveDisplayValue('7777');
    });

    test('Save as new keeps the original, and only an edited row says when it was', async () => {
        await editSavedEstimate();
        await type('Views', '2000');
        await doubleTap('Save as new');
        await open('History');
        expect(texts('history-row')).toEqual([
            'Old | $3.00 | 2,000 views · RPM $1.50',
            'Old | $1.50 | 1,000 views · RPM $1.50',
        ]);

        jest.setSystemTime(Date.now() + 90 * 60 * SECOND_MS);
        await tapText('$1.50');
        await saveEstimate('4000', 'Revised');
        await open('History');
        expect(texts('history-row')[1]).toBe('Revised | $6.00 | 4,000 views · RPM $1.50 | Edited today 13:30');
    });

    test('ends when views are sent from Tags, and keeps what was typed', async () => {
        await editSavedEstimate();
        await type('Views', '7777');
        await open('Tags');
        await extract(BREAD);
        await tap('Send views to Calculator');
        await tap('Save');
        expect(savedViews()).toEqual([1000, BREAD.viewCount]);
        await open('History');
        await tapText('Old');
        expect(field('Views')).toHaveDisplayValue('7777');
    });

    test('ends when its row is deleted', async () => {
        await editSavedEstimate();
        await open('History');
        await tap('Delete');
        await open('Calculator');
        expect(screen.queryByText('Editing a saved estimate')).toBeNull();
    });
});

describe('History', () => {
    test('offers Undo for five seconds', async () => {
        await launchApp('Calculator');
        await saveEstimate('1000');
        await open('History');
        await tap('Delete');
        await wait(4.5 * SECOND_MS);
        expect(control('Undo')).toBeOnTheScreen();
        await wait(0.5 * SECOND_MS);
        expect(screen.queryByText('Undo')).toBeNull();
    });

    test('asks before Clear all, which also cancels a pending Undo', async () => {
        await launchApp('Calculator');
        await saveEstimate('1000');
        await saveEstimate('2000');
        await open('History');
        await tap('Delete', all('history-row')[0]);
        await tap('Clear all');
        await tap('Cancel');
        expect(savedViews()).toEqual([1000]);
        await tap('Clear all');
        await tap('Delete all');
        expect(savedViews()).toEqual([]);
        expect(screen.queryByText('Undo')).toBeNull();
    });

    test('turns Today into Yesterday while it is open', async () => {
        await launchApp('Calculator');
        await saveEstimate('1000');
        await open('History');
        jest.setSystemTime(Date.now() + DAY_MS / 2);
        await wait(15 * SECOND_MS);
        expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    });

    test('is untouched by Clear lookup cache, as are the settings', async () => {
        await launchApp();
        await extract(BREAD);
        await tap('Send views to Calculator');
        await tap('Save');
        await open('Settings');
        await tap('Dark');
        await tap('Clear lookup cache');
        expect([storage.keys('cache:'), savedViews()]).toEqual([[], [BREAD.viewCount]]);
        expect(control('Dark')).toBeChecked();
    });
});
