import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';

import { focusedScreen } from '@/app/focusedScreen';
import Tabs from '@/app/Tabs';
import { usePalette, useScheme } from '@/context/look';
import { useSetting, useToolkit } from '@/context/toolkit';
import type { ScreenName } from '@/types/navigation.types';

const DOCUMENT_TITLE = { formatter: () => 'Creator Toolkit' };

export default function Navigation(): ReactNode {
    const { analytics } = useToolkit();
    const isLoaded = useSetting('loaded');
    const { link, page, ink, line } = usePalette();
    const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
    const theme = {
        ...base,
        colors: { ...base.colors, primary: link, background: page, card: page, text: ink, border: line },
    };
    const current = useRef<ScreenName>('Tags');

    // No event may go before the user's choice is known, so the first screen is reported then.
    useEffect(() => {
        if (isLoaded) analytics.track({ name: 'screen_viewed', screen: current.current });
    }, [isLoaded, analytics]);

    function noteScreen(screen: ScreenName): void {
        if (screen !== current.current) analytics.track({ name: 'screen_viewed', screen });
        current.current = screen;
    }

    return (
        <NavigationContainer
            theme={theme}
            documentTitle={DOCUMENT_TITLE}
            onStateChange={(state) => noteScreen(focusedScreen(state))}
        >
            <Tabs />
        </NavigationContainer>
    );
}
