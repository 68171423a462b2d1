import { Keyboard } from 'react-native';

import { useToolkit } from '@/context/toolkit';

/** The function to call when the user, and not the app, changes tab. */
export function useInterstitial(): () => void {
    const { ads, adPacing } = useToolkit();
    return () => {
        if (!Keyboard.isVisible() && adPacing.isInterstitialDue() && ads.showInterstitial())
            adPacing.noteAd('interstitial');
    };
}
