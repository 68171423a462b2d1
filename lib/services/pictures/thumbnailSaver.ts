import type { AdPacing } from '@/lib/services/ads/adPacing';
import { playRewardedAd } from '@/lib/services/ads/rewardedAd';
import { pictureExport } from '@/lib/services/pictures/pictureExport';
import type { PictureFile } from '@/types/pictures.types';
import type { AdService, RewardPurse } from '@/types/services.types';

export type SaveOutcome =
    { kind: 'saved'; message: string } | { kind: 'skipped' | 'unavailable' | 'denied' | 'failed' };

async function saveWithPermission(picture: PictureFile): Promise<SaveOutcome> {
    if (!(await pictureExport.requestPermission())) return { kind: 'denied' };
    return { kind: 'saved', message: await pictureExport.save(picture) };
}

/** Ad, reward, permission, save. A save holds its reward while it runs, and gives it back unless it succeeds. */
export async function saveThumbnail(
    picture: PictureFile,
    { ads, adPacing, purse }: { ads: AdService; adPacing: AdPacing; purse: RewardPurse },
): Promise<SaveOutcome> {
    if (purse.hasReward) purse.hasReward = false;
    else {
        const watched = await playRewardedAd(ads, () => adPacing.noteAd('rewarded')).catch(
            () => 'unavailable' as const,
        );
        if (watched !== 'earned') return { kind: watched };
    }
    const outcome = await saveWithPermission(picture).catch((): SaveOutcome => ({ kind: 'failed' }));
    if (outcome.kind !== 'saved') purse.hasReward = true;
    return outcome;
}
