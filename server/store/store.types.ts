/** Each kind of value has a shelf of its own size, so that a flood of one kind cannot push out another. */
export type Shelf = 'video' | 'listedVideo' | 'channel' | 'chart' | 'search' | 'topic' | 'chartDay' | 'note';

export interface StoredItem {
    key: string;
    value: Buffer;
    expiresAt: number;
}

/** What a backend remembers about one Data API. Values come back unchecked. */
export interface Store {
    get(shelf: Shelf, key: string): Promise<Buffer | undefined>;
    put(shelf: Shelf, items: readonly StoredItem[]): Promise<void>;
    /** Keeps an item unless its key is taken, and says whether it did. Of several backends, only one succeeds. */
    putNew(shelf: Shelf, item: StoredItem): Promise<boolean>;
    count(key: string): Promise<number>;
    /** Changes a count, and gives the new one. */
    add(key: string, amount: number, expiresAt: number): Promise<number>;
    /** Deletes what has expired. */
    sweep(): Promise<void>;
    close(): void;
}

/** A store that never fails, since memory steps in. */
export interface BackedStore extends Store {
    /** How often memory has had to. What is read while this rises may lack something that is stored. */
    failureCount(): number;
}
