import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS, UNDO_MS } from '@/config/limits';
import { disk, withRoom } from '@/lib/stores/disk';
import { createQueue } from '@/lib/stores/queue';
import { calculationSchema, type Calculation, type EstimateValues } from '@/types/calculation.types';

const PREFIX = 'estimate:';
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
    /** Stores a new estimate, or new values for `original`. */
    save(values: EstimateValues, original?: Calculation): Promise<void>;
    remove(calculation: Calculation): Promise<void>;
    undo(): Promise<void>;
    clear(): Promise<void>;
}

// A record per key makes every change one write, and the date in the key sorts them without reading any.
const keyOf = ({ createdAt, id }: Calculation): string => `${PREFIX}${createdAt}:${id}`;
// Browsers offer randomUUID only over HTTPS, and a backend on a home network has none.
const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
const newestFirst = (a: Calculation, b: Calculation): number => (keyOf(a) < keyOf(b) ? 1 : -1);

export function createEstimatesStore(makeRoom: () => Promise<boolean>): EstimatesStore {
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
        state.setState(({ calculations }) => {
            const byId = new Map([...calculations, ...added].map((calculation) => [calculation.id, calculation]));
            return { calculations: [...byId.values()].sort(newestFirst) };
        });
    }

    /** An unreadable record is counted and stays under its own key, which nothing writes to again. */
    async function readPage(): Promise<void> {
        unreadKeys ??= (await disk.keys(PREFIX)).sort().reverse();
        const page = await Promise.allSettled(
            unreadKeys.slice(0, ESTIMATES_PER_READ).map((key) => disk.read(key, calculationSchema)),
        );
        if (page.length && page.every(({ status }) => status === 'rejected')) throw new Error('The storage is failing');
        const readable = page.flatMap((read) => (read.status === 'fulfilled' && read.value) || []);
        unreadKeys = unreadKeys.slice(ESTIMATES_PER_READ);
        if (readable.length) list(readable);
        state.setState(({ unreadableCount }) => ({ unreadableCount: unreadableCount + page.length - readable.length }));
        if (!readable.length && unreadKeys.length) await readPage();
    }

    async function write(calculation: Calculation): Promise<void> {
        await withRoom(() => disk.write(keyOf(calculation), calculation), makeRoom);
        if (unreadKeys) list([calculation]);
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

    return {
        state,
        readMore: () =>
            enqueue(async () => {
                // A list asks whenever it is redrawn at its end, so a change of state here would have it ask for ever.
                if (unreadKeys?.length === 0 && state.getState().status === 'open') return;
                await readPage();
                state.setState({ status: 'open' });
            }).catch(() => state.setState((now) => (now.status === 'failed' ? now : { status: 'failed' }))),
        save: (values, original) =>
            enqueue(() => {
                // Two saves within one tick of a coarse clock still keep their order.
                const isSameTick = lastSavedAt >= Date.now() && lastSavedAt - Date.now() < SECOND_MS;
                lastSavedAt = isSameTick ? lastSavedAt + 1 : Date.now();
                const now = new Date(lastSavedAt).toISOString();
                return write({
                    id: original?.id ?? newId(),
                    ...values,
                    createdAt: original?.createdAt ?? now,
                    updatedAt: now,
                });
            }),
        remove: (calculation) =>
            enqueue(async () => {
                await disk.remove([keyOf(calculation)]);
                unreadKeys = unreadKeys?.filter((key) => key !== keyOf(calculation));
                state.setState(({ calculations }) => ({
                    calculations: calculations.filter(({ id }) => id !== calculation.id),
                }));
                openUndo(calculation);
            }),
        undo() {
            const calculation = state.getState().undoable.at(-1);
            if (!calculation) return Promise.resolve();
            closeUndo(calculation.id);
            return enqueue(() => write(calculation)).catch((error: unknown) => {
                openUndo(calculation);
                throw error;
            });
        },
        clear: () =>
            enqueue(async () => {
                await disk.remove(await disk.keys(PREFIX));
                [...undoTimers.keys()].forEach(closeUndo);
                unreadKeys = [];
                state.setState({ calculations: [], unreadableCount: 0 });
            }),
    };
}
