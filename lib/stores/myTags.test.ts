import { createDeviceStores } from '@/lib/stores/deviceStores';
import fixture from '@/lib/stores/myTags1.fixture.json';
import { withChoices } from '@/lib/utils/myTagsChanges';
import { tickedTags } from '@/lib/utils/myTagsRows';
import { ago } from '@/testing/records';
import { storage } from '@/testing/storage';

const KEY = 'creator-toolkit:my-tags';

const typing = (tag) => (list) => withChoices(list, [{ tag, isTicked: true, origin: 'typed', datedAt: ago(0) }]);
const tickedIn = (myTags) => tickedTags(myTags.state.getState().rows);

async function reopen() {
    const { myTags } = createDeviceStores();
    await myTags.open();
    return myTags;
}

beforeEach(() => void (storage.values = new Map(Object.entries(fixture))));

test('My tags of format 1 open whole', async () => {
    const { list, rows } = (await reopen()).state.getState();
    expect(list).toEqual(JSON.parse(fixture[KEY]).data);
    expect(rows.map(({ tag, isTicked }) => (isTicked ? `✓ ${tag}` : tag))).toEqual([
        '✓ my bakery',
        'gaming',
        '✓ Sourdough',
        'bread recipe',
        '✓ パン',
        'cake',
        'Crumb Kitchen',
    ]);
});

test('a window that has not seen another’s change neither overwrites it nor undoes it', async () => {
    const [first, second] = [await reopen(), await reopen()];
    await first.change(typing('from first'), () => 'Added');
    await second.change(typing('from second'));
    await first.undo();
    expect(tickedIn(await reopen())).toEqual(['my bakery', 'from second', 'Sourdough', 'パン']);
});

test('one bad entry takes no other with it, and the damaged text is set aside before a write', async () => {
    const damaged = fixture[KEY].replace('"origin":"trends"', '"origin":7');
    storage.values.set(KEY, damaged);
    const myTags = await reopen();
    expect([tickedIn(myTags), storage.writeCount]).toEqual([['my bakery', 'Sourdough', 'パン'], 0]);
    await myTags.change(typing('new'));
    expect(storage.keys('aside:').map((key) => storage.values.get(key))).toEqual([damaged]);
});

test('a change that cannot be stored does not take effect, and failing storage is not an empty list', async () => {
    const myTags = await reopen();
    storage.failsWrites = true;
    await expect(myTags.change(typing('lost'))).rejects.toThrow();
    expect(tickedIn(myTags)).not.toContain('lost');
    storage.failsReads = true;
    expect((await reopen()).state.getState().status).toBe('failed');
});
