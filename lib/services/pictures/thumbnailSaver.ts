import { pictureExport } from '@/lib/services/pictures/pictureExport';
import { playRewardedAd } from '@/lib/services/ads/rewardedAd';
import type { PictureFile } from '@/types/pictures.types';
import type { AdService, Analytics, RewardPurse } from '@/types/services.types';

export type SaveOutcome =
    { kind: 'saved'; message: string } | { kind: 'skipped' | 'unavailable' | 'denied' | 'failed' };

/** Ad, reward, permission, save. Only a save that succeeds spends the reward. */
export async function saveThumbnail(
    picture: PictureFile,
    { ads, analytics, purse }: { ads: AdService; analytics: Analytics; purse: RewardPurse },
): Promise<SaveOutcome> {
    try {
        if (!purse.hasReward) {
            const outcome = await playRewardedAd(ads, () => analytics.track({ name: 'ad_shown', format: 'rewarded' }));
            if (outcome !== 'earned') return { kind: outcome };
            purse.hasReward = true;
        }
        if (!(await pictureExport.requestPermission())) return { kind: 'denied' };
        const message = await pictureExport.save(picture);
        purse.hasReward = false;
        analytics.track({ name: 'thumbnail_saved' });
        return { kind: 'saved', message };
    } catch {
        return { kind: 'failed' };
    }
}
