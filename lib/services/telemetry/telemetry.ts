import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { SettingsStore } from '@/lib/stores/settings';
import type { Analytics, CrashReport, CrashReporter, UsageEvent } from '@/types/services.types';

const KEPT_ENTRIES = 100;
const KNOWN_ERRORS = ['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError'] as const;

function record<T>(log: T[], entry: T): void {
    log.push(entry);
    if (log.length > KEPT_ENTRIES) log.shift();
    if (__DEV__ && process.env.NODE_ENV !== 'test') console.info('Telemetry:', entry);
}

/** Keeps the latest events in memory and sends them nowhere. */
export function createLocalAnalytics(): Analytics & { events: UsageEvent[] } {
    const events: UsageEvent[] = [];
    return { events, track: (event) => record(events, event) };
}

/** Keeps the latest reports in memory and sends them nowhere. */
export function createLocalCrashReporter(): CrashReporter & { reports: CrashReport[] } {
    const reports: CrashReport[] = [];
    return { reports, report: (crash) => record(reports, crash) };
}

/** Wraps any analytics service, so that a vendor cannot be plugged in around the user's choice. */
export const withConsent = (analytics: Analytics, settings: SettingsStore): Analytics => ({
    track(event) {
        const { loaded, analyticsEnabled } = settings.state.getState();
        if (loaded && analyticsEnabled) analytics.track(event);
    },
});

/** Messages and stacks can quote what the user typed, so a report has neither. */
export const describeCrash = (error: unknown, source: CrashReport['source'], fatal: boolean): CrashReport => ({
    source,
    errorType: KNOWN_ERRORS.find((name) => error instanceof Error && error.name === name) ?? 'other',
    fatal,
    platform: Platform.OS,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
});
