import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_RPM } from '@/config/limits';
import { disk, withRoom } from '@/lib/stores/disk';
import { createQueue } from '@/lib/stores/queue';
import { settingsSchema, type Settings } from '@/types/settings.types';

const KEY = 'settings';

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
    /** Takes effect once it is stored. Rejects, changing nothing, if it cannot be. */
    update(change: SettingsChange): Promise<void>;
}

/** The fields that are still valid, so that one bad value does not reset the others. */
function salvage(stored: Record<string, unknown>): Settings {
    const valid = Object.entries(settingsSchema.shape).filter(([name, field]) => field.safeParse(stored[name]).success);
    return { ...AFTER_LOSS, ...Object.fromEntries(valid.map(([name]) => [name, stored[name]])) };
}

export function createSettingsStore(makeRoom: () => Promise<boolean>): SettingsStore {
    const state = createStore<SettingsState>(() => ({ ...DEFAULTS, loaded: false }));
    const enqueue = createQueue();

    async function readStored(): Promise<{ settings: Settings; isDamaged: boolean }> {
        // A fresh install has nothing to validate, and starts sooner for not building the schema.
        if (!(await disk.has(KEY))) return { settings: DEFAULTS, isDamaged: false };
        const value = await disk.read(KEY, settingsSchema);
        if (value) return { settings: value, isDamaged: false };
        const fields = await disk.read(KEY, z.record(z.string(), z.unknown()));
        return { settings: salvage(fields ?? {}), isDamaged: true };
    }

    const publish = (settings: Settings): void => state.setState({ ...settings, loaded: true }, true);

    return {
        state,
        load: () =>
            enqueue(readStored).then(
                ({ settings }) => publish(settings),
                () => publish(AFTER_LOSS),
            ),
        update: (change) =>
            enqueue(async () => {
                // Reading again means that a failed load, or another browser tab, is never overwritten.
                const { settings, isDamaged } = await readStored();
                if (isDamaged) await withRoom(() => disk.setAside(KEY), makeRoom);
                const next = { ...settings, ...(typeof change === 'function' ? change(settings) : change) };
                await withRoom(() => disk.write(KEY, next), makeRoom);
                publish(next);
            }),
    };
}
