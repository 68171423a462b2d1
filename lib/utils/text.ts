// Direction marks, zero-width spaces and soft hyphens. Joiners stay: they are spelling in Persian and in emoji.
const INVISIBLE = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Drops what a copy and paste adds without the user seeing it. */
export const cleanPasted = (text: string): string => text.replace(INVISIBLE, '').trim();

/** Lower case that is the same on every device. Lowering İ leaves a stray combining dot, which goes. */
export const foldCase = (text: string): string =>
    text
        .toLowerCase()
        .replace(/i\u0307/g, 'i')
        .normalize('NFC');

/** Undoes the widths of East Asian keyboards: full-width ASCII narrows, and half-width kana widens. */
export const foldWidth = (text: string): string => text.replace(/[\uFF01-\uFFDC]+/g, (run) => run.normalize('NFKC'));

/** For comparing, never for showing. Going through upper case makes ı and i, or ß and ss, the same. */
export const foldForMatching = (text: string): string => foldCase(foldCase(foldWidth(cleanPasted(text))).toUpperCase());

export const countCharacters = (text: string): number => [...text].length;
