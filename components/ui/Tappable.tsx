import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the one wrapper.
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { noteTap } from '@/context/lastTap';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style'> {
    onPress: () => void;
}

/** Every control. It notes where it was pressed, so that `TapShield` can catch the rest of a double tap. */
export default function Tappable({ onPress, ...pressable }: TappableProps): ReactNode {
    function press(event?: GestureResponderEvent): void {
        const { pageX, pageY } = event?.nativeEvent ?? {};
        // A key or a screen reader presses at no place.
        if (pageX && pageY) noteTap(pageX, pageY);
        onPress();
    }
    return <Pressable role="button" {...pressable} onPress={press} />;
}
