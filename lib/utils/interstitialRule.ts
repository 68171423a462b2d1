import { INTERSTITIAL_GAP_MS, LOOKUPS_PER_INTERSTITIAL } from '@/config/limits';
import { ageOf } from '@/lib/utils/dates';
import type { Settings } from '@/types/settings.types';

/** A last ad that lies far in the future means the clock was set back, and must not hold ads off until then. */
export const isInterstitialDue = ({ lookupCount, lastInterstitialAt }: Settings): boolean =>
    lookupCount >= LOOKUPS_PER_INTERSTITIAL &&
    (!lastInterstitialAt || Math.abs(ageOf(lastInterstitialAt)) >= INTERSTITIAL_GAP_MS);
