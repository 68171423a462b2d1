import { RETENTION_MS } from '@/config/limits';
import { createEntryStore } from '@/server/cache/entryStore';
import { fetchedRecordSchema } from '@/types/record.types';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const NO_STORE = { get: async () => undefined, put: async () => undefined };
const start = (store = NO_STORE) => createEntryStore(store, { schema: fetchedRecordSchema, memoryBytes: 3000 });
const record = () => ({ fetchedAt: new Date().toISOString(), text: 'x'.repeat(1000) });

test('drops the least recently used entry from memory at its size', () => {
    const entries = start();
    entries.keep('a', record());
    entries.keep('b', record());
    entries.inMemory('a');
    entries.keep('c', record());
    expect(['a', 'b', 'c'].filter((key) => entries.inMemory(key))).toEqual(['a', 'c']);
});

test('a sweep deletes an entry within 30 days even if nobody reads it', () => {
    const entries = start();
    const keptAt = Date.now();
    entries.keep('a', record());
    jest.setSystemTime(keptAt + RETENTION_MS);
    entries.sweep();
    // An entry that was only hidden by its age would come back now.
    jest.setSystemTime(keptAt);
    expect(entries.inMemory('a')).toBeUndefined();
});

test.each([
    ['is cut off', () => '{"record":'],
    ['has no date', () => JSON.stringify({ record: record() })],
    ['has no record', () => JSON.stringify({ fetchedAt: Date.now() })],
    ['holds another shape', () => JSON.stringify({ record: { fetchedAt: 7 }, fetchedAt: Date.now() })],
    ['is past 30 days', () => JSON.stringify({ record: { fetchedAt: '2001-01-01T00:00:00Z' }, fetchedAt: Date.now() })],
])('a stored entry that %s is not served', async (_, text) => {
    expect(await start({ get: async () => Buffer.from(text()) }).newest('a')).toBeUndefined();
});
