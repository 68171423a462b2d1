/** A browser can only buzz, which is too much for a copy or a save. */
export const touch = (): void => undefined;
