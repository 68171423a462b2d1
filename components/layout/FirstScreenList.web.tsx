import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { jumpToTop, listParts, type RowListProps } from '@/components/layout/listParts';
import { KEYBOARD_BEHAVIOUR } from '@/components/ui/scrolling';
import { useReturnToTop } from '@/hooks/navigation/useReturnToTop';

/** A browser's first download has FlatList anyway, so FlashList can wait for the later screens. */
export default function FirstScreenList<T extends { key: string }>(props: RowListProps<T>): ReactNode {
    const ref = useReturnToTop<FlatList<T>>(props.topKey, jumpToTop);
    return <FlatList {...listParts(props)} {...KEYBOARD_BEHAVIOUR} ref={ref} windowSize={3} />;
}
