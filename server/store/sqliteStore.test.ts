import { openDatabaseIn } from '@/server/store/database';
import { createSqliteStore } from '@/server/store/sqliteStore';
import { setUpRig } from '@/server/testing/rig';

const rig = setUpRig();
const item = (key, life = 1000) => ({ key, value: Buffer.alloc(1000, key), expiresAt: Date.now() + life });
const connect = () => openDatabaseIn(rig.folder, (loss) => rig.logs.push(loss));
const storeIn = (database) => createSqliteStore(database, { source: 'test', maxBytes: () => 3500 });

async function held(store, shelf, keys) {
    const values = await Promise.all(keys.map((key) => store.get(shelf, key)));
    return keys.filter((_, index) => values[index]);
}

test('a full shelf drops what is oldest, and nothing of another shelf', async () => {
    const store = storeIn(connect());
    await store.put('search', [item('s', 1)]);
    await store.put('video', [item('a', 30), item('b', 10), item('c', 20)]);
    for (const again of [item('a', 30), item('d', 40)]) await store.put('video', [again]);
    expect(await held(store, 'video', ['a', 'b', 'c', 'd'])).toEqual(['a', 'c', 'd']);
    expect(await held(store, 'search', ['s'])).toEqual(['s']);
});

test('a key is new again only once its item has expired', async () => {
    const store = storeIn(connect());
    expect([await store.putNew('note', item('a')), await store.putNew('note', item('a'))]).toEqual([true, false]);
    rig.moveClock(1000);
    expect([await store.get('note', 'a'), await store.putNew('note', item('a'))]).toEqual([undefined, true]);
});

test('after a failed count, the next one goes to its own key', async () => {
    const [database, other] = [connect(), connect()];
    const store = storeIn(database);
    database.exec('PRAGMA busy_timeout = 0');
    other.exec('BEGIN IMMEDIATE');
    await expect(store.add('first', 1, Date.now())).rejects.toMatchObject({ code: 'SQLITE_BUSY' });
    other.exec('COMMIT');
    await store.add('second', 1, Date.now());
    expect([await store.count('first'), await store.count('second')]).toEqual([0, 1]);
});

test('a lock that is not let go is waited for only once, and reads go on', async () => {
    const [database, other] = [connect(), connect()];
    const store = storeIn(database);
    const waitsForLocks = () => database.prepare('PRAGMA busy_timeout').get().timeout > 0;
    await store.put('video', [item('a')]);
    other.exec('BEGIN IMMEDIATE');
    for (const write of [() => store.put('video', [item('b')]), () => store.add('n', 1, Date.now()), store.sweep]) {
        await expect(write()).rejects.toMatchObject({ code: 'SQLITE_BUSY' });
        expect([await held(store, 'video', ['a', 'b']), waitsForLocks()]).toEqual([['a'], false]);
    }
    other.exec('COMMIT');
    await store.put('video', [item('b')]);
    expect([await held(store, 'video', ['a', 'b']), waitsForLocks()]).toEqual([['a', 'b'], true]);
});

test('a program that keeps reading the file stops no write', async () => {
    const [store, reader] = [storeIn(connect()), connect()];
    reader.exec('BEGIN');
    reader.prepare('SELECT * FROM counts').all();
    await store.add('n', 1, Date.now());
    await store.put('video', [item('a')]);
    expect(await held(store, 'video', ['a'])).toEqual(['a']);
});

test('a full disk is named as the cause, and loses nothing that was stored', async () => {
    const database = connect();
    const store = storeIn(database);
    await store.put('video', [item('a')]);
    database.exec('PRAGMA max_page_count = 1');
    await expect(store.put('video', [{ ...item('a'), value: Buffer.alloc(100_000) }])).rejects.toMatchObject({
        code: 'SQLITE_FULL',
    });
    expect(await store.get('video', 'a')).toEqual(item('a').value);
});
