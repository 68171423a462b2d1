import Database from 'libsql';
import { chmodSync, cpSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY_MS, HOUR_MS, RETENTION_MS } from '@/config/limits';
import { clientNames } from '@/server/quota/clientKey';
import { STORE_FILE, STORE_VERSION } from '@/server/store/format';
import { startFakeDataApi } from '@/server/testing/fakeDataApi';
import { LOOKUPS, setUpRig, until } from '@/server/testing/rig';

const rig = setUpRig();
const [VIDEO] = LOOKUPS;
const CLIENT = '192.0.2.77';
const ONE_UNIT = { dailyUnits: 2, clientUnitsPerDay: 1 };
const NOBODY = 65534;
const WAL_FILE = `${STORE_FILE}-wal`;

const start = (options) => rig.start({ dataDir: rig.folder, ...options });
const allBytes = () => Buffer.concat(readdirSync(rig.folder).map((name) => readFileSync(join(rig.folder, name))));

async function lookUpAll(backend) {
    const bodies = [];
    for (const path of LOOKUPS) {
        const { outcome, body } = await backend.get(path, CLIENT);
        expect(outcome).toBe('200');
        bodies.push(body);
    }
    return bodies;
}

function withDatabase(job, folder = rig.folder) {
    const database = new Database(join(folder, STORE_FILE));
    return job(database);
}

/** A folder with a filled store in one file, which no connection of this process has had open. */
async function filledFolder() {
    const backend = await start();
    await lookUpAll(backend);
    await backend.close();
    withDatabase((database) => database.exec('PRAGMA wal_checkpoint(TRUNCATE)'));
    const folder = join(rig.folder, 'copy');
    mkdirSync(folder);
    cpSync(join(rig.folder, STORE_FILE), join(folder, STORE_FILE));
    rig.fake.reset();
    return { folder, file: join(folder, STORE_FILE) };
}

/** The files as a backend would leave them if it were killed right after a video lookup. */
async function crashedFolder() {
    await (await start()).get(VIDEO);
    const folder = join(rig.folder, 'copy');
    for (const name of [STORE_FILE, WAL_FILE]) cpSync(join(rig.folder, name), join(folder, name));
    rig.fake.reset();
    return { folder, file: join(folder, STORE_FILE), wal: join(folder, WAL_FILE) };
}

test('two backends on one folder share records and counts', async () => {
    const [one, other] = [await start(), await start({ limits: ONE_UNIT })];
    const records = await lookUpAll(one);
    expect([await lookUpAll(other), rig.spent()]).toEqual([records, { units: 4, searches: 1 }]);
    expect((await other.get('/video?id=sampleShort', '192.0.2.1')).outcome).toBe('200');
    expect([(await other.get('/channel?q=@nobody', CLIENT)).outcome, rig.logs]).toEqual(['429 client_limit', []]);
});

test('records and counts belong to the API that they came from', async () => {
    await (await start({ limits: ONE_UNIT })).get(VIDEO);
    const other = await startFakeDataApi();
    const { outcome } = await (await start({ youtubeApiUrl: other.url, limits: ONE_UNIT })).get(VIDEO);
    await other.close();
    expect([outcome, other.calls().length]).toEqual(['200', 1]);

    await (await start({ youtubeApiUrl: `${rig.fake.url}/` })).get(VIDEO);
    expect(rig.spent().units).toBe(1);
});

test('only its user can read the store, and it holds no address or key', async () => {
    await lookUpAll(await start());
    expect(statSync(join(rig.folder, STORE_FILE)).mode & 0o077).toBe(0);
    expect(['Sourdough', CLIENT, rig.fake.key].filter((text) => allBytes().includes(text))).toEqual(['Sourdough']);
});

test.each([...LOOKUPS, '/suggest?term=nothing'])(
    'a client and the record of its %s never share the write-ahead log',
    async (path) => {
        await (await start()).get(path, CLIENT);
        const commits = readFileSync(join(rig.folder, WAL_FILE));
        const client = clientNames(rig.fake.key)(CLIENT);
        expect([commits.includes('fetchedAt'), commits.includes(client), allBytes().includes(client)]).toEqual([
            true,
            false,
            true,
        ]);
    },
);

test('a client leaves the files when the day ends, and YouTube’s data within 30 days', async () => {
    await lookUpAll(await start());
    const [{ key }] = withDatabase((database) =>
        database.prepare("SELECT key FROM counts WHERE key LIKE '%:units:%'").all(),
    );
    expect(allBytes().includes(key)).toBe(true);

    rig.moveClock(12 * HOUR_MS);
    await until(() => !allBytes().includes(key));
    expect(allBytes().includes('Sourdough')).toBe(true);

    rig.moveClock(RETENTION_MS - DAY_MS / 2);
    await until(() => !allBytes().includes('Sourdough'));
    expect(withDatabase((database) => database.prepare('SELECT key FROM items').all())).toEqual([]);
});

test('a stored record that has been changed is fetched again, not served', async () => {
    const { folder } = await filledFolder();
    const spoil = `UPDATE items SET value = CAST(replace(CAST(value AS TEXT), '"fetchedAt":"', '"fetchedAt":"x') AS BLOB)`;
    withDatabase((database) => database.exec(spoil), folder);
    await lookUpAll(await start({ dataDir: folder }));
    expect(rig.spent()).toEqual({ units: 4, searches: 1 });
});

test.each([
    ['that is sound loses nothing', (bytes) => bytes, 0],
    ['that is zeroed is reported', (bytes) => bytes.fill(0), 1],
    ['with a spoilt page is reported', (bytes) => bytes.fill(0xff, 1000, 2000), 1],
    ['that is cut off is reported', (bytes) => bytes.subarray(0, -100), 1],
])('after a crash, a write-ahead log %s, and the store goes on', async (_, spoil, losses) => {
    const { folder, wal } = await crashedFolder();
    writeFileSync(wal, spoil(readFileSync(wal)));
    for (let run = 0; run < 2; run += 1) await (await start({ dataDir: folder })).get(VIDEO);
    expect([rig.spent().units, rig.logs]).toEqual([
        losses,
        Array(losses).fill(expect.stringMatching(/write-ahead log/)),
    ]);
});

test('a file that has been emptied is reported, and filled again', async () => {
    writeFileSync(join(rig.folder, STORE_FILE), '');
    for (let run = 0; run < 2; run += 1) await (await start()).get(VIDEO);
    expect([rig.spent().units, rig.logs]).toEqual([1, [expect.stringMatching(/was empty/)]]);
});

describe('lookups and limits go on from memory, the log says why and nothing is overwritten', () => {
    async function expectFromMemory(file, reason, startOnIt) {
        const before = readFileSync(file);
        const backend = await startOnIt();
        expect(await lookUpAll(backend)).toEqual(await lookUpAll(backend));
        expect(rig.spent()).toEqual({ units: 4, searches: 1 });
        expect((await backend.get('/suggest?term=bread', CLIENT)).outcome).toBe('429 client_limit');
        await backend.close();
        expect(rig.logs).toEqual([expect.stringMatching(reason)]);
        expect(readFileSync(file).equals(before)).toBe(true);
    }
    const startOn = (dataDir) => start({ dataDir, limits: { dailySearches: 2, clientSearchesPerDay: 1 } });

    test.each([
        ['is no database', () => Buffer.from('some other file\n'.repeat(500)), /not a database/],
        ['is all zeros', (bytes) => bytes.fill(0), /not a database/],
        ['is cut off', (bytes) => bytes.subarray(0, bytes.length / 2), /malformed|damaged/],
        ['has a spoilt page', (bytes) => bytes.fill(0xff, 4096, 8192), /malformed|damaged/],
        ['is from a later release', (bytes) => (bytes.writeUInt32BE(STORE_VERSION + 1, 60), bytes), /has format/],
    ])('when the file %s', async (_, spoil, reason) => {
        const { folder, file } = await filledFolder();
        writeFileSync(file, spoil(readFileSync(file)));
        await expectFromMemory(file, reason, () => startOn(folder));
    });

    test('when the folder is read-only', async () => {
        const { folder, file } = await filledFolder();
        chmodSync(rig.folder, 0o755);
        chmodSync(file, 0o444);
        chmodSync(folder, 0o555);
        await expectFromMemory(file, /EACCES/, () => {
            // Permissions do not bind root. The store is opened before the first wait.
            const user = process.geteuid();
            process.seteuid(user || NOBODY);
            try {
                return startOn(folder);
            } finally {
                process.seteuid(user);
            }
        }).finally(() => chmodSync(folder, 0o755));
    });

    test('when the file is damaged while the backend runs', async () => {
        const { folder, file } = await filledFolder();
        const backend = await startOn(folder);
        withDatabase((database) => database.exec('DELETE FROM counts; PRAGMA wal_checkpoint(TRUNCATE)'), folder);
        writeFileSync(file, readFileSync(file).fill(0xff, 4096));
        await expectFromMemory(file, /malformed/, async () => backend);
    });
});
