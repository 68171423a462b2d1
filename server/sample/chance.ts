import { createHash } from 'node:crypto';

const digest = (seed: string): Buffer => createHash('sha256').update(seed).digest();

/** A number from 0 up to 1 that looks random and is always the same for the same seed. */
export const chance = (seed: string): number => digest(seed).readUInt32BE() / 2 ** 32;

export const pickBy = <T>(seed: string, choices: readonly T[]): T =>
    choices[Math.floor(chance(seed) * choices.length)] as T;

export const idFor = (seed: string, length: number): string => digest(seed).toString('base64url').slice(0, length);
