import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform, StyleSheet } from 'react-native';

import { LINK_PROBLEMS } from '@/data/inputMessages';
import { device, emit } from '@/testing/device';
import { launchApp } from '@/testing/launchApp';
import { BREAD, CAKE, linkTo, videoOf } from '@/testing/records';
import {
    all,
    control,
    extract,
    field,
    happen,
    goOffline,
    goOnline,
    open,
    submit,
    switchApps,
    tap,
    tapText,
    texts,
    type,
    wait,
} from '@/testing/user';

describe('Paste', () => {
    test('acceptance 5: a pasted short link shows the video and its tags at once', async () => {
        await launchApp();
        device.clipboard = linkTo(BREAD);
        await tap('Paste');

        expect(screen.getByRole('heading', { name: BREAD.title })).toBeOnTheScreen();
        expect(screen.getByText('1,234,567 views · 14 Mar 2026')).toBeOnTheScreen();
        expect(screen.getByText(/Flour, water and salt/)).toBeOnTheScreen();
        expect(texts('tag-chip')).toEqual(BREAD.tags);
        expect(screen.getByText('3 tags')).toBeOnTheScreen();
    });

    test('acceptance 7: "hello world" gets an inline error and makes no request', async () => {
        const { api } = await launchApp();
        device.clipboard = 'hello world';
        await tap('Paste');

        expect(texts('field-error')).toEqual([LINK_PROBLEMS.notLink]);
        expect(field('Video link')).toHaveDisplayValue('hello world');
        expect(api.calls).toEqual([]);
    });

    test('takes a link that iOS holds as a URL and not as text', async () => {
        await launchApp();
        device.copiedUrl = linkTo(BREAD);
        await tap('Paste');
        expect(texts('tag-chip')).toEqual(Platform.OS === 'ios' ? BREAD.tags : []);
    });

    test.each([
        ['in share text', `Watch this!\n${linkTo(BREAD)}?si=abc via YouTube`],
        ['that touches other words', `これ${linkTo(BREAD)}を見て`],
        ['with a second question mark', `https://www.youtube.com/watch?v=${BREAD.videoId}?feature=share`],
        ['with an escaped space', `${linkTo(BREAD)}%20`],
        ['to YouTube Kids', `https://www.youtubekids.com/watch?v=${BREAD.videoId}`],
    ])('takes a link %s', async (_, text) => {
        await launchApp();
        device.clipboard = text;
        await tap('Paste');

        expect(texts('tag-chip')).toEqual(BREAD.tags);
    });

    test.each([
        ['empty', { clipboard: ' \n' }],
        ['denied', { clipboard: linkTo(CAKE), allowsClipboard: false }],
    ])('leaves the field and the card alone when it is %s', async (_, clipboard) => {
        await launchApp();
        await extract(BREAD);
        Object.assign(device, clipboard);
        await tap('Paste');

        expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
        expect(field('Video link')).toHaveDisplayValue(linkTo(BREAD));
        expect(texts('tag-chip')).toEqual(BREAD.tags);
    });
});

describe('the card', () => {
    test('copies all the tags, or one, and counts characters as YouTube does', async () => {
        await launchApp();
        await extract(BREAD);
        expect(screen.getByText('27 of 500 characters')).toBeOnTheScreen();

        await tap('Copy all tags');
        expect(device.clipboard).toBe('Sourdough, bread recipe, パン');
        expect(screen.getByText('Copied 3 tags')).toBeOnTheScreen();

        await tap('bread recipe');
        expect(device.clipboard).toBe('bread recipe');
    });

    test('does not claim a copy that the clipboard refused', async () => {
        await launchApp();
        await extract(BREAD);
        device.allowsClipboard = false;
        await tap('Copy all tags');

        expect(screen.getByText(/^Could not copy/)).toBeOnTheScreen();
    });

    test('says that there are no tags, and sends no views that are missing', async () => {
        const bare = videoOf('bare0000001', { viewCount: undefined });
        await launchApp('Tags', { backend: { videos: [bare] } });
        await extract(bare);

        expect(screen.getByText('This video has no tags')).toBeOnTheScreen();
        expect(screen.getByText(/^— views/)).toBeOnTheScreen();
        expect(control('Send views to Calculator')).toBeDisabled();
    });

    test.each([
        [1234567, '$1,851.85'],
        [0, '$0.00'],
    ])('sends %i views to the calculator', async (viewCount, revenue) => {
        await launchApp('Tags', { backend: { videos: [{ ...BREAD, viewCount }] } });
        await extract(BREAD);
        await tap('Send views to Calculator');

        expect(texts('revenue')).toEqual([revenue]);
    });

    test.each([
        ['Open Thumbnails', '1280 × 720'],
        ['Crumb Kitchen', '48,200'],
    ])('%s opens over it, and Back returns to it', async (name, sign) => {
        await launchApp();
        await extract(BREAD);
        await tap(name);
        expect(screen.getByText(sign)).toBeOnTheScreen();
        await tap('Back');
        expect(texts('tag-chip')).toEqual(BREAD.tags);
    });

    test.each([
        ['a reconnect', () => goOffline().then(goOnline)],
        ['a return to the tab', () => open('Calculator').then(() => open('Tags'))],
    ])('tries a failed picture again after %s', async (_, comeBack) => {
        await launchApp();
        await extract(BREAD);
        const pictures = () => screen.container.queryAll((node) => node.type === 'Image' && node.props.recyclingKey);
        for (const picture of pictures()) await fireEvent(picture, 'error');
        expect(pictures()).toEqual([]);
        await comeBack();
        expect(pictures()).toHaveLength(2);
    });

    test('expands the description, and opens the video on YouTube', async () => {
        const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
        await launchApp();
        await extract(BREAD);
        await tap('Description');
        await tap('Data from YouTube');

        expect(control('Description')).toBeExpanded();
        expect(openURL).toHaveBeenCalledWith(`https://www.youtube.com/watch?v=${BREAD.videoId}`);
    });

    test('takes "constructor" as a video ID and as a tag, also from storage', async () => {
        const video = videoOf('constructor', { tags: ['constructor', '__proto__', '<b>bold</b>'] });
        const app = await launchApp('Tags', { backend: { videos: [video] } });
        await submit('Video link', 'constructor', 'Extract');
        await app.restart();
        await tapText(video.title);

        expect(texts('tag-chip')).toEqual(video.tags);
        expect(app.api.calls).toEqual([['video', 'constructor']]);
    });
});

describe('the field', () => {
    test.each([
        ['', LINK_PROBLEMS.empty],
        ['https://www.youtube.com/playlist?list=PL0123456789', LINK_PROBLEMS.playlist],
        ['https://www.youtube.com/@crumb', LINK_PROBLEMS.channel],
    ])('names what is wrong with "%s", keeps it and shows no earlier tags', async (text, message) => {
        const { api } = await launchApp();
        await extract(BREAD);
        await submit('Video link', text, 'Extract');

        expect(texts('field-error')).toEqual([message]);
        expect(field('Video link')).toHaveDisplayValue(text);
        expect(texts('tag-chip')).toEqual([]);
        expect(api.calls).toHaveLength(1);
    });

    test('keeps its font as the first character is typed, which composing on iOS depends on', async () => {
        await launchApp();
        const font = () => StyleSheet.flatten(field('Video link').props.style).fontFamily;
        const whenEmpty = font();
        await type('Video link', 'ぱ');
        expect([whenEmpty, font()]).toEqual(['Nunito_500Medium', 'Nunito_500Medium']);
    });

    test('is emptied by Clear, along with the card', async () => {
        await launchApp();
        await extract(BREAD);
        await tap('Clear');

        expect(field('Video link')).toHaveDisplayValue('');
        expect(texts('tag-chip')).toEqual([]);
    });
});

describe('a slow reply', () => {
    test('shows a skeleton, not the last video', async () => {
        const { api } = await launchApp();
        await extract(BREAD);
        api.hold('video');
        await extract(CAKE);

        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
        expect(texts('tag-chip')).toEqual([]);
    });

    test('never replaces the reply to a later request', async () => {
        const { api } = await launchApp();
        const release = api.hold('video', BREAD.videoId);
        await extract(BREAD);
        await extract(CAKE);
        await happen(release);

        expect(texts('tag-chip')).toEqual(CAKE.tags);
    });
});

describe('a link from outside', () => {
    const deepLink = (text) => `creator-toolkit://?link=${encodeURIComponent(text)}`;

    test('opens its tags from a cold start, and not again on a return or a reload', async () => {
        device.launchUrl = deepLink(`Look ${linkTo(BREAD)}`);
        const app = await launchApp();
        expect(texts('tag-chip')).toEqual(BREAD.tags);
        await tap('Clear');
        await switchApps();
        expect(texts('tag-chip')).toEqual([]);
        await app.restart();
        expect(texts('tag-chip')).toEqual([]);
    });

    test('opens while running, from any screen and as often as it comes', async () => {
        await launchApp('Settings');
        await happen(() => emit('url', { url: deepLink(linkTo(CAKE)) }));
        expect(texts('tag-chip')).toEqual(CAKE.tags);
        await extract(BREAD);
        await tap('Open Thumbnails');
        await happen(() => emit('url', { url: deepLink(linkTo(CAKE)) }));
        expect(texts('tag-chip')).toEqual(CAKE.tags);
    });

    test('closes a sheet that was open', async () => {
        await launchApp('Trends');
        await tap(/^Region/);
        await happen(() => emit('url', { url: deepLink(linkTo(CAKE)) }));
        expect(screen.queryByLabelText('Search regions', { includeHiddenElements: true })).toBeNull();
    });

    test('that is bad gets the field’s own error and makes no request', async () => {
        device.launchUrl = deepLink('https://www.youtube.com/playlist?list=PL01');
        const { api } = await launchApp();
        expect([texts('field-error'), api.calls]).toEqual([[LINK_PROBLEMS.playlist], []]);
    });

    test('shared on Android opens with no tap, cold or running, and is used once', async () => {
        const expected = (video) => (Platform.OS === 'android' ? video.tags : []);
        Object.assign(device, {
            launchUrl: 'creator-toolkit://expo-sharing',
            incomingShare: `Watch ${linkTo(BREAD)}?si=x`,
        });
        const app = await launchApp();
        expect(texts('tag-chip')).toEqual(expected(BREAD));
        await app.restart();
        expect(texts('tag-chip')).toEqual([]);

        device.incomingShare = linkTo(CAKE);
        await happen(() => emit('url', { url: 'creator-toolkit://expo-sharing' }));
        expect(texts('tag-chip')).toEqual(expected(CAKE));
    });

    test('shared to an app that Android had stopped wins over the link that first opened it', async () => {
        Object.assign(device, { launchUrl: deepLink(linkTo(BREAD)), incomingShare: linkTo(CAKE) });
        await launchApp();
        expect(texts('tag-chip')).toEqual((Platform.OS === 'android' ? CAKE : BREAD).tags);
    });
});

test('the spot of a press is covered until the finger has stopped tapping', async () => {
    await launchApp();
    await fireEvent.press(control('Paste'), { nativeEvent: { pageX: 100, pageY: 200 } });
    await wait(150);
    expect(all('tap-shield')[0]).toHaveStyle({ left: 76, top: 176, width: 48, height: 48 });
    await fireEvent(all('tap-shield')[0], 'responderGrant');
    await wait(350);
    expect(all('tap-shield')).toHaveLength(1);
    await wait();
    expect(all('tap-shield')).toEqual([]);
});
