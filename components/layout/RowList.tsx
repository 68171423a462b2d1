import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { KEYBOARD_BEHAVIOUR } from '@/components/ui/keyboardBehaviour';
import { useAfterPaint } from '@/hooks/ui/useAfterPaint';

export interface RowListProps<T> extends Pick<FlashListProps<T>, 'onEndReached' | 'refreshControl'> {
    rows: readonly T[];
    renderRow: (row: T) => ReactNode;
    /** Scrolls with the rows, above them. */
    children?: ReactNode;
    footer?: ReactNode;
    /** The list returns to its top whenever this changes. */
    topKey?: unknown;
    /** When this changes, the rows that fit under the header are painted before the rest are laid out. */
    contentKey?: string;
}

const DRAW_DISTANCE = 200;
const FIRST_FRAME_ROWS = 5;
const KEEP_POSITION = { disabled: true };
// Cells stay where they are when rows change places. Keyed by row, they would keep their old order in a browser's
// document, which is the order that the Tab key and a screen reader follow.
const keyOf = (_: object, position: number): string => String(position);
const kindOf = (row: object): string | undefined => ('kind' in row ? String(row.kind) : undefined);

/** The scrolling body of a page whose list can be long. */
export default function RowList<T extends object>({
    rows,
    renderRow,
    children,
    footer,
    topKey,
    contentKey,
    ...list
}: RowListProps<T>): ReactNode {
    const ref = useRef<FlashListRef<T>>(null);
    const isSettled = useAfterPaint(contentKey) === contentKey;
    useScrollToTop(ref);
    useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [topKey]);

    return (
        <FlashList
            {...list}
            {...KEYBOARD_BEHAVIOUR}
            ref={ref}
            data={isSettled ? rows : rows.slice(0, FIRST_FRAME_ROWS)}
            drawDistance={DRAW_DISTANCE}
            keyExtractor={keyOf}
            getItemType={kindOf}
            maintainVisibleContentPosition={KEEP_POSITION}
            renderItem={({ item }) => <View className="px-4 pb-2">{renderRow(item)}</View>}
            ListHeaderComponent={<View className="gap-3 px-4 pb-2 pt-3">{children}</View>}
            ListFooterComponent={<View className="px-4 pb-2">{footer}</View>}
        />
    );
}
