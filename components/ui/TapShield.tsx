import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DOUBLE_TAP_MS } from '@/config/limits';
import { forgetTap, lastTap, noteTap } from '@/context/lastTap';

/** About as far as a finger strays between the two halves of a double tap. */
const REACH = 24;

/**
 * Covers the spot that was just pressed, for a moment. A press often puts another control there: the next row, a
 * dialog's button, a new screen. Only that spot is covered, so a tap anywhere else works at once.
 */
export default function TapShield(): ReactNode {
    const tap = useStore(lastTap);
    // Timed from the drawing and not the press, since a slow phone may draw the change late.
    useEffect(() => {
        const timer = tap && setTimeout(forgetTap, DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [tap]);

    if (!tap) return null;
    return (
        <View
            testID="tap-shield"
            collapsable={false}
            // A finger that is still tapping keeps the cover up.
            onStartShouldSetResponder={() => true}
            onResponderGrant={() => noteTap(tap.x, tap.y)}
            className="absolute select-none"
            style={{ left: tap.x - REACH, top: tap.y - REACH, width: 2 * REACH, height: 2 * REACH }}
        />
    );
}
