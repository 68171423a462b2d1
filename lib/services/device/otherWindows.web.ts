/** Calls back with each storage key that another tab changes. Returns the way to stop. */
export function watchOtherWindows(onChange: (key: string) => void): () => void {
    const listener = ({ key }: StorageEvent): void => void (key && onChange(key));
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
}
