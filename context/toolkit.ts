import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { LookupSources } from '@/lib/services/lookups/lookupSources';
import type { DeviceStores } from '@/lib/stores/deviceStores';
import type { SettingsState } from '@/lib/stores/settings';
import type { RewardPurse, Services } from '@/types/services.types';

export interface Toolkit extends Services, DeviceStores {
    sources: LookupSources;
    purse: RewardPurse;
}

export const ToolkitContext = createContext<Toolkit | undefined>(undefined);

export function useToolkit(): Toolkit {
    const toolkit = use(ToolkitContext);
    if (!toolkit) throw new Error('useToolkit needs a ToolkitContext above it');
    return toolkit;
}

export function useSetting<Name extends keyof SettingsState>(name: Name): SettingsState[Name] {
    return useStore(useToolkit().settings.state, (settings) => settings[name]);
}
