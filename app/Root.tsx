import '@/global.css';

import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { fetchDeferredParts } from '@/app/deferredScreens';
import Navigation from '@/app/Navigation';
import CrashBoundary from '@/components/layout/CrashBoundary';
import LookRoot from '@/components/layout/LookRoot';
import ToastHost from '@/components/layout/ToastHost';
import { SECOND_MS } from '@/config/limits';
import { ToolkitContext, type Toolkit } from '@/context/toolkit';
import { afterPaint } from '@/lib/services/device/afterPaint';
import { watchDeviceSignals } from '@/lib/services/device/deviceSignals';
import { createLookupSources } from '@/lib/services/lookups/lookupSources';
import { describeCrash, withConsent } from '@/lib/services/telemetry/telemetry';
import { watchUncaughtErrors } from '@/lib/services/telemetry/uncaughtErrors';
import { createDeviceStores } from '@/lib/stores/deviceStores';
import type { Services } from '@/types/services.types';

// A browser has no insets to measure, and the provider would draw nothing until it had tried.
const NO_INSETS = { frame: { x: 0, y: 0, width: 0, height: 0 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

// The device cache is the cache. Queries only hold what is on screen, and a retry is the user's to ask for.
const QUERY_DEFAULTS = {
    networkMode: 'always',
    retry: false,
    staleTime: SECOND_MS,
    gcTime: SECOND_MS,
    refetchOnWindowFocus: false,
} as const;

// The default timer would paint an empty frame before a saved copy that is already at hand.
notifyManager.setScheduler(queueMicrotask);

function createToolkit(services: Services): Toolkit {
    const stores = createDeviceStores();
    return {
        ...services,
        ...stores,
        analytics: withConsent(services.analytics, stores.settings),
        sources: createLookupSources(services.api, stores.cache),
        purse: { hasReward: false },
    };
}

export default function Root({ services }: { services: Services }): ReactNode {
    const [toolkit] = useState(() => createToolkit(services));
    const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));
    const { ads, crashes, settings, cache } = toolkit;

    useEffect(watchDeviceSignals, []);
    useEffect(
        () => watchUncaughtErrors((error, fatal) => crashes.report(describeCrash(error, 'global', fatal))),
        [crashes],
    );
    useEffect(() => {
        // Reading what is stored builds the schemas, which the first frame does not need.
        return afterPaint(() => void Promise.all([settings.load(), cache.dropExpired(), fetchDeferredParts()]));
    }, [settings, cache]);

    return (
        <ToolkitContext value={toolkit}>
            <QueryClientProvider client={queries}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
                    <LookRoot>
                        <CrashBoundary onCrash={(error) => crashes.report(describeCrash(error, 'render', false))}>
                            <Navigation />
                            {ads.Overlay && <ads.Overlay />}
                        </CrashBoundary>
                        <ToastHost />
                    </LookRoot>
                </SafeAreaProvider>
            </QueryClientProvider>
        </ToolkitContext>
    );
}
