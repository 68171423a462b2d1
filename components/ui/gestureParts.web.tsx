import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import SwipeAway, { type SwipeAwayProps } from '@/components/ui/SwipeAway';

export { default as Sheet } from '@/components/ui/Sheet';

/** The page has no gesture root, so each row brings its own, and leaves upward drags to the browser's scrolling. */
export function RootedSwipeAway(props: SwipeAwayProps): ReactNode {
    return (
        <GestureHandlerRootView style={{ flexGrow: 1 }}>
            <View className="web:[&_*]:![touch-action:pan-y]">
                <SwipeAway {...props} />
            </View>
        </GestureHandlerRootView>
    );
}
