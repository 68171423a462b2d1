import * as fc from 'fast-check';

import { LINK_PROBLEMS } from '@/data/inputMessages';
import cases from '@/lib/utils/cases/video-links.json';
import { parseVideoLink } from '@/lib/utils/videoLinks';

const ID = 'dQw4w9WgXcQ';
const idOf = (input) => parseVideoLink(input).value ?? null;

test.each(cases)('$why: $input', ({ input, id }) => expect(idOf(input)).toBe(id));

test.each([
    `https://www.youtube-nocookie.com/embed/${ID}`,
    `https://www.youtube.com/watch?v=${ID}&list=PL46F0A159EC02DF82&index=2`,
    `https://www.youtube.com/watch?feature=share&amp;v=${ID}`,
    `https://youtu.be/${ID}&t=30`,
    `Look:https://youtu.be/${ID}`,
    `これ見てhttps://youtu.be/${ID}。`,
    `これ見てyoutu.be/${ID}`,
    `видео:youtube.com/watch?v=${ID}смотри`,
    `شاهد https://youtu.be/${ID}، شكرا`,
    `https://www.youtube.com/shorts/${ID}입니다`,
    `https://youtu.be/${ID}?si=abc?feature=share`,
    `https://youtu.be/${ID}%0A`,
    `https://www.youtube.com/watch\\?v\\=${ID}`,
    `https:\\/\\/www.youtube.com\\/watch?app=m\\u0026v=${ID}`,
    encodeURIComponent(`https://www.youtube.com/watch?v=${ID}&t=1`),
    `~~https://youtu.be/${ID}~~`,
    `🔥https://youtu.be/${ID}🔥`,
    `<iframe src="https://www.youtube.com/embed/${ID}?si=x"></iframe>`,
    `https://youtu.be/${ID} by https://youtube.com/@someone, see https://example.com/shop`,
])('lifts the video out of %s', (input) => expect(idOf(input)).toBe(ID));

test.each([
    ['hello world', 'notLink'],
    ['https://www.youtube.com/playlist?list=PL46F0A159EC02DF82', 'playlist'],
    ['https://www.youtube.com/embed/videoseries?list=PL46F0A159EC02DF82', 'playlist'],
    ['https://www.youtube.com/embed/live_stream?channel=UC1', 'channel'],
    ['youtube.com/@someone', 'channel'],
    ['@someone', 'channel'],
    [`https://studio.youtube.com/video/${ID}/edit`, 'studio'],
    [`https://example.com/go?to=https://youtu.be/${ID}`, 'otherSite'],
    [`example.com/https://youtu.be/${ID}`, 'otherSite'],
    [`https://youtu.be/${ID},https://youtu.be/AAAAAAAAAAA`, 'twoVideos'],
    [`https://youtu.be/${ID}https://youtu.be/AAAAAAAAAAA`, 'notVideo'],
    [`https://youtu.be/${ID}とhttps://youtu.be/AAAAAAAAAAA`, 'twoVideos'],
    [`https://example.com/?q=見てhttps://youtu.be/${ID}`, 'otherSite'],
    [`https://youtu.be/${ID}%41`, 'brokenId'],
    ['https://youtu.be/dQw4w9', 'brokenId'],
    ['x'.repeat(5001), 'tooLong'],
])('names the cause (%#)', (input, cause) => expect(parseVideoLink(input).message).toBe(LINK_PROBLEMS[cause]));

test('finds any ID in any accepted form, inside any words', () => {
    const ids = fc.stringMatching(/^[A-Za-z0-9_-]{11}$/);
    const forms = fc.constantFrom('youtu.be/', 'youtube.com/watch?v=', 'm.youtube.com/shorts/', 'YouTube.com/live/');
    const schemes = fc.constantFrom('', 'http://', 'https://');
    fc.assert(
        fc.property(fc.lorem(), schemes, forms, ids, fc.lorem(), (before, scheme, form, id, after) => {
            expect(idOf(`${before} ${scheme}${form}${id}\n${after}`)).toBe(id);
        }),
        { seed: 11, numRuns: 500 },
    );
});

test('answers any text with an ID or a message', () => {
    fc.assert(
        fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl({ withQueryParameters: true })), (text) => {
            const parsed = parseVideoLink(text);
            expect(parsed.ok ? parsed.value : parsed.message).toMatch(parsed.ok ? /^[\w-]{11}$/ : /\.$/);
        }),
        { seed: 12, numRuns: 1000 },
    );
});
