import { createStore, type StoreApi } from 'zustand/vanilla';

import { UNDO_MS } from '@/config/limits';
import { FORMATS } from '@/lib/stores/formats';
import { createStoredValue } from '@/lib/stores/storedValue';
import { NO_TAGS, reverted, withoutExpired } from '@/lib/utils/myTagsChanges';
import { myTagRows, type MyTagRow } from '@/lib/utils/myTagsRows';
import type { MyTags } from '@/types/myTags.types';

export interface MyTagsState {
    status: 'unopened' | 'open' | 'failed';
    list: MyTags;
    rows: MyTagRow[];
    /** The last addition or removal, while it can be undone. */
    undoable?: { description: string; before: MyTags; after: MyTags };
}

/** `change` and `undo` reject, changing nothing, when the storage fails. */
export interface MyTagsStore {
    state: StoreApi<MyTagsState>;
    /** Reads the list, and drops what has passed its 30 days. */
    open(): Promise<void>;
    /** With a description, the change can be undone for a while. False if it changed nothing. */
    change(edit: (list: MyTags) => MyTags, describe?: (before: MyTags, after: MyTags) => string): Promise<boolean>;
    undo(): Promise<void>;
    clear(): Promise<void>;
    /** Takes in what another window stored under a key. */
    follow(key: string): void;
}

export function createMyTagsStore(makeRoom: () => Promise<boolean>): MyTagsStore {
    const state = createStore<MyTagsState>(() => ({ status: 'unopened', list: NO_TAGS, rows: [] }));

    function publish(list: MyTags): void {
        // Every return to the app reads the list again, and ranking 50 videos' tags is not free.
        const isSame = JSON.stringify(list) === JSON.stringify(state.getState().list);
        state.setState({ status: 'open', ...(!isSame && { list, rows: myTagRows(list) }) });
    }

    const stored = createStoredValue({
        key: 'my-tags',
        format: FORMATS.myTags,
        initial: NO_TAGS,
        salvage: (schemas) => schemas.salvagedMyTags,
        afterLoss: NO_TAGS,
        publish,
        makeRoom,
    });
    let undoTimer: ReturnType<typeof setTimeout> | undefined;

    function offerUndo(undoable: MyTagsState['undoable']): void {
        clearTimeout(undoTimer);
        if (undoable) undoTimer = setTimeout(() => offerUndo(undefined), UNDO_MS);
        state.setState({ undoable });
    }

    const open = (): Promise<void> =>
        stored
            .update(withoutExpired)
            // A disk that refuses the write can still be read.
            .catch(stored.load)
            .catch(() => state.setState(({ status }) => ({ status: status === 'open' ? status : 'failed' })));

    return {
        state,
        open,

        async change(edit, describe) {
            let [before, after] = [NO_TAGS, NO_TAGS];
            await stored.update((list) => {
                [before, after] = [list, edit(list)];
                return after;
            });
            if (describe && after !== before) offerUndo({ description: describe(before, after), before, after });
            return after !== before;
        },

        async undo() {
            const { undoable } = state.getState();
            if (!undoable) return;
            offerUndo(undefined);
            await stored
                .update((list) => reverted(list, undoable.before, undoable.after))
                .catch((error: unknown) => {
                    offerUndo(undoable);
                    throw error;
                });
        },

        clear: () => stored.update(() => NO_TAGS).then(() => offerUndo(undefined)),

        follow: (key) => void (key === stored.key && open()),
    };
}
