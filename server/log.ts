import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '@/config/limits';
import { BY_WALL_CLOCK } from '@/server/clock';

export type Log = (line: string) => void;

const QUIET_MS = 10 * MINUTE_MS;

export const logToConsole: Log = (line) => console.error(`${new Date(Date.now()).toISOString()} ${line}`);

/** A lasting fault fails every request, and the operator needs to read about it only now and then. */
export function withoutRepeats(log: Log): Log {
    const recent = new LRUCache<string, true>({ max: 100, ttl: QUIET_MS, ...BY_WALL_CLOCK });
    return (line) => {
        if (recent.has(line)) return;
        recent.set(line, true);
        log(line);
    };
}

/** For lines that give a state, of which the last one written must be the true one. */
export function onlyChanges(log: Log): Log {
    let last: string | undefined;
    return (line) => {
        if (line !== last) log(line);
        last = line;
    };
}
