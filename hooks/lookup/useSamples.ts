import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/config/limits';
import { useSetting, useToolkit } from '@/context/toolkit';
import type { Health } from '@/types/api.types';

/** What a backend without a key can look up. Once it has a key, the samples saved on the device go. */
export function useSamples(): Health['samples'] {
    const { api, cache } = useToolkit();
    const { data } = useQuery({
        queryKey: ['health'],
        queryFn: async () => {
            const health = await api.health();
            if (!health.samples) await cache.dropSamples();
            return health;
        },
        // Loading the settings is the app's first work after its first frame.
        enabled: useSetting('loaded'),
        staleTime: 10 * MINUTE_MS,
        refetchOnReconnect: true,
    });
    return data?.samples;
}
