import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/config/limits';
import { LookupFailure } from '@/lib/services/lookupFailure';

/** Resolves with whatever the server answers, and rejects only when no answer came. */
export async function send(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    try {
        return await axios({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null, ...request });
    } catch (error) {
        if (!onlineManager.isOnline()) throw new LookupFailure('offline');
        const timedOut = isAxiosError(error) && /timeout/i.test(error.message);
        throw new LookupFailure(timedOut ? 'timeout' : 'unreachable');
    }
}
