import { createLocalAds } from '@/components/ads/localAds';

const LATE_MS = 100;

/**
 * The app's own ads, made to misbehave as real networks do. `simulate` takes `normal`, `unavailable`,
 * `rewardAfterClose`, `rewardTwice` or `rewardNever`.
 */
export function createFaultyAds() {
    const ads = createLocalAds();
    let fault = 'normal';
    return {
        ...ads,
        simulate: (next) => void (fault = next),
        showInterstitial: () => fault !== 'unavailable' && ads.showInterstitial(),
        showRewarded(onStatus) {
            if (fault === 'unavailable') return ['loading', 'failed'].forEach((status) => onStatus(status));
            let isEarned = false;
            ads.showRewarded((status) => {
                isEarned ||= status === 'earned';
                if (status !== 'earned' || ['normal', 'rewardTwice'].includes(fault)) onStatus(status);
                if (status === 'dismissed' && isEarned && ['rewardAfterClose', 'rewardTwice'].includes(fault))
                    setTimeout(() => onStatus('earned'), LATE_MS);
            });
        },
    };
}
