import Database from 'libsql';
import { closeSync, mkdirSync, openSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { SECOND_MS } from '@/config/limits';
import { STORE_FILE, STORE_VERSION } from '@/server/store/format';

export type Connection = Database.Database;

/** How long to wait for another backend on the same folder. */
export const LOCK_WAIT_MS = SECOND_MS;
/** The sizes of the headers in SQLite's write-ahead log. */
const HEADER_BYTES = { log: 32, frame: 24 };

// `counts` has no row IDs, whose order would show which record was written just after a client's count.
const TABLES = `
    CREATE TABLE IF NOT EXISTS items (
        source TEXT NOT NULL, shelf TEXT NOT NULL, key TEXT NOT NULL,
        expiresAt INTEGER NOT NULL, bytes INTEGER NOT NULL, value BLOB NOT NULL,
        UNIQUE (source, shelf, key)
    );
    CREATE INDEX IF NOT EXISTS itemsByExpiry ON items (shelf, expiresAt);
    CREATE TABLE IF NOT EXISTS counts (
        source TEXT, key TEXT, count INTEGER NOT NULL, expiresAt INTEGER NOT NULL, PRIMARY KEY (source, key)
    ) WITHOUT ROWID;

    CREATE TABLE IF NOT EXISTS shelves (shelf TEXT PRIMARY KEY, bytes INTEGER NOT NULL) WITHOUT ROWID;
    CREATE TRIGGER IF NOT EXISTS itemAdded AFTER INSERT ON items BEGIN
        INSERT INTO shelves VALUES (new.shelf, new.bytes) ON CONFLICT DO UPDATE SET bytes = bytes + new.bytes;
    END;
    CREATE TRIGGER IF NOT EXISTS itemChanged AFTER UPDATE ON items BEGIN
        UPDATE shelves SET bytes = bytes + new.bytes - old.bytes WHERE shelf = new.shelf;
    END;
    CREATE TRIGGER IF NOT EXISTS itemDeleted AFTER DELETE ON items BEGIN
        UPDATE shelves SET bytes = bytes - old.bytes WHERE shelf = old.shelf;
    END;
    PRAGMA user_version = ${STORE_VERSION};
`;

/**
 * For every write: a statement that meets a lock by itself is left open by libsql, and blocks later commits.
 * The library's own wrapper rolls back even when SQLite already has, and that error hides the cause.
 */
export function inTransaction<T>(database: Connection, job: () => T): T {
    database.exec('BEGIN IMMEDIATE');
    try {
        const result = job();
        database.exec('COMMIT');
        return result;
    } finally {
        if (database.inTransaction) database.exec('ROLLBACK');
    }
}

const connect = (path: string): Connection => new Database(path, { timeout: LOCK_WAIT_MS });

const sizeOf = (path: string): number | undefined => statSync(path, { throwIfNoEntry: false })?.size;

function setUp(database: Connection): Connection {
    // A write survives a killed process without waiting for the disk, and what is deleted is overwritten.
    database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA secure_delete = ON');
    // A log that starts over drops its old frames, which would otherwise look like lost writes.
    database.exec('PRAGMA journal_size_limit = 0');
    inTransaction(database, () => database.exec(TABLES));
    return database;
}

/** Throws unless the file is empty or a sound store. It is opened read-only, as even closing can write to it. */
function inspect(path: string): void {
    const database = connect(`${pathToFileURL(path)}?mode=ro`);
    try {
        const { version, tables, verdict } = database
            .prepare(
                `SELECT user_version AS version, (SELECT count(*) FROM sqlite_schema) AS tables, quick_check AS verdict
                FROM pragma_user_version, pragma_quick_check(1)`,
            )
            .get() as { version: number; tables: number; verdict: string };
        if (verdict !== 'ok') throw new Error('the file is damaged');
        if (tables && version !== STORE_VERSION) {
            throw new Error(`the file has format ${version}, and this release reads format ${STORE_VERSION}`);
        }
    } finally {
        database.close();
    }
}

/** Whether the write-ahead log is longer than the part that SQLite accepts. It drops the rest without a word. */
function hasLostWrites(database: Connection, path: string): boolean {
    const logBytes = (): number => sizeOf(`${path}-wal`) ?? 0;
    const bytesBefore = logBytes();
    const { log: frames } = database.prepare('PRAGMA wal_checkpoint(PASSIVE)').get() as { log: number };
    const { page_size: pageBytes } = database.prepare('PRAGMA page_size').get() as { page_size: number };
    // Another backend may be at work on the log: then its size changes, or `frames` is -1.
    const bytes = Math.min(bytesBefore, logBytes());
    return frames >= 0 && bytes > HEADER_BYTES.log + frames * (HEADER_BYTES.frame + pageBytes);
}

/** Throws unless the store can be used. `reportLoss` hears of damage that has left a sound store with less in it. */
export function openDatabaseIn(folder: string, reportLoss: (loss: string) => void): Connection {
    const path = join(folder, STORE_FILE);
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    const wasEmpty = sizeOf(path) === 0;
    // Made here so that only this user can read it, and so that a refusal comes in plain words.
    closeSync(openSync(path, 'a', 0o600));
    inspect(path);
    const database = connect(path);
    if (wasEmpty) reportLoss('its file was empty, so it starts afresh');
    else if (hasLostWrites(database, path))
        reportLoss('its write-ahead log was cut off or spoilt, so the last writes are lost');
    return setUp(database);
}

export const openMemoryDatabase = (): Connection => setUp(connect(':memory:'));
