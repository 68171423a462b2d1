import { cleanPasted, foldWidth } from '@/lib/utils/text';

export const MAX_TYPED_LENGTH = 100;
export const MINUS = /^[-−–]/;

const GROUPS_OF_THREE = /^[1-9]\d{0,2}([,. '])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?([, ])(\d\d\1)+\d{3}$/;

const isDigit = (codePoint: number): boolean => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode lays out each script's digits in a run of ten from zero, so a digit's place in its run is its value. */
function digitValue(digit: string): string {
    const codePoint = digit.codePointAt(0) ?? 0;
    let zero = codePoint;
    while (isDigit(zero - 1)) zero -= 1;
    return String((codePoint - zero) % 10);
}

/** The text with the digits and separators of any script as ASCII. */
export const withAsciiDigits = (typed: string): string =>
    foldWidth(cleanPasted(typed))
        .replace(/(?![0-9])\p{Nd}/gu, digitValue)
        .replace(/\s/g, ' ')
        .replace(/[٬،、]/g, ',')
        .replace(/[٫。]/g, '.')
        .replace(/[‘’ʼ]/g, "'");

export const isWholeNumber = (text: string): boolean =>
    /^\d+$/.test(text) || GROUPS_OF_THREE.test(text) || INDIAN_GROUPS.test(text);

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** Whether the text could be thousands or three decimals, as `1,500` could. */
export const hasTwoReadings = (text: string): boolean => /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);

/** Whether the text is the start of a well-grouped number, as `1,23` is of `1,234`. */
export function canBecomeGrouped(text: string): boolean {
    const separator = /\D/.exec(text)?.[0];
    return ['0', '00', '000', `${separator}000`].some((ending) => isWholeNumber(text + ending));
}

/** The digits on each side of the decimal mark. A mark that also makes the groups is not a decimal mark. */
export function readDecimal(text: string): { whole: string; fraction: string } | undefined {
    if (isWholeNumber(text)) return { whole: digitsOf(text), fraction: '' };
    const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
    if (!mark || whole.includes(mark) || !isWholeNumber(whole || '0')) return undefined;
    return { whole: digitsOf(whole) || '0', fraction };
}
