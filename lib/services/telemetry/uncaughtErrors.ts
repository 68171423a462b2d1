/** Calls `onError` for every error that nothing caught, then lets React Native handle it. Returns the way to stop. */
export function watchUncaughtErrors(onError: (error: unknown, fatal: boolean) => void): () => void {
    const original = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, fatal) => {
        onError(error, fatal ?? false);
        original(error, fatal);
    });
    return () => ErrorUtils.setGlobalHandler(original);
}
