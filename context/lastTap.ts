import { createStore } from 'zustand/vanilla';

/** Where a control was last pressed, for as long as the same finger might land there again. */
export const lastTap = createStore<{ x: number; y: number } | undefined>(() => undefined);

export const noteTap = (x: number, y: number): void => lastTap.setState({ x, y }, true);

export const forgetTap = (): void => lastTap.setState(undefined, true);
