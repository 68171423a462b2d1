import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import Glyph from '@/components/ui/Glyph';

const THRESHOLD = 72;

const renderUnderside = (): ReactNode => (
    <View className="m-px flex-1 items-end justify-center rounded-2xl bg-brick px-6">
        <Glyph name="trash-outline" tone="on-hero" />
    </View>
);

export interface SwipeAwayProps {
    /** Resolves once the row has gone, or has turned out to stay. */
    onSwiped: () => Promise<void>;
    children: ReactNode;
}

/** A row that goes with a swipe to the left. Key it by its record, since a recycled row would stay swiped. */
export default function SwipeAway({ onSwiped, children }: SwipeAwayProps): ReactNode {
    const row = useRef<SwipeableMethods>(null);

    async function swipe(): Promise<void> {
        await onSwiped();
        row.current?.close();
    }

    return (
        <Swipeable
            ref={row}
            rightThreshold={THRESHOLD}
            overshootRight={false}
            renderRightActions={renderUnderside}
            onSwipeableWillOpen={() => void swipe()}
        >
            {children}
        </Swipeable>
    );
}
