import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import AdLabel from '@/components/ads/AdLabel';
import LabelButton from '@/components/ui/LabelButton';
import Glyph from '@/components/ui/Glyph';
import HeroPanel from '@/components/ui/HeroPanel';
import Overlay from '@/components/ui/Overlay';
import Typography from '@/components/ui/Typography';
import type { LocalAdPlayer } from '@/lib/services/ads/localAdPlayer';

export default function HouseFullScreenAd({ player }: { player: LocalAdPlayer }): ReactNode {
    const ad = useStore(player.playing);
    const { top, bottom } = useSafeAreaInsets();
    if (!ad) return null;
    const isEarned = ad.format === 'rewarded' && ad.secondsLeft === 0;

    return (
        <Overlay label="Ad" onDismiss={player.close}>
            <View
                testID="full-screen-ad"
                className="flex-1 bg-maroon px-4"
                style={{ paddingTop: top + 12, paddingBottom: bottom + 24 }}
            >
                <View className="flex-row items-center justify-between">
                    <AdLabel />
                    <LabelButton
                        kind={isEarned ? 'main' : 'hero'}
                        label="Close ad"
                        icon="close-outline"
                        onPress={player.close}
                    />
                </View>
                <View className="flex-1 items-center justify-center gap-3">
                    <Glyph name="pricetags-outline" tone="orange" size={72} />
                    <Typography variant="figure" tone="on-hero" className="text-center">
                        Creator Toolkit
                    </Typography>
                    <Typography variant="heading" tone="on-hero" className="text-center">
                        Free, with no account. Tell a creator you know.
                    </Typography>
                </View>
                {ad.format === 'rewarded' && (
                    <HeroPanel className="w-full max-w-md self-center p-4">
                        <Typography variant="heading" tone="on-hero" aria-live="polite" className="text-center">
                            {isEarned ? 'Reward earned. Close the ad to save.' : `Reward in ${ad.secondsLeft} s`}
                        </Typography>
                    </HeroPanel>
                )}
            </View>
        </Overlay>
    );
}
