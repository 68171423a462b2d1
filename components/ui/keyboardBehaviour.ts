import { Platform, type ScrollViewProps } from 'react-native';

export const KEYBOARD_BEHAVIOUR = {
    keyboardShouldPersistTaps: 'handled',
    // A browser scrolls a focused field into view, and that scroll would count as a drag and blur it.
    keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} satisfies ScrollViewProps;
