type OnChange = (state: { isConnected: boolean | null }) => void;

const listeners = new Set<OnChange>();

/** The phone's network. Null while the phone cannot tell. */
export const connection: { isConnected: boolean | null } = { isConnected: true };

export function setConnected(isConnected: boolean | null): void {
    connection.isConnected = isConnected;
    listeners.forEach((listener) => listener(connection));
}

export const netInfo = {
    configure: (): void => undefined,
    addEventListener(listener: OnChange): () => void {
        listeners.add(listener);
        listener(connection);
        return () => listeners.delete(listener);
    },
};
