import cases from '@/lib/utils/cases/reported.json';
import { parseChannelInput } from '@/lib/utils/channelInput';
import { hashtagsIn, toHashtag } from '@/lib/utils/hashtags';
import { countTags } from '@/lib/utils/tagCounts';
import { parseRpm } from '@/lib/utils/typedDollars';
import { parseViews } from '@/lib/utils/typedViews';
import { parseVideoLink } from '@/lib/utils/videoLinks';

const READERS = {
    link: (input) => parseVideoLink(input).value,
    channel: (input) => parseChannelInput(input).value,
    views: (input) => parseViews(input).value?.toString(),
    rpm: (input) => parseRpm(input).value,
    hashtag: toHashtag,
    hashtagInTitle: (input) => hashtagsIn(input).join(),
    sameTag: (tags) => countTags([{ channelId: 'a', tags }]).length === 1,
};

test.each(cases)('$field $input: $why', (example) =>
    expect(READERS[example.field](example.input) ?? null).toEqual(example.expect),
);
