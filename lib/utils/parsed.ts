import type { Parsed, Refusal } from '@/types/input.types';

export const accept = <T>(value: T): Parsed<T> => ({ ok: true, value });

export const refuse = (message: string, holdUntil?: Refusal['holdUntil']): Refusal => ({
    ok: false,
    message,
    ...(holdUntil && { holdUntil }),
});
