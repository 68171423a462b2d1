/** A phone has the whole app from its store, so there is nothing to fetch. */
export const readyForOffline = async (): Promise<void> => undefined;
