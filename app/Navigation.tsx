import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { focusedScreen } from '@/app/focusedScreen';
import Tabs from '@/app/Tabs';
import { APP_NAME } from '@/config/app';
import { usePalette, useScheme } from '@/context/look';
import { useSetting, useToolkit } from '@/context/toolkit';
import { watchIncomingLinks } from '@/lib/services/device/incomingLinks';
import { parseVideoLink } from '@/lib/utils/videoLinks';
import type { ScreenName, TabRoutes } from '@/types/navigation.types';

const DOCUMENT_TITLE = { formatter: () => APP_NAME };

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

    const navigation = useNavigationContainerRef<TabRoutes>();
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
        if (!isReady) return undefined;
        return watchIncomingLinks((text) => {
            const link = parseVideoLink(text);
            const params = link.ok ? { videoId: link.value } : { refusedText: text };
            navigation.navigate('TagsTab', { screen: 'Tags', params, pop: true });
        });
    }, [isReady, navigation]);

    return (
        <NavigationContainer
            ref={navigation}
            onReady={() => setIsReady(true)}
            theme={theme}
            documentTitle={DOCUMENT_TITLE}
            onStateChange={(state) => noteScreen(focusedScreen(state))}
        >
            <Tabs />
        </NavigationContainer>
    );
}
