import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/config/limits';
import { device } from '@/testing/device';
import { launchApp } from '@/testing/launchApp';
import { BREAD, pictureUrl } from '@/testing/records';
import {
    all,
    extract,
    field,
    generate,
    lookUpChannel,
    open,
    pickRegion,
    saveEstimate,
    tap,
    texts,
    type,
    wait,
} from '@/testing/user';

// Checks 5 to 7 are with the Tags screen's own tests.

test('acceptance 1: 250000 views at the default RPM are $375.00', async () => {
    await launchApp('Calculator');
    await type('Views', '250000');

    expect(field('RPM')).toHaveDisplayValue('1.5');
    expect(texts('revenue')).toEqual(['$375.00']);
});

test('acceptance 2: 1234567 views at 3.33 are $4,111.11', async () => {
    await launchApp('Calculator');
    await type('Views', '1234567');
    await type('RPM', '3.33');

    expect(texts('revenue')).toEqual(['$4,111.11']);
});

test('acceptance 3: two estimates are listed under Today, newest first', async () => {
    await launchApp('Calculator');
    await saveEstimate('1000', 'First');
    await saveEstimate('2000', 'Second');
    await open('History');

    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(texts('history-row')).toEqual([expect.stringContaining('Second'), expect.stringContaining('First')]);
});

test('acceptance 4: Undo brings a row back, and a delete without it survives a restart', async () => {
    const app = await launchApp('Calculator');
    await saveEstimate('1000');
    await open('History');
    await tap('Delete');
    expect(all('history-row')).toHaveLength(0);
    await tap('Undo');
    expect(all('history-row')).toHaveLength(1);

    await tap('Delete');
    await app.restart('History');
    expect(screen.getByText('No saved estimates yet')).toBeOnTheScreen();
});

test('acceptance 8: "baking" gives 50 different hashtags to copy', async () => {
    await launchApp('Hashtags');
    await generate('baking');
    await tap('Copy all');

    const chips = texts('hashtag-chip');
    expect(new Set(chips.filter((chip) => chip.startsWith('#'))).size).toBe(50);
    expect(chips).toHaveLength(50);
    expect(device.clipboard).toBe(chips.join(' '));
});

async function watchAdToSave(seconds) {
    await launchApp('Thumbnails');
    await extract(BREAD);
    await tap('Save to Photos', all('thumbnail-tile')[0]);
    await wait(seconds * SECOND_MS);
    device.steps.push('ad closed');
    await tap('Close ad');
    await wait(SECOND_MS);
}

test('acceptance 9: an ad closed early saves nothing and asks for no permission', async () => {
    await watchAdToSave(4);

    expect(device.steps).toEqual(['ad closed']);
    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
});

test('acceptance 10: a finished ad, then permission, puts the picture in Photos', async () => {
    await watchAdToSave(5);

    expect(device.steps).toEqual(['ad closed', 'add-only permission', 'save']);
    expect(device.photos).toEqual([pictureUrl(BREAD.videoId, 'maxres')]);
    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
});

test('acceptance 11: JP replaces a US chart that is still loading, and survives a restart', async () => {
    const japan = [expect.stringMatching(/^#1 .*World song/), expect.stringMatching(/^#2 .*ラーメン/)];
    const app = await launchApp();
    const release = app.api.hold('trends', 'US');
    await open('Trends');
    await pickRegion('Japan');
    release();
    await wait();
    expect(texts('trend-row')).toEqual(japan);

    await app.restart('Trends');
    expect(texts('trend-row')).toEqual(japan);
});

test('acceptance 12: a handle that does not exist gets "No channel found"', async () => {
    const { crashes } = await launchApp('Channel');
    await lookUpChannel('@nobody');

    expect(screen.getByText('No channel found')).toBeOnTheScreen();
    expect(crashes.reports).toEqual([]);
});
