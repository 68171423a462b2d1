import HouseBanner from '@/components/ads/HouseBanner';
import HouseFullScreenAd from '@/components/ads/HouseFullScreenAd';
import { createLocalAdPlayer, type LocalAdPlayer } from '@/lib/services/ads/localAdPlayer';
import type { AdService } from '@/types/services.types';

/** An ad service that draws the app's own ads and needs no network. */
export function createLocalAds(): AdService & LocalAdPlayer {
    const player = createLocalAdPlayer();
    return { ...player, Banner: HouseBanner, Overlay: () => <HouseFullScreenAd player={player} /> };
}
