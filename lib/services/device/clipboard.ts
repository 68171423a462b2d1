import { getStringAsync, getUrlAsync, hasStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

// iOS keeps a copied URL apart from copied text. Asking which it holds shows no prompt, so the user is asked once.
const readText = async (): Promise<string | null> =>
    Platform.OS === 'ios' && !(await hasStringAsync()) ? getUrlAsync() : getStringAsync();

export const clipboard = {
    /** Empty if there is no text, or the user refused the paste. */
    read: async (): Promise<string> => (await readText().catch(() => '')) ?? '',
    /** False if the text did not reach the clipboard. */
    write: (text: string): Promise<boolean> => setStringAsync(text).catch(() => false),
};
