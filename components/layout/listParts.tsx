import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export interface RowListProps<T> extends Pick<FlashListProps<T>, 'onEndReached' | 'refreshControl'> {
    /** Never from `useDeferredValue`: FlashList changes its layouts as it renders, and crashes if that is cut short. */
    rows: readonly T[];
    renderRow: (row: T) => ReactNode;
    /** Scrolls with the rows, above them. */
    children?: ReactNode;
    footer?: ReactNode;
    /** The list returns to its top whenever this changes. */
    topKey?: unknown;
}

interface ListParts<T> {
    data: readonly T[];
    renderItem: (cell: { item: T }) => ReactElement;
    ListHeaderComponent: ReactElement;
    ListFooterComponent: ReactElement;
}

/** A page's rows, header and footer within its gutter. */
export const listParts = <T,>({ rows, renderRow, children, footer }: RowListProps<T>): ListParts<T> => ({
    data: rows,
    renderItem: ({ item }) => <View className="px-4 pb-2">{renderRow(item)}</View>,
    ListHeaderComponent: <View className="gap-2 px-4 pb-2 pt-3">{children}</View>,
    ListFooterComponent: <View className="px-4 pb-2">{footer}</View>,
});

export const jumpToTop = (list: { scrollToOffset(to: { offset: number; animated: boolean }): void }): void =>
    list.scrollToOffset({ offset: 0, animated: false });
