export function watchUncaughtErrors(onError: (error: unknown, fatal: boolean) => void): () => void {
    const watching = new AbortController();
    window.addEventListener('error', (event) => onError(event.error, false), { signal: watching.signal });
    window.addEventListener('unhandledrejection', (event) => onError(event.reason, false), { signal: watching.signal });
    return () => watching.abort();
}
