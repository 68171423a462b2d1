import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { GlyphName } from '@/components/ui/Glyph';
import LabelButton from '@/components/ui/LabelButton';
import Notice from '@/components/ui/Notice';
import { SECOND_MS } from '@/config/limits';

const SETTLE_MS = 0.7 * SECOND_MS;
const LINGER_MS = 1.5 * SECOND_MS;

interface UndoBarProps {
    icon: GlyphName;
    /** What can be undone, if anything. */
    description?: string;
    onUndo: () => void;
}

/**
 * It takes no tap for a moment after it comes, since a finger may be on its way to the row that it covers. Its room
 * stays empty for a moment after it goes, so that a tap that comes too late lands on nothing.
 */
export default function UndoBar({ icon, description, onUndo }: UndoBarProps): ReactNode {
    const isOffered = description !== undefined;
    const [height, setHeight] = useState(0);
    const [hasSettled, setHasSettled] = useState(false);
    useEffect(() => {
        const timer = !isOffered && height ? setTimeout(() => setHeight(0), LINGER_MS) : undefined;
        return () => clearTimeout(timer);
    }, [isOffered, height]);
    useEffect(() => {
        if (!isOffered) return undefined;
        const timer = setTimeout(() => setHasSettled(true), SETTLE_MS);
        return () => {
            clearTimeout(timer);
            setHasSettled(false);
        };
    }, [isOffered]);

    if (!isOffered) return <View key="room" style={{ height }} />;
    return (
        <View
            key="bar"
            className={`w-full max-w-2xl self-center px-4 py-2 ${hasSettled ? '' : 'pointer-events-none'}`}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
            <Notice icon={icon} title={description}>
                <LabelButton kind="link" label="Undo" onPress={onUndo} />
            </Notice>
        </View>
    );
}
