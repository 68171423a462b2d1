import { createCalculatorDraft, type CalculatorDraft } from '@/lib/stores/calculatorDraft';
import { disk } from '@/lib/stores/disk';
import { createEstimatesStore, type EstimatesStore } from '@/lib/stores/estimates';
import { createLookupCache, type LookupCache } from '@/lib/stores/lookupCache';
import { createMyTagsStore, type MyTagsStore } from '@/lib/stores/myTags';
import { createSettingsStore, type SettingsStore } from '@/lib/stores/settings';

export interface DeviceStores {
    cache: LookupCache;
    settings: SettingsStore;
    estimates: EstimatesStore;
    myTags: MyTagsStore;
    draft: CalculatorDraft;
}

export function createDeviceStores(): DeviceStores {
    const cache = createLookupCache();
    const draft = createCalculatorDraft();
    const settings = createSettingsStore(cache.makeRoom);
    settings.state.subscribe(
        (now, before) => now.defaultRpm !== before.defaultRpm && draft.followDefaultRpm(now.defaultRpm),
    );
    return {
        cache,
        settings,
        estimates: createEstimatesStore(cache.makeRoom, draft.followEstimate),
        myTags: createMyTagsStore(cache.makeRoom),
        draft,
    };
}

/** Keeps the stores in step with the app's other windows. Returns the way to stop. */
export const followOtherWindows = ({ cache, settings, estimates, myTags }: DeviceStores): (() => void) =>
    disk.watch((key) => [cache, settings, estimates, myTags].forEach((store) => store.follow(key)));
