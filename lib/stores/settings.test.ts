import { createDeviceStores } from '@/lib/stores/deviceStores';
import { storage } from '@/testing/storage';

const KEY = 'creator-toolkit:settings';

async function reopen() {
    const { settings } = createDeviceStores();
    await settings.load();
    return settings;
}

beforeEach(() => createDeviceStores().settings.update({ defaultRpm: '4', theme: 'dark' }));

test('a change made during a slow load is added to what was stored', async () => {
    storage.delayMs = 3000;
    const { settings } = createDeviceStores();
    void settings.load();
    void settings.update({ region: 'JP' });
    await jest.advanceTimersByTimeAsync(30_000);
    storage.mend();
    expect((await reopen()).state.getState()).toMatchObject({ defaultRpm: '4', theme: 'dark', region: 'JP' });
});

test('settings that failed to load are not overwritten by defaults', async () => {
    storage.failsReads = true;
    const settings = await reopen();
    expect(settings.state.getState().analyticsEnabled).toBe(false);
    await expect(settings.update({ region: 'JP' })).rejects.toThrow();
    storage.mend();
    await settings.update({ region: 'JP' });
    expect(settings.state.getState()).toMatchObject({ defaultRpm: '4', region: 'JP' });
});

test('unreadable settings are set aside before the next write, and analytics stays off', async () => {
    storage.values.set(KEY, 'not json');
    const settings = await reopen();
    await settings.update({ theme: 'light' });
    expect(storage.keys('aside:').map((key) => storage.values.get(key))).toEqual(['not json']);
    expect(settings.state.getState()).toMatchObject({ theme: 'light', analyticsEnabled: false });
});

test('one bad field does not reset the others', async () => {
    storage.values.set(KEY, storage.values.get(KEY).replace('"dark"', '"plaid"'));
    expect((await reopen()).state.getState()).toMatchObject({ defaultRpm: '4', theme: 'system' });
});

test('a change that cannot be stored does not take effect', async () => {
    const settings = await reopen();
    storage.failsWrites = true;
    await expect(settings.update({ theme: 'light' })).rejects.toThrow();
    expect(settings.state.getState().theme).toBe('dark');
});
