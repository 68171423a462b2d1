import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_RPM } from '@/config/limits';
import { FORMATS } from '@/lib/stores/formats';
import { createStoredValue } from '@/lib/stores/storedValue';
import type { Settings } from '@/types/settings.types';

const DEFAULTS: Settings = {
    defaultRpm: DEFAULT_RPM,
    theme: 'system',
    recentRegions: [],
    analyticsEnabled: true,
    lookupCount: 0,
};

// The lost choice may have been "off".
const AFTER_LOSS: Settings = { ...DEFAULTS, analyticsEnabled: false };

export interface SettingsState extends Settings {
    loaded: boolean;
}

export type SettingsChange = Partial<Settings> | ((current: Settings) => Partial<Settings>);

export interface SettingsStore {
    state: StoreApi<SettingsState>;
    load(): Promise<void>;
    /** Takes in what another window stored under a key. */
    follow(key: string): void;
    /** Takes effect once it is stored. Rejects, changing nothing, if it cannot be. */
    update(change: SettingsChange): Promise<void>;
}

export function createSettingsStore(makeRoom: () => Promise<boolean>): SettingsStore {
    const state = createStore<SettingsState>(() => ({ ...DEFAULTS, loaded: false }));
    const publish = (settings: Settings): void => state.setState({ ...settings, loaded: true }, true);
    const stored = createStoredValue({
        key: 'settings',
        format: FORMATS.settings,
        initial: DEFAULTS,
        salvage: (schemas) => schemas.salvagedSettings,
        afterLoss: AFTER_LOSS,
        publish,
        makeRoom,
    });

    return {
        state,
        load: () => stored.load().catch(() => publish(AFTER_LOSS)),
        follow: (key) => void (key === stored.key && stored.load().catch(() => undefined)),
        update: (change) =>
            stored.update((settings) => ({
                ...settings,
                ...(typeof change === 'function' ? change(settings) : change),
            })),
    };
}
