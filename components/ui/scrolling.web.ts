// A browser scrolls a focused field into view, and that scroll would count as a drag and blur it.
export const KEYBOARD_BEHAVIOUR = { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'none' };

// Cells stay where they are when rows change places. Keyed by row, they would keep their old order in the
// document, which is the order that the Tab key and a screen reader follow.
export const keyOfRow = (_: object, position: number): string => String(position);
