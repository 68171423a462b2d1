export const YOUTUBE_CHARTS_URL = 'https://charts.youtube.com';
export const YOUTUBE_TERMS_URL = 'https://www.youtube.com/t/terms';
export const GOOGLE_PRIVACY_URL = 'https://policies.google.com/privacy';

export const ESTIMATE_DISCLAIMER =
    'An estimate from the values you entered. It is not a YouTube figure and does not predict a payout.';

export const QUOTE_DISCLAIMER = 'This is an estimate from these values. It is not a YouTube figure or a payout.';

export const INDEPENDENCE_NOTICE =
    'Creator Toolkit is independent. It is not affiliated with, endorsed by or sponsored by YouTube or Google.';

export const PRIVACY_NOTICE: readonly string[] = [
    'There is no account. Your estimates, tags, settings and recent lookups are stored on this device and in its backups, never with us.',
    'What you look up goes to our server, which asks YouTube API Services and keeps the question and its public answer for up to 30 days, with no link to you. To share the daily limit fairly, it counts requests under a scrambled form of your network address, until the day ends.',
    'Images load straight from Google, which sees your network address.',
    'Usage events and crash reports name a screen, an action or a kind of error. They never hold an identifier or anything you typed, and in this version they do not leave the device.',
];

export const CHANNEL_NAMES_REASON =
    'YouTube treats other people’s names in tags as misleading, so the app never picks these.';

export const OVERALL_CHART_NOTICE =
    'The overall chart draws on music, movies and gaming. Pick a category for anything else.';

export const REGION_FALLBACK_NOTICE = 'YouTube has no chart for your device’s region, so this is the United States.';

export const LATE_PART_FAILED = {
    title: 'This part of the app did not load',
    advice: 'Check your connection and try again, or reload the page.',
};
