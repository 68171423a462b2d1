import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { FontDisplay, useFonts, type FontSource } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, useColorScheme, View } from 'react-native';

import ColourScope from '@/components/ui/ColourScope';
import { PALETTE } from '@/config/palette';
import { FONT_FACES, FontsReadyContext, SchemeContext } from '@/context/look';
import { useSetting } from '@/context/toolkit';
import { systemChrome } from '@/lib/services/device/systemChrome';

const swapped = (uri: number): FontSource => ({ uri, display: FontDisplay.SWAP });

const FONTS = {
    [FONT_FACES.regular.name]: swapped(Nunito_500Medium),
    [FONT_FACES.bold.name]: swapped(Nunito_700Bold),
    [FONT_FACES.heavy.name]: swapped(Nunito_800ExtraBold),
};

/** Applies the chosen theme and the typeface to everything below it. */
export default function LookRoot({ children }: { children: ReactNode }): ReactNode {
    // A browser swaps the font in by itself, so its text need not be rendered again.
    const fontsReady = useFonts(FONTS)[0] || Platform.OS === 'web';
    const theme = useSetting('theme');
    const isLoaded = useSetting('loaded');
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = theme === 'system' ? systemScheme : theme;

    useEffect(() => {
        if (isLoaded) systemChrome.applyTheme(theme, PALETTE[scheme].page);
    }, [isLoaded, theme, scheme]);

    return (
        <SchemeContext value={scheme}>
            <FontsReadyContext value={fontsReady}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <ColourScope>
                    <View className="flex-1 bg-page">{children}</View>
                </ColourScope>
            </FontsReadyContext>
        </SchemeContext>
    );
}
