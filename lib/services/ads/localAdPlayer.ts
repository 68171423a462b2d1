import { createStore, type StoreApi } from 'zustand/vanilla';

import { REWARDED_AD_SECONDS, SECOND_MS } from '@/config/limits';
import type { AdService, RewardStatus } from '@/types/services.types';

export type PlayingAd = { format: 'interstitial' } | { format: 'rewarded'; secondsLeft: number };

export interface LocalAdPlayer extends Pick<AdService, 'showInterstitial' | 'showRewarded'> {
    playing: StoreApi<PlayingAd | undefined>;
    close(): void;
}

/** The timing of the app's own full-screen ads. */
export function createLocalAdPlayer(): LocalAdPlayer {
    const playing = createStore<PlayingAd | undefined>(() => undefined);
    let onClose: (() => void) | undefined;
    const canPlay = (): boolean => !playing.getState();

    function playRewarded(onStatus: (status: RewardStatus) => void): void {
        let secondsLeft = REWARDED_AD_SECONDS;
        playing.setState({ format: 'rewarded', secondsLeft }, true);
        onStatus('showing');
        const countdown = setInterval(() => {
            secondsLeft -= 1;
            playing.setState({ format: 'rewarded', secondsLeft }, true);
            if (secondsLeft) return;
            clearInterval(countdown);
            onStatus('earned');
        }, SECOND_MS);
        onClose = () => {
            clearInterval(countdown);
            onStatus('dismissed');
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
    };
}
