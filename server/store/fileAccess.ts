import { LOCK_WAIT_MS, type Connection } from '@/server/store/database';

/** Runs work on a database that may be damaged, or locked by another program. */
export interface FileAccess {
    reading<T>(job: () => T): Promise<T>;
    writing<T>(job: () => T): Promise<T>;
    /** Folds the write-ahead log into the file and empties it, unless another program is using it just now. */
    emptyLog(): void;
}

const DAMAGE = /^SQLITE_(CORRUPT|NOTADB)/;
const LOCKED = /^SQLITE_BUSY/;

export function createFileAccess(database: Connection): FileAccess {
    // A file that turns out to be damaged is not touched again.
    let damage: unknown;
    // Waiting for a lock blocks every request, so after one wait in vain there is none until a write succeeds.
    let lockedOut = false;

    const waitForLocks = (wait: boolean): void =>
        void database.exec(`PRAGMA busy_timeout = ${wait ? LOCK_WAIT_MS : 0}`);

    function setLockedOut(value: boolean): void {
        if (value !== lockedOut) waitForLocks(!value);
        lockedOut = value;
    }

    async function run<T>(job: () => T): Promise<T> {
        if (damage) throw damage;
        try {
            return job();
        } catch (error) {
            const { code = '' } = error as { code?: string };
            if (DAMAGE.test(code)) damage = error;
            if (LOCKED.test(code)) setLockedOut(true);
            throw error;
        }
    }

    return {
        reading: run,
        writing: (job) =>
            run(() => {
                const result = job();
                setLockedOut(false);
                return result;
            }),
        emptyLog() {
            waitForLocks(false);
            try {
                database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
            } finally {
                waitForLocks(!lockedOut);
            }
        },
    };
}
