import { createStore, type StoreApi } from 'zustand/vanilla';

import { REWARDED_AD_SECONDS, SECOND_MS } from '@/config/limits';
import type { AdService, RewardStatus } from '@/types/services.types';

export type PlayingAd = { format: 'interstitial' } | { format: 'rewarded'; secondsLeft: number };

/** How the next ads behave, after the ways that real ad networks do. */
export type AdSimulation = 'normal' | 'unavailable' | 'rewardAfterClose' | 'rewardTwice' | 'rewardNever';

export interface LocalAdPlayer extends Pick<AdService, 'showInterstitial' | 'showRewarded'> {
    playing: StoreApi<PlayingAd | undefined>;
    close(): void;
    simulate(simulation: AdSimulation): void;
}

/** The timing of the app's own full-screen ads. */
export function createLocalAdPlayer(): LocalAdPlayer {
    const playing = createStore<PlayingAd | undefined>(() => undefined);
    let simulation: AdSimulation = 'normal';
    let onClose: (() => void) | undefined;
    const canPlay = (): boolean => simulation !== 'unavailable' && !playing.getState();

    function playRewarded(onStatus: (status: RewardStatus) => void): void {
        let secondsLeft = REWARDED_AD_SECONDS;
        playing.setState({ format: 'rewarded', secondsLeft }, true);
        onStatus('showing');
        const countdown = setInterval(() => {
            secondsLeft -= 1;
            playing.setState({ format: 'rewarded', secondsLeft }, true);
            if (secondsLeft) return;
            clearInterval(countdown);
            if (simulation === 'normal' || simulation === 'rewardTwice') onStatus('earned');
        }, SECOND_MS);
        onClose = () => {
            clearInterval(countdown);
            onStatus('dismissed');
            const rewardsLate = simulation === 'rewardAfterClose' || simulation === 'rewardTwice';
            if (!secondsLeft && rewardsLate) setTimeout(() => onStatus('earned'), 100);
        };
    }

    return {
        playing,
        showInterstitial() {
            if (!canPlay()) return false;
            playing.setState({ format: 'interstitial' }, true);
            return true;
        },
        showRewarded(onStatus) {
            onStatus('loading');
            if (canPlay()) playRewarded(onStatus);
            else onStatus('failed');
        },
        close() {
            playing.setState(undefined, true);
            onClose?.();
            onClose = undefined;
        },
        simulate: (next) => void (simulation = next),
    };
}
