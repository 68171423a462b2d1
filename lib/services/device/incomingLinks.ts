import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { linkParameter } from '@/lib/utils/linkParameter';

/** Android holds a share until it is cleared, and announces it with a URL that carries nothing. */
function takeSharedText(): string {
    const payloads = Platform.OS === 'android' ? getSharedPayloads() : [];
    if (payloads.length) clearSharedPayloads();
    return payloads.map(({ value }) => value).join(' ');
}

/** Calls back with the text of each link or share that opens the app, the launch included. Returns the way to stop. */
export function watchIncomingLinks(onText: (text: string) => void): () => void {
    function receive(url: string | null | undefined): void {
        const text = linkParameter(url ?? '') || takeSharedText();
        if (text) onText(text);
    }
    Linking.getInitialURL().then(receive, () => undefined);
    const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
}
