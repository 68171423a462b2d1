import * as fc from 'fast-check';

import { CHANNEL_PROBLEMS } from '@/data/inputMessages';
import cases from '@/lib/utils/cases/channel-inputs.json';
import { channelKey, parseChannelInput } from '@/lib/utils/channelInput';

test.each(cases)('$why: $input', (example) =>
    expect(parseChannelInput(example.input).value ?? null).toEqual(example.expect),
);

test.each([
    ['https://www.youtube.com/c/someone', 'legacy'],
    ['https://www.youtube.com/user/someone', 'legacy'],
    ['https://youtu.be/dQw4w9WgXcQ', 'video'],
    ['youtube.com/@one youtube.com/@two', 'twoChannels'],
    ['Go to youtube.com/@doc.m.d.', 'lastDot'],
    ['Some One', 'spaces'],
])('names the cause for %s', (input, cause) => expect(parseChannelInput(input).message).toBe(CHANNEL_PROBLEMS[cause]));

test('a key parses back to itself, so the app can send it to the backend', () => {
    for (const { input } of cases.filter((example) => example.expect)) {
        const key = channelKey(parseChannelInput(input).value);
        expect(channelKey(parseChannelInput(key).value)).toBe(key);
    }
});

test('a percent-encoded link gives the handle that was typed', () => {
    fc.assert(
        fc.property(fc.stringMatching(/^[a-zあ-んА-я][a-z0-9あ-ん._-]{1,27}[a-z]$/), (name) => {
            const link = `https://www.youtube.com/@${encodeURIComponent(name)}/videos`;
            expect(parseChannelInput(link).value).toEqual({ handle: `@${name}` });
        }),
        { seed: 21 },
    );
});

test.each([
    ['youtube.com/@someone.', '@someone.'],
    ['https://youtube.com/@someone./videos.', '@someone.'],
    ['https://youtube.com/@someone?si=abc.', '@someone'],
    ['Go to youtube.com/@someone.', '@someone'],
    ['देखिए youtube.com/@some\\_one।', '@some_one'],
])('%s names %s', (input, handle) => expect(parseChannelInput(input).value).toEqual({ handle }));
