export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another, so that a store's reads and writes never interleave. */
export function createQueue(): Queue {
    let last: Promise<unknown> = Promise.resolve();
    return (task) => {
        const result = last.then(task);
        last = result.catch(() => undefined);
        return result;
    };
}
