import { createStore, type StoreApi } from 'zustand/vanilla';

/** Code that is kept out of the web app's first download. */
export interface LatePart<Part> {
    state: StoreApi<{ part?: Part }>;
    load(): Promise<void>;
}

export function latePart<Part>(importPart: () => Promise<Part>): LatePart<Part> {
    const state = createStore<{ part?: Part }>(() => ({}));
    return {
        state,
        async load() {
            if (!state.getState().part) state.setState({ part: await importPart() });
        },
    };
}
