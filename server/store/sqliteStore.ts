import { inTransaction, type Connection } from '@/server/store/database';
import { createFileAccess } from '@/server/store/fileAccess';
import type { Shelf, Store, StoredItem } from '@/server/store/store.types';

interface SqliteOptions {
    source: string;
    maxBytes(shelf: Shelf): number;
}

/** What a row and its two index entries take beside the value. */
const ROW_BYTES = 128;

export function createSqliteStore(database: Connection, { source, maxBytes }: SqliteOptions): Store {
    // After an error libsql's `get` ignores its next arguments and answers for the last ones. `all` does not.
    const query = <Row>(sql: string): ((values: object) => Row | undefined) => {
        const statement = database.prepare(sql);
        return (values) => statement.all({ source, ...values })[0] as Row | undefined;
    };
    const change = (sql: string): ((values: object) => boolean) => {
        const statement = database.prepare(sql);
        return (values) => statement.run({ source, ...values }).changes > 0;
    };

    const readItem = query<{ value: ArrayBuffer }>(
        'SELECT value FROM items WHERE source = :source AND shelf = :shelf AND key = :key AND expiresAt > :now',
    );
    const writeItem = change(`
        INSERT INTO items VALUES (:source, :shelf, :key, :expiresAt, :bytes, :value)
        ON CONFLICT DO UPDATE SET expiresAt = :expiresAt, bytes = :bytes, value = :value
        WHERE expiresAt <= :replacing`);
    const dropOldestIfFull = change(`
        DELETE FROM items WHERE (SELECT bytes FROM shelves WHERE shelf = :shelf) > :maxBytes
        AND rowid = (SELECT rowid FROM items WHERE shelf = :shelf ORDER BY expiresAt LIMIT 1)`);
    const readCount = query<{ count: number }>('SELECT count FROM counts WHERE source = :source AND key = :key');
    const addToCount = query<{ count: number }>(`
        INSERT INTO counts VALUES (:source, :key, :amount, :expiresAt)
        ON CONFLICT DO UPDATE SET count = count + :amount RETURNING count`);
    const dropExpired = [
        change('DELETE FROM items WHERE shelf IN (SELECT shelf FROM shelves) AND expiresAt <= :now'),
        change('DELETE FROM counts WHERE expiresAt <= :now OR count = 0'),
    ];

    const { reading, writing, emptyLog } = createFileAccess(database);
    let countedSinceLastItem = false;

    /** Replaces only an item that expires by `replacing`, and says whether all were written. */
    function write(shelf: Shelf, items: readonly StoredItem[], replacing: number): boolean {
        // The write-ahead log keeps commits in order, and would show a record right after its client's count.
        if (countedSinceLastItem) emptyLog();
        countedSinceLastItem = false;
        return inTransaction(database, () => {
            const written = items.map((item) =>
                writeItem({ ...item, shelf, bytes: item.value.length + ROW_BYTES, replacing }),
            );
            while (dropOldestIfFull({ shelf, maxBytes: maxBytes(shelf) }));
            return written.every(Boolean);
        });
    }

    return {
        get: (shelf, key) =>
            reading(() => {
                const row = readItem({ shelf, key, now: Date.now() });
                return row && Buffer.from(row.value);
            }),
        put: (shelf, items) => writing(() => void write(shelf, items, Number.MAX_SAFE_INTEGER)),
        putNew: (shelf, item) => writing(() => write(shelf, [item], Date.now())),
        count: (key) => reading(() => readCount({ key })?.count ?? 0),
        add: (key, amount, expiresAt) =>
            writing(() => {
                countedSinceLastItem = true;
                return inTransaction(database, () => addToCount({ key, amount, expiresAt })?.count ?? 0);
            }),
        sweep: () =>
            writing(() => {
                inTransaction(database, () => dropExpired.forEach((drop) => drop({ now: Date.now() })));
                // The log holds earlier states of every page, deleted rows included.
                emptyLog();
            }),
        close() {
            // libsql keeps the file open until its statements are collected, so the log is folded in here.
            writing(emptyLog).catch(() => undefined);
            database.close();
        },
    };
}
