import { screen } from '@testing-library/react-native';

import { DAY_MS, SECOND_MS } from '@/config/limits';
import { CHANNEL_NAMES_REASON } from '@/data/notices';
import { device } from '@/testing/device';
import { launchApp } from '@/testing/launchApp';
import { BREAD, CAKE, numbered, videoOf } from '@/testing/records';
import { storage } from '@/testing/storage';
import {
    all,
    control,
    doubleTap,
    extract,
    field,
    goOffline,
    open,
    search,
    submit,
    tap,
    tapText,
    texts,
    type,
    wait,
} from '@/testing/user';

const NAMED = { ...BREAD, tags: [...BREAD.tags, 'crumb kitchen bread'] };

async function addVideos(...videos) {
    const app = await launchApp('Tags', { backend: { videos } });
    app.ads.simulate('unavailable');
    for (const video of videos) {
        await extract(video);
        await tap('Add to My tags');
    }
    return app;
}

async function copied() {
    await tap('Copy my tags');
    return device.clipboard;
}

test('rivals become one list, with its evidence and their names set apart', async () => {
    await addVideos(NAMED, CAKE);
    await tap('My tags (1)');
    expect(texts('my-tag')).toEqual([
        'Sourdough | 2 of 2 channels',
        'bread recipe | 1 of 2 channels',
        'パン | 1 of 2 channels',
        'cake | 1 of 2 channels',
        'crumb kitchen bread | 1 of 2 channels',
    ]);
    expect(screen.getByText(CHANNEL_NAMES_REASON)).toBeOnTheScreen();
    await tapText('パン');
    expect(all('my-tag')[2]).toBeChecked();
    await submit('Add a tag', 'my bakery, CAKE', 'Add');
    expect([await copied(), field('Add a tag').props.value]).toEqual(['my bakery, Sourdough, パン, CAKE', '']);
});

test('adding twice changes nothing, and an addition can be undone for five seconds', async () => {
    await addVideos(BREAD, CAKE);
    await doubleTap('Add to My tags');
    expect(screen.getByText('Already in My tags')).toBeOnTheScreen();
    await tap('Undo');
    expect(control('My tags (3)')).toBeOnTheScreen();
    await tap('Add to My tags');
    await wait(5 * SECOND_MS);
    expect(screen.queryByText('Undo')).toBeNull();
});

test('a search adds its ranking videos and opens the list', async () => {
    await launchApp('Keywords');
    await search('bread');
    await tap('Add to My tags');
    expect(await copied()).toBe('Sourdough');
    await tap('Back');
    expect(all('ranking-row')).toHaveLength(2);
});

test('a row in Trends adds its tag, which can be removed again', async () => {
    await launchApp('Trends');
    await tap('Shared tags');
    await tap('Add speedrun to My tags');
    await open('Tags');
    await tap('My tags (1)');
    expect(texts('my-tag')).toEqual(['speedrun | From Trends']);
    await tap('Remove speedrun');
    expect(control('Copy my tags')).toBeDisabled();
    await tap('Undo');
    expect(await copied()).toBe('speedrun');
});

test('each removal has its own Undo, and half-typed text outlasts a change of tab', async () => {
    await launchApp();
    await tap(/^My tags/);
    await submit('Add a tag', 'one, two, three', 'Add');
    for (const name of ['Remove one', 'Remove two', 'Undo', 'Undo']) await tap(name);
    expect((await copied()).split(', ').sort()).toEqual(['one', 'three', 'two']);

    await type('Add a tag', 'half typ');
    await open('Trends');
    await open('Tags');
    await tap(/^My tags/);
    expect(field('Add a tag')).toHaveDisplayValue('half typ');
});

test('an addition counts only the tags that are new', async () => {
    await addVideos(BREAD);
    await tap(/^My tags/);
    await submit('Add a tag', 'sourdough\nrye\noven\n', 'Add');
    expect(screen.getByText('Added 2 tags to My tags')).toBeOnTheScreen();
});

test('the meter says how much to drop', async () => {
    await launchApp();
    await tap(/^My tags/);
    await submit('Add a tag', numbered('x'.repeat(99), 6).join(), 'Add');
    expect(screen.getByText('605 of 500 characters')).toBeOnTheScreen();
    expect(screen.getByText('Drop 105 characters to fit YouTube’s limit.')).toBeOnTheScreen();
});

test('ticked and typed tags outlast Clear lookup cache, restarts and 30 days offline, and the rest does not', async () => {
    const app = await addVideos(BREAD, CAKE);
    await tap(/^My tags/);
    await submit('Add a tag', 'mine', 'Add');
    await open('Settings');
    await tap('Clear lookup cache');
    await goOffline();
    await app.restart('Tags', 31 * DAY_MS);
    await tap(/^My tags/);
    expect([await copied(), all('my-tag').length]).toEqual(['mine, Sourdough', 2]);
    expect([...storage.values.values()].join()).not.toMatch(/recipe|cake/);
});

test('Start over asks first', async () => {
    await addVideos(BREAD);
    await tap(/^My tags/);
    await tap('Start over');
    await tap('Cancel');
    expect(all('my-tag')).toHaveLength(3);
    await tap('Start over');
    await tap('Empty the list');
    expect([all('my-tag'), screen.queryByText('Undo')]).toEqual([[], null]);
});

test('says so at its limit, and keeps typed text that could not be stored', async () => {
    const { api } = await launchApp('Keywords');
    api.ranking = numbered('v', 51).map((id) => videoOf(id, { tags: ['tag'] }));
    await search('bread');
    await tap('Add to My tags');
    expect(screen.getByText(/^My tags holds up to 50 videos/)).toBeOnTheScreen();

    await open('Tags');
    await tap(/^My tags/);
    storage.failsWrites = true;
    await submit('Add a tag', 'mine', 'Add');
    expect(screen.getByText(/^Could not change My tags/)).toBeOnTheScreen();
    expect(field('Add a tag')).toHaveDisplayValue('mine');
});
