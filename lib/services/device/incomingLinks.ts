import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { linkParameter } from '@/lib/utils/linkParameter';

/** Android holds a share until it is cleared, and announces it with a URL that carries nothing. */
function takeSharedText(): string {
    const payloads = Platform.OS === 'android' ? getSharedPayloads() : [];
    if (payloads.length) clearSharedPayloads();
    return payloads.map(({ value }) => value).join(' ');
}

/** Calls back with the text of each link or share that opens the app, the launch included. Returns the way to stop. */
export function watchIncomingLinks(onText: (text: string) => void): () => void {
    function receive(url: string | null): void {
        clearInitialURL();
        // When a share wakes an app that Android had stopped, the URL is still the one that first opened it.
        const text = takeSharedText() || linkParameter(url ?? '');
        if (text) onText(text);
    }
    // React Native's own initial URL would miss a link that came while the JavaScript was still starting.
    receive(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
}
