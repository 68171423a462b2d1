const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_READ_BYTES = 2 * 1024 * 1024;

const healthy = () => ({
    capacity: ANDROID_TOTAL_BYTES,
    failsReads: false,
    failsWrites: false,
    /** How long each call takes. */
    delayMs: 0,
    /** Once this many more writes have landed, no call ever settles, as if the app had been killed. */
    writesUntilCut: Infinity,
});

const bytesOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value));

/** The device's storage, with Android's limits. Tests set its fields to make it misbehave. */
export const storage = {
    ...healthy(),
    values: new Map<string, string>(),
    writeCount: 0,
    keys: (part) => [...storage.values.keys()].filter((key) => key.includes(part)),
    usedBytes: () => [...storage.values].reduce((sum, [key, value]) => sum + bytesOf(key, value), 0),
    /** Leaves no room beyond what is already stored. */
    fill: () => void (storage.capacity = storage.usedBytes()),
    mend: () => void Object.assign(storage, healthy()),
    erase: () => void Object.assign(storage, healthy(), { values: new Map(), writeCount: 0 }),
};

async function reach() {
    if (storage.delayMs) await new Promise((resolve) => setTimeout(resolve, storage.delayMs));
    if (storage.writesUntilCut <= 0) await new Promise(() => undefined);
}

async function read(look) {
    await reach();
    if (storage.failsReads) throw new Error('disk I/O error');
    return look();
}

async function write(change) {
    await reach();
    if (storage.failsWrites) throw new Error('disk I/O error');
    change();
    storage.writeCount += 1;
    storage.writesUntilCut -= 1;
}

export const asyncStorage = {
    getAllKeys: () => read(() => [...storage.values.keys()]),
    getItem: (key) =>
        read(() => {
            const value = storage.values.get(key);
            if (bytesOf(key, value) > ANDROID_READ_BYTES) throw new Error('Row too big to fit into CursorWindow');
            return value ?? null;
        }),
    setItem: (key, value) =>
        write(() => {
            const growth = bytesOf(key, value) - bytesOf(key, storage.values.get(key));
            if (storage.usedBytes() + growth > storage.capacity) throw new Error('database or disk is full');
            storage.values.set(key, value);
        }),
    multiRemove: (keys) => write(() => keys.forEach((key) => storage.values.delete(key))),
};
