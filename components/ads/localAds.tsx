import HouseBanner from '@/components/ads/HouseBanner';
import HouseFullScreenAd from '@/components/ads/HouseFullScreenAd';
import { createLocalAdPlayer } from '@/lib/services/ads/localAdPlayer';
import type { AdService } from '@/types/services.types';

/** An ad service that draws the app's own ads and needs no network. */
export function createLocalAds(): AdService {
    const player = createLocalAdPlayer();
    const { showInterstitial, showRewarded } = player;
    return {
        showInterstitial,
        showRewarded,
        Banner: HouseBanner,
        Overlay: () => <HouseFullScreenAd player={player} />,
    };
}
