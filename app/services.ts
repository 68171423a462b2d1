import { createLocalAds } from '@/components/ads/localAds';
import { backendResearchApi } from '@/lib/services/backend/researchApi';
import { createLocalAnalytics, createLocalCrashReporter } from '@/lib/services/telemetry/telemetry';
import type { Services } from '@/types/services.types';

/** The one place that picks the app's outside services. A vendor is plugged in here. */
export const createServices = (): Services => ({
    api: backendResearchApi,
    ads: createLocalAds(),
    analytics: createLocalAnalytics(),
    crashes: createLocalCrashReporter(),
});
