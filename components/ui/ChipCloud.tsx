import { Children, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

/** About as many as show under a card's other parts. The rest follow in the next frame. */
const FIRST_FRAME_CHIPS = 12;

export default function ChipCloud({ children }: { children: ReactNode }): ReactNode {
    const count = useDeferredValue(Infinity, FIRST_FRAME_CHIPS);
    return <View className="flex-row flex-wrap gap-x-2">{Children.toArray(children).slice(0, count)}</View>;
}
