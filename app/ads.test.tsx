import { Keyboard } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/config/limits';
import { launchApp } from '@/testing/launchApp';
import { BREAD, numbered, videoOf } from '@/testing/records';
import { all, doubleTap, extract, open, search, tap, type, wait } from '@/testing/user';

const isAdShowing = () => all('full-screen-ad').length > 0;

const videos = numbered('video00000', 6).map((id) => videoOf(id));
const launch = () => launchApp('Tags', { backend: { videos: [BREAD, ...videos] } });

async function lookUp(count, from = 0) {
    for (const video of videos.slice(from, from + count)) await extract(video);
}

test('a banner is on every screen but Settings', async () => {
    await launch();
    const banners = {};
    for (const name of [
        'Calculator',
        'Keywords',
        'Trends',
        'Hashtags',
        'Thumbnails',
        'Channel',
        'History',
        'Settings',
        'Tags',
    ]) {
        await open(name);
        banners[name] = all('ad-banner').length;
    }
    expect(Object.keys(banners).filter((name) => banners[name] !== 1)).toEqual(['Settings']);
});

test('only successful lookups that the user started count toward a full-screen ad', async () => {
    await launch();
    await type('Video link', BREAD.videoId);
    await doubleTap('Extract');
    await extract({ videoId: 'missing0000' });
    await lookUp(1);
    await open('Trends');
    await open('Tags');
    expect(isAdShowing()).toBe(false);
    await lookUp(1, 1);
    expect(isAdShowing()).toBe(false);
    await open('Calculator');
    expect(isAdShowing()).toBe(true);
});

test('none shows on the same tab, with the keyboard up, or when the app changes tab', async () => {
    await launch();
    await lookUp(3);
    await open('Tags');
    await tap('Send views to Calculator');
    const keyboard = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    await open('Keywords');
    expect(isAdShowing()).toBe(false);
    keyboard.mockReturnValue(false);
    await open('Tags');
    expect(isAdShowing()).toBe(true);
});

test('the next one needs four minutes, across a restart, and three more lookups', async () => {
    const app = await launch();
    await lookUp(3);
    await open('Calculator');
    await tap('Close ad');

    await app.restart('Tags', 4 * MINUTE_MS - 10 * SECOND_MS);
    await lookUp(3);
    await open('Calculator');
    expect(isAdShowing()).toBe(false);
    await app.restart('Calculator', 10 * SECOND_MS);
    expect(isAdShowing()).toBe(true);
    await tap('Close ad');

    await app.restart('Calculator', 10 * MINUTE_MS);
    expect(isAdShowing()).toBe(false);
});

test('repeating a search, or coming back to it, counts once', async () => {
    await launchApp('Keywords');
    for (const term of ['bread', 'Bread', 'cake', 'bread']) await search(term);
    await open('Tags');
    await open('Keywords');
    await open('Tags');
    expect(isAdShowing()).toBe(false);
});

test('none follows a rewarded ad within four minutes', async () => {
    await launch();
    await lookUp(3);
    await tap('Open Thumbnails');
    await tap('Save to Photos', all('thumbnail-tile')[0]);
    await tap('Close ad');
    await open('Calculator');
    expect(isAdShowing()).toBe(false);
    await wait(4 * MINUTE_MS);
    await open('Tags');
    expect(isAdShowing()).toBe(true);
});
