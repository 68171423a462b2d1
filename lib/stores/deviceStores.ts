import { createCalculatorDraft, type CalculatorDraft } from '@/lib/stores/calculatorDraft';
import { createEstimatesStore, type EstimatesStore } from '@/lib/stores/estimates';
import { createLookupCache, type LookupCache } from '@/lib/stores/lookupCache';
import { createSettingsStore, type SettingsStore } from '@/lib/stores/settings';

export interface DeviceStores {
    cache: LookupCache;
    settings: SettingsStore;
    estimates: EstimatesStore;
    draft: CalculatorDraft;
}

export function createDeviceStores(): DeviceStores {
    const cache = createLookupCache();
    return {
        cache,
        settings: createSettingsStore(cache.makeRoom),
        estimates: createEstimatesStore(cache.makeRoom),
        draft: createCalculatorDraft(),
    };
}
