import type { ScrollViewProps } from 'react-native';

export const KEYBOARD_BEHAVIOUR: Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'keyboardDismissMode'> = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
};

export const keyOfRow: (row: { key: string }, position: number) => string = ({ key }) => key;
