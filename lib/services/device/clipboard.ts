import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
    /** Empty if there is no text, or the user refused the paste. */
    read: (): Promise<string> => getStringAsync().catch(() => ''),
    /** False if the text did not reach the clipboard. */
    write: (text: string): Promise<boolean> => setStringAsync(text).catch(() => false),
};
