import { HOUR_MS, RETENTION_MS } from '@/config/limits';

/** Makes an LRUCache tell the time by `Date.now`, as everything else does. */
export const BY_WALL_CLOCK = { perf: { now: (): number => Date.now() }, ttlResolution: 0 };

/** When data from YouTube is deleted: an hour early, so that no copy is left when its retention ends. */
export const expiryOf = (fetchedAt: number): number => fetchedAt + RETENTION_MS - HOUR_MS;

/** Whether a moment lies less than `spanMs` back. One in the future does not: the clock has been set back since. */
export function isWithin(moment: number, spanMs: number): boolean {
    const age = Date.now() - moment;
    return age >= 0 && age < spanMs;
}

interface Rhythm {
    everyMs: number;
    /** How often the clock is read. A timer alone would miss a change of the clock, or a machine's sleep. */
    checkMs: number;
    onError(error: Error): void;
}

/** Runs a job soon and then regularly, never twice at once. The result stops it, and waits for a run under way. */
export function repeat(job: (stopped: AbortSignal) => Promise<void>, rhythm: Rhythm): () => Promise<void> {
    const stopping = new AbortController();
    let lastRunAt = -Infinity;
    let running: Promise<void> | undefined;
    const timer = setInterval(() => {
        if (running || isWithin(lastRunAt, rhythm.everyMs)) return;
        lastRunAt = Date.now();
        running = job(stopping.signal)
            .catch(rhythm.onError)
            .finally(() => (running = undefined));
    }, rhythm.checkMs).unref();

    return async () => {
        clearInterval(timer);
        stopping.abort();
        await running;
    };
}
