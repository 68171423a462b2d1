import type { FailureKind, LookupSubject } from '@/types/lookup.types';

interface FailureCopy {
    title: string | Record<LookupSubject, string>;
    advice?: string;
}

export const FAILURE_COPY: Record<FailureKind, FailureCopy> = {
    offline: {
        title: {
            video: "You're offline. Tags need a connection the first time.",
            chart: "You're offline. A chart needs a connection the first time.",
            rising: "You're offline. Rising tags need a connection the first time.",
            channel: "You're offline. A channel needs a connection the first time.",
            search: "You're offline. Keywords need a connection the first time.",
            hashtags: "You're offline. Hashtags need a connection.",
            thumbnails: "You're offline. Thumbnails need a connection.",
        },
    },
    notFound: {
        title: {
            video: 'Video not found or not public',
            chart: 'YouTube has no chart for this category here',
            rising: 'YouTube has no chart for this category here',
            channel: 'No channel found',
            search: 'Nothing found for this term',
            hashtags: 'Nothing found for this keyword',
            thumbnails: 'Video not found or not public',
        },
    },
    unreachable: { title: "Can't reach the server", advice: 'Check your connection, then retry.' },
    timeout: { title: 'The request timed out', advice: 'The server did not answer in 10 seconds.' },
    quota: { title: 'Daily lookup limit reached, try later', advice: 'What you have already looked up still opens.' },
    paced: { title: 'Updates are slower today, so that the daily lookup limit lasts' },
    tooFast: { title: 'Too many lookups at once', advice: 'Wait a minute, then retry.' },
    needsKey: {
        title: 'This lookup needs an API key',
        advice: 'The server has no YouTube key yet, so it knows only its samples.',
    },
    keyRefused: { title: "YouTube refused the server's key", advice: 'Whoever runs the server needs to check it.' },
    badReply: {
        title: 'The reply could not be read',
        advice: 'If this Wi-Fi has a sign-in page, open it first, then retry.',
    },
    server: { title: 'YouTube data is unavailable right now', advice: 'Retry in a moment.' },
};

export function failureTitle(failure: FailureKind, subject: LookupSubject): string {
    const { title } = FAILURE_COPY[failure];
    return typeof title === 'string' ? title : title[subject];
}

/** Why a saved copy is standing in. */
export const savedCopyReason = (failure: FailureKind, subject: LookupSubject): string =>
    failure === 'offline' ? "You're offline." : failureTitle(failure, subject);
