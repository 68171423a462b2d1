import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { jumpToTop, listParts, type RowListProps } from '@/components/layout/listParts';
import { KEYBOARD_BEHAVIOUR, keyOfRow } from '@/components/ui/scrolling';
import { useReturnToTop } from '@/hooks/navigation/useReturnToTop';

const DRAW_DISTANCE = 200;
const KEEP_POSITION = { disabled: true };

const kindOf = (row: object): string | undefined => ('kind' in row ? String(row.kind) : undefined);

/** The scrolling body of a page whose list can be long. */
export default function RowList<T extends { key: string }>(props: RowListProps<T>): ReactNode {
    const ref = useReturnToTop<FlashListRef<T>>(props.topKey, jumpToTop);
    return (
        <FlashList
            {...listParts(props)}
            {...KEYBOARD_BEHAVIOUR}
            ref={ref}
            drawDistance={DRAW_DISTANCE}
            keyExtractor={keyOfRow}
            getItemType={kindOf}
            maintainVisibleContentPosition={KEEP_POSITION}
            onEndReached={props.onEndReached}
            refreshControl={props.refreshControl}
        />
    );
}
