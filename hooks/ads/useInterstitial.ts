import { Keyboard } from 'react-native';

import { useToolkit } from '@/context/toolkit';
import { isInterstitialDue } from '@/lib/utils/interstitialRule';

/** The function to call when the user, and not the app, changes tab. */
export function useInterstitial(): () => void {
    const { ads, analytics, settings } = useToolkit();

    return () => {
        if (Keyboard.isVisible() || !isInterstitialDue(settings.state.getState()) || !ads.showInterstitial()) return;
        analytics.track({ name: 'ad_shown', format: 'interstitial' });
        const paced = { lookupCount: 0, lastInterstitialAt: new Date().toISOString() };
        // The pause holds even if it cannot be stored, or a full disk would mean an ad on every tab change.
        settings.state.setState(paced);
        settings.update(paced).catch(() => undefined);
    };
}
