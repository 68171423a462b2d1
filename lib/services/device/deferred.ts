import { createStore, type StoreApi } from 'zustand/vanilla';

/** Code that is kept out of the first screen's bundle. */
export interface Deferred<Part> {
    state: StoreApi<{ part?: Part }>;
    load(): Promise<void>;
}

export function defer<Part>(importPart: () => Promise<Part>): Deferred<Part> {
    const state = createStore<{ part?: Part }>(() => ({}));
    return {
        state,
        async load() {
            if (!state.getState().part) state.setState({ part: await importPart() });
        },
    };
}
