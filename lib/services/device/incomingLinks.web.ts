import { linkParameter } from '@/lib/utils/linkParameter';

export function watchIncomingLinks(onText: (text: string) => void): () => void {
    function receive(): void {
        const text = linkParameter(window.location.search);
        if (!text) return;
        // Left in the address, the link would be looked up again on every reload.
        window.history.replaceState(null, '', window.location.pathname);
        onText(text);
    }
    receive();
    window.addEventListener('popstate', receive);
    return () => window.removeEventListener('popstate', receive);
}
