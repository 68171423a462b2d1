import { REGIONS } from '@/data/regions';

const NAME_BY_CODE = new Map(REGIONS.map(({ code, name }) => [code, name]));
const FLAG_LETTER_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export const hasChart = (code: string): boolean => NAME_BY_CODE.has(code);

export const regionName = (code: string): string => NAME_BY_CODE.get(code) ?? code;

export const regionFlag = (code: string): string =>
    String.fromCodePoint(...[...code].map((letter) => letter.charCodeAt(0) + FLAG_LETTER_OFFSET));
