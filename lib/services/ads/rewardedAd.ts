import type { AdService } from '@/types/services.types';

/** Some ad networks report the reward just after the ad has closed. */
const LATE_REWARD_MS = 500;

export type RewardOutcome = 'earned' | 'skipped' | 'unavailable';

/** Plays one rewarded ad, and settles once, after it has closed. */
export function playRewardedAd(ads: AdService, onShown: () => void): Promise<RewardOutcome> {
    return new Promise((settle) => {
        let earned = false;
        let closed = false;
        ads.showRewarded((status) => {
            if (status === 'showing') onShown();
            if (status === 'failed') settle(earned ? 'earned' : 'unavailable');
            earned ||= status === 'earned';
            closed ||= status === 'dismissed';
            if (closed && earned) settle('earned');
            else if (closed) setTimeout(() => settle('skipped'), LATE_REWARD_MS);
        });
    });
}
