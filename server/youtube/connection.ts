import { EnvHttpProxyAgent, type Dispatcher } from 'undici';

// undici gives a proxy's status only in these words.
const PROXY_REFUSAL = /^Proxy response \((\d{3})\)/;

/** Connects as `HTTPS_PROXY` and `NO_PROXY` say. */
export function createDispatcher(): Dispatcher {
    try {
        return new EnvHttpProxyAgent();
    } catch {
        throw new Error('HTTPS_PROXY and HTTP_PROXY must be http:// or https:// URLs.');
    }
}

/** The same dispatcher, which tells when a request sets out: after DNS, any proxy and TLS have let it through. */
export const withSendNotice = (dispatcher: Dispatcher, onSend: () => void): Dispatcher =>
    dispatcher.compose(
        (dispatch) => (options, handler) =>
            dispatch(options, {
                onRequestStart(...details) {
                    onSend();
                    handler.onRequestStart?.(...details);
                },
                onResponseStart: handler.onResponseStart?.bind(handler),
                onResponseData: handler.onResponseData?.bind(handler),
                onResponseEnd: handler.onResponseEnd?.bind(handler),
                onResponseError: handler.onResponseError?.bind(handler),
            }),
    );

/** The root cause of a failed connection, for the log. Never a message, which can hold the URL and its query. */
export function nameOfFault({ code, message, cause }: NodeJS.ErrnoException): string | undefined {
    const [, proxyStatus] = PROXY_REFUSAL.exec(message) ?? [];
    if (proxyStatus) return `the proxy answered ${proxyStatus}`;
    return (cause ? nameOfFault(cause as Error) : undefined) ?? code;
}
