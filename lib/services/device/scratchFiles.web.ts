/** A browser hands files over from memory, and leaves none behind. */
export const discardScratchFiles = async (): Promise<void> => undefined;
