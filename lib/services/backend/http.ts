import { onlineManager } from '@tanstack/react-query';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/config/limits';
import { LookupFailure } from '@/lib/services/backend/lookupFailure';

/** Resolves with whatever the server answers, and rejects only when no answer came. */
export async function send(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    try {
        const { default: axios } = await import('axios');
        return await axios({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null, ...request });
    } catch (error) {
        if (!onlineManager.isOnline()) throw new LookupFailure('offline');
        const timedOut = error instanceof Error && /timeout/i.test(error.message);
        throw new LookupFailure(timedOut ? 'timeout' : 'unreachable');
    }
}
