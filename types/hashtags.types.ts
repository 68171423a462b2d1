import type { FetchedRecord } from '@/types/record.types';

export interface HashtagSet extends FetchedRecord {
    keyword: string;
    /** Exactly 50: the keyword's own, those that came from videos, then `paddingCount` made from the keyword. */
    tags: string[];
    paddingCount: number;
    /** What this set and the sets before it have shown, so that the next one can differ. */
    shown: string[];
    /** Set when a different set was asked for and there is none. */
    repeated?: boolean;
}

/** What the user has made of one keyword's hashtags. */
export interface HashtagChoices {
    regenerated?: HashtagSet;
    leftOut: string[];
}
