import { INTERSTITIAL_GAP_MS, LOOKUPS_PER_INTERSTITIAL } from '@/config/limits';
import type { SettingsChange, SettingsStore } from '@/lib/stores/settings';
import { ageOf } from '@/lib/utils/dates';
import type { Analytics } from '@/types/services.types';

/** When a full-screen ad may interrupt. */
export interface AdPacing {
    /** Counts a finished lookup, unless it repeats one. */
    noteLookup(name: string): void;
    /** Either kind of ad starts the pause. */
    noteAd(format: 'interstitial' | 'rewarded'): void;
    isInterstitialDue(): boolean;
}

export function createAdPacing(settings: SettingsStore, analytics: Analytics): AdPacing {
    const counted = new Set<string>();
    // The pause holds even if it cannot be stored, or a full disk would mean an ad on every tab change.
    let lastAdAt: string | undefined;
    const store = (change: SettingsChange): void => void settings.update(change).catch(() => undefined);

    return {
        noteLookup(name) {
            if (!counted.has(name)) store(({ lookupCount }) => ({ lookupCount: lookupCount + 1 }));
            counted.add(name);
        },
        noteAd(format) {
            analytics.track({ name: 'ad_shown', format });
            lastAdAt = new Date().toISOString();
            store({ lastInterstitialAt: lastAdAt, ...(format === 'interstitial' && { lookupCount: 0 }) });
        },
        isInterstitialDue() {
            const { lookupCount, lastInterstitialAt } = settings.state.getState();
            // A last ad that lies far in the future means the clock was set back, and must not hold ads off until then.
            const isRecent = (shownAt?: string): boolean => !!shownAt && Math.abs(ageOf(shownAt)) < INTERSTITIAL_GAP_MS;
            return lookupCount >= LOOKUPS_PER_INTERSTITIAL && ![lastAdAt, lastInterstitialAt].some(isRecent);
        },
    };
}
