import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { KEYBOARD_BEHAVIOUR } from '@/components/ui/keyboardBehaviour';

interface Row {
    key: string;
    kind?: string;
}

interface RowListProps<T> extends Pick<FlashListProps<T>, 'onEndReached' | 'refreshControl'> {
    rows: readonly T[];
    renderRow: (row: T) => ReactNode;
    /** Scrolls with the rows, above them. */
    children?: ReactNode;
    footer?: ReactNode;
    /** The list returns to its top whenever this changes. */
    topKey?: unknown;
}

const DRAW_DISTANCE = 200;
const KEEP_POSITION = { disabled: true };
const keyOf = (row: Row): string => row.key;
const kindOf = (row: Row): string | undefined => row.kind;

/** The scrolling body of a page whose list can be long. */
export default function RowList<T extends Row>({
    rows,
    renderRow,
    children,
    footer,
    topKey,
    ...list
}: RowListProps<T>): ReactNode {
    const ref = useRef<FlashListRef<T>>(null);
    useScrollToTop(ref);
    useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [topKey]);

    return (
        <FlashList
            {...list}
            {...KEYBOARD_BEHAVIOUR}
            ref={ref}
            data={rows}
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
