import { RETENTION_MS } from '@/config/limits';
import { createEntryStore } from '@/server/cache/entryStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const entry = (length = 1) => ({ json: 'x'.repeat(length), fetchedAt: Date.now() });
const held = (store, keys) => keys.filter((key) => store.local(key));

test('drops the least recently used entry at its count', () => {
    const store = createEntryStore({ maxEntries: 2, maxBytes: 1000 });
    store.set('a', entry());
    store.set('b', entry());
    store.local('a');
    store.set('c', entry());
    expect(held(store, ['a', 'b', 'c'])).toEqual(['a', 'c']);
});

test('drops entries at its size', () => {
    const store = createEntryStore({ maxEntries: 100, maxBytes: 1000 });
    for (const key of ['a', 'b', 'c']) store.set(key, entry(200));
    expect(held(store, ['a', 'b', 'c'])).toEqual(['b', 'c']);
});

test('deletes an entry within 30 days even if nobody reads it', () => {
    const store = createEntryStore({ maxEntries: 100, maxBytes: 1000 });
    const start = Date.now();
    jest.advanceTimersByTime(1);
    store.set('a', entry());
    jest.advanceTimersByTime(RETENTION_MS);
    // An entry that was only hidden by its age would come back now.
    jest.setSystemTime(start);
    expect(store.local('a')).toBeUndefined();
});
