export const LINK_PROBLEMS = {
    empty: 'Paste or type a video link first.',
    tooLong: 'That text is too long. Paste just the link.',
    notLink: 'That is not a valid video link. Paste one like youtu.be/… or an 11-character video ID.',
    otherSite: 'That link is to another site. Paste a YouTube video link.',
    studio: 'That is a YouTube Studio link. Use the video’s Share link instead.',
    playlist: 'That is a playlist. Open one of its videos and paste that link.',
    channel: 'That is a channel, not a video. Look it up under More, in Channel.',
    notVideo: 'That YouTube link is not to a video. Paste a watch, Shorts, live or embed link.',
    brokenId: 'The video ID in that link is cut off or mistyped. Copy the link again.',
    twoVideos: 'That text has links to more than one video. Paste just one.',
} as const;

export const CHANNEL_PROBLEMS = {
    empty: 'Type a handle or paste a channel link first.',
    spaces: 'A handle has no spaces. Use the @handle under the channel’s name.',
    characters: 'A handle has only letters, digits, periods, hyphens and underscores after its @.',
    longHandle: 'A handle has at most 30 characters.',
    otherSite: 'That link is to another site. Paste a YouTube channel link.',
    studio: 'That is a YouTube Studio link. Use the channel’s @handle instead.',
    legacy: 'A /c/ or /user/ link could match someone else’s channel. Use the channel’s @handle instead.',
    video: 'That is a video, not a channel. Use the channel’s @handle or its link.',
    notChannel: 'That YouTube link is not to a channel. Use the channel’s @handle instead.',
    cutOff: 'That channel link is cut off or mistyped. Copy it again.',
    lastDot: 'That last dot could end the handle or the sentence. Paste just the link.',
    twoChannels: 'That text has links to more than one channel. Paste just one.',
} as const;

export const TERM_PROBLEMS = {
    tooShort: (min: number): string => (min === 1 ? 'Type a keyword first.' : `Type at least ${min} characters.`),
    tooLong: (max: number): string => `Use at most ${max} characters.`,
    noLetters: 'Use at least one letter or digit.',
} as const;

export const VIEWS_PROBLEMS = {
    empty: 'Enter the number of views.',
    tooLarge: 'Views can be at most 100,000,000,000.',
    negative: 'Views cannot be negative.',
    tooLong: 'That text is too long. Paste just the number of views.',
    unknownWord: 'That has a word or sign that the app does not know. Use digits, such as 250000 or 250K.',
    twoScales: 'That short form is a different amount in different languages. Write the number in full.',
    twoReadings: 'That could mean thousands or three decimals. Write the number in full.',
    notWhole: 'Views must be a whole number, such as 1500 or 1,500.',
} as const;

export const DOLLAR_PROBLEMS = {
    negative: 'The amount cannot be negative.',
    otherCurrency: 'Enter the amount in US dollars.',
    tooPrecise: 'Use at most 2 decimal places.',
} as const;

export const RPM_PROBLEMS = {
    empty: 'Enter an RPM, such as 1.5.',
    tooLarge: 'RPM can be at most 1000.',
    twoReadings: 'That could mean thousands or three decimals. Write it like 1.5 or 1000.',
    notDecimal: 'Enter a number, such as 1.5.',
} as const;

export const EARNINGS_PROBLEMS = {
    empty: 'Enter the earnings, such as 500.',
    tooLarge: 'Earnings can be at most $100,000,000,000.',
    notDecimal: 'Enter an amount, such as 1,234.50.',
} as const;
