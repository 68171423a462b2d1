import type { Redis } from 'ioredis';

import { BACKEND_LIFETIME_MS } from '@/config/limits';
import { createEntryStore } from '@/server/cache/entryStore';
import { createReadThrough, type ReadThrough } from '@/server/cache/readThrough';

export type Caches = Record<'video' | 'channel' | 'chart' | 'search' | 'topic', ReadThrough>;

const MEGABYTE = 1024 * 1024;
const ENTRIES_PER_MEGABYTE = 500;

/** Each kind has its own share of memory, so that a flood of videos cannot push out a scarce search. */
export function createCaches(redis?: Redis): Caches {
    function cache(name: keyof Caches, lifetimeMs: number, megabytes: number): ReadThrough {
        const bounds = { maxEntries: megabytes * ENTRIES_PER_MEGABYTE, maxBytes: megabytes * MEGABYTE };
        return createReadThrough(createEntryStore({ name, ...bounds, redis }), lifetimeMs);
    }

    return {
        video: cache('video', BACKEND_LIFETIME_MS.video, 32),
        channel: cache('channel', BACKEND_LIFETIME_MS.channel, 2),
        chart: cache('chart', BACKEND_LIFETIME_MS.chart, 16),
        search: cache('search', BACKEND_LIFETIME_MS.search, 2),
        topic: cache('topic', BACKEND_LIFETIME_MS.search, 12),
    };
}
