export interface Refusal {
    ok: false;
    message: string;
    /** Set where more typing could still make the text valid: the message waits for a pause, or for blur. */
    holdUntil?: 'pause' | 'blur';
}

/** What a parser made of typed or pasted text. */
export type Parsed<T> = { ok: true; value: T } | Refusal;
