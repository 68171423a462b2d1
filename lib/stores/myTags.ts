import { createStore, type StoreApi } from 'zustand/vanilla';

import { UNDO_MS } from '@/config/limits';
import { FORMATS } from '@/lib/stores/formats';
import { createStoredValue } from '@/lib/stores/storedValue';
import { NO_TAGS, reverted, withoutExpired } from '@/lib/utils/myTagsChanges';
import { myTagRows, type MyTagRow } from '@/lib/utils/myTagsRows';
import type { MyTags } from '@/types/myTags.types';

interface Undoable {
    description: string;
    before: MyTags;
    after: MyTags;
}

export interface MyTagsState {
    status: 'unopened' | 'open' | 'failed';
    list: MyTags;
    rows: MyTagRow[];
    /** Additions and removals that are still within their undo time. The latest is last. */
    undoable: Undoable[];
    /** What is typed in the field, which outlives the screen. */
    typed: string;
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
    const state = createStore<MyTagsState>(() => ({
        status: 'unopened',
        list: NO_TAGS,
        rows: [],
        undoable: [],
        typed: '',
    }));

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

    const withdraw = (entry: Undoable): void =>
        state.setState(({ undoable }) => ({ undoable: undoable.filter((other) => other !== entry) }));

    function offerUndo(change: Undoable): void {
        const entry = { ...change };
        state.setState(({ undoable }) => ({ undoable: [...undoable, entry] }));
        setTimeout(() => withdraw(entry), UNDO_MS);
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
            const undoable = state.getState().undoable.at(-1);
            if (!undoable) return;
            withdraw(undoable);
            await stored
                .update((list) => reverted(list, undoable.before, undoable.after))
                .catch((error: unknown) => {
                    offerUndo(undoable);
                    throw error;
                });
        },

        clear: () => stored.update(() => NO_TAGS).then(() => state.setState({ undoable: [] })),

        follow: (key) => void (key === stored.key && open()),
    };
}
