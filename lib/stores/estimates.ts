import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS, UNDO_MS } from '@/config/limits';
import { disk, withRoom } from '@/lib/stores/disk';
import { estimateRecords } from '@/lib/stores/estimateRecords';
import { createQueue } from '@/lib/stores/queue';
import type { Calculation, EstimateValues } from '@/types/calculation.types';

const ESTIMATES_PER_READ = 20;

export interface EstimatesState {
    status: 'unopened' | 'open' | 'failed';
    /** The pages read so far, newest first. */
    calculations: Calculation[];
    /** Deleted, but still within their undo time. The latest is last. */
    undoable: Calculation[];
    unreadableCount: number;
}

/** Apart from `readMore`, each action rejects, changing nothing, when the storage fails. */
export interface EstimatesStore {
    state: StoreApi<EstimatesState>;
    readMore(): Promise<void>;
    /** Every readable estimate, newest first. */
    readAll(): Promise<Calculation[]>;
    /** Stores a new estimate, or new values for the one with this ID and date. */
    save(values: EstimateValues, identity: { id: string; createdAt?: string }): Promise<Calculation>;
    remove(calculation: Calculation): Promise<void>;
    undo(): Promise<void>;
    clear(): Promise<void>;
    /** Takes in what another window stored under a key. */
    follow(key: string): void;
}

/** Told when the estimate under a key has gone, or another window has changed it. */
export type EstimateListener = (key: string, now: Calculation | undefined) => void;

const { keyOf, readSound, keysNewestFirst } = estimateRecords;

const newestFirst = (a: Calculation, b: Calculation): number => (keyOf(a) < keyOf(b) ? 1 : -1);

export function createEstimatesStore(makeRoom: () => Promise<boolean>, onChange: EstimateListener): EstimatesStore {
    const state = createStore<EstimatesState>(() => ({
        status: 'unopened',
        calculations: [],
        undoable: [],
        unreadableCount: 0,
    }));
    const enqueue = createQueue();
    const undoTimers = new Map<string, ReturnType<typeof setTimeout>>();
    let unreadKeys: string[] | undefined;
    let lastSavedAt = 0;

    function list(added: Calculation[]): void {
        if (!unreadKeys || !added.length) return;
        state.setState(({ calculations }) => {
            const byId = new Map([...calculations, ...added].map((calculation) => [calculation.id, calculation]));
            return { calculations: [...byId.values()].sort(newestFirst) };
        });
    }

    function unlist(key: string): void {
        unreadKeys = unreadKeys?.filter((unread) => unread !== key);
        state.setState(({ calculations }) => ({ calculations: calculations.filter((kept) => keyOf(kept) !== key) }));
        onChange(key, undefined);
    }

    async function readPage(): Promise<void> {
        unreadKeys ??= await keysNewestFirst();
        const page = unreadKeys.slice(0, ESTIMATES_PER_READ);
        const sound = await readSound(page);
        unreadKeys = unreadKeys.slice(page.length);
        list(sound);
        state.setState(({ unreadableCount }) => ({ unreadableCount: unreadableCount + page.length - sound.length }));
        if (!sound.length && unreadKeys.length) await readPage();
    }

    async function write(calculation: Calculation): Promise<Calculation> {
        await withRoom(() => estimateRecords.write(calculation), makeRoom);
        list([calculation]);
        return calculation;
    }

    function closeUndo(id: string): void {
        clearTimeout(undoTimers.get(id));
        undoTimers.delete(id);
        state.setState(({ undoable }) => ({ undoable: undoable.filter((calculation) => calculation.id !== id) }));
    }

    function openUndo(calculation: Calculation): void {
        closeUndo(calculation.id);
        undoTimers.set(
            calculation.id,
            setTimeout(() => closeUndo(calculation.id), UNDO_MS),
        );
        state.setState(({ undoable }) => ({ undoable: [...undoable, calculation] }));
    }

    async function takeIn(key: string): Promise<void> {
        const [now] = await readSound([key]);
        if (!now) return unlist(key);
        // It is back, and an Undo here would put an older version over it.
        if (undoTimers.has(now.id)) closeUndo(now.id);
        if (!unreadKeys?.includes(key)) list([now]);
        onChange(key, now);
    }

    return {
        state,

        readMore: () =>
            enqueue(async () => {
                // A list asks whenever it is redrawn at its end, so a change of state here would have it ask for ever.
                if (unreadKeys?.length === 0 && state.getState().status === 'open') return;
                await readPage();
                state.setState({ status: 'open' });
            }).catch(() => state.setState((now) => (now.status === 'failed' ? now : { status: 'failed' }))),

        readAll: () => enqueue(async () => readSound(await keysNewestFirst())),

        save: (values, { id, createdAt }) =>
            enqueue(() => {
                // Two saves within one tick of a coarse clock still keep their order.
                const isSameTick = lastSavedAt >= Date.now() && lastSavedAt - Date.now() < SECOND_MS;
                lastSavedAt = isSameTick ? lastSavedAt + 1 : Date.now();
                const now = new Date(lastSavedAt).toISOString();
                return write({ id, ...values, createdAt: createdAt ?? now, updatedAt: now });
            }),

        remove: (calculation) =>
            enqueue(async () => {
                await disk.remove([keyOf(calculation)]);
                unlist(keyOf(calculation));
                openUndo(calculation);
            }),

        async undo() {
            const calculation = state.getState().undoable.at(-1);
            if (!calculation) return;
            closeUndo(calculation.id);
            await enqueue(() => write(calculation)).catch((error: unknown) => {
                openUndo(calculation);
                throw error;
            });
        },

        clear: () =>
            enqueue(async () => {
                const keys = await keysNewestFirst();
                const soundKeys = (await readSound(keys)).map(keyOf);
                await disk.remove(soundKeys);
                [...undoTimers.keys()].forEach(closeUndo);
                unreadKeys = [];
                state.setState({ calculations: [], unreadableCount: keys.length - soundKeys.length });
                soundKeys.forEach((key) => onChange(key, undefined));
            }),

        follow: (key) => void (estimateRecords.isKey(key) && enqueue(() => takeIn(key)).catch(() => undefined)),
    };
}
