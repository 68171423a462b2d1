import { createContext, use } from 'react';
import { Platform, type TextStyle } from 'react-native';

import { PALETTE, type ColourRole, type Scheme } from '@/config/palette';

export const FONT_FACES = {
    regular: { name: 'Nunito_500Medium', fallbackWeight: '400' },
    bold: { name: 'Nunito_700Bold', fallbackWeight: '600' },
    heavy: { name: 'Nunito_800ExtraBold', fallbackWeight: '700' },
} as const;

export type FontWeight = keyof typeof FONT_FACES;

export const SchemeContext = createContext<Scheme>('light');
export const FontsReadyContext = createContext(false);

export const useScheme = (): Scheme => use(SchemeContext);

/** For the few props that take a colour and not a class. */
export const usePalette = (): Record<ColourRole, string> => PALETTE[useScheme()];

/** Text is drawn in the system font until Nunito has loaded, so that nothing waits for it. */
export function useFontStyle(weight: FontWeight): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
    const { name, fallbackWeight } = FONT_FACES[weight];
    if (!use(FontsReadyContext)) return { fontWeight: fallbackWeight };
    return { fontFamily: Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name, fontWeight: 'normal' };
}
