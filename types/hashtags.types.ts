import type { FetchedRecord } from '@/types/record.types';

export interface HashtagSet extends FetchedRecord {
    keyword: string;
    /** Exactly 50: the `foundCount` that came from videos, then padding. */
    tags: string[];
    foundCount: number;
    /** What this set and the sets before it have shown, so that the next one can differ. */
    shown: string[];
    /** Set when a different set was asked for and there is none. */
    repeated?: boolean;
}
