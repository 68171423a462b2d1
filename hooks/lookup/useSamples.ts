import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/config/limits';
import { useToolkit } from '@/context/toolkit';
import { useAfterPaint } from '@/hooks/ui/useAfterPaint';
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
        enabled: useAfterPaint(true, false),
        staleTime: 10 * MINUTE_MS,
        refetchOnReconnect: true,
    });
    return data?.samples;
}
