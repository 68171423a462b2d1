import { MAX_RPM, MAX_VIEWS } from '@/config/limits';
import { RPM_PROBLEMS, VIEWS_PROBLEMS } from '@/data/inputMessages';
import { accept, refuse } from '@/lib/utils/parsed';
import { cleanPasted, foldWidth } from '@/lib/utils/text';
import type { Parsed } from '@/types/input.types';

const MAX_TYPED_LENGTH = 60;
const MINUS = /^[-−–]|^\$ ?[-−–]/;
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

const toAscii = (typed: string): string =>
    foldWidth(cleanPasted(typed))
        .replace(/(?![0-9])\p{Nd}/gu, digitValue)
        .replace(/\s/g, ' ')
        .replace(/[٬،、]/g, ',')
        .replace(/[٫。]/g, '.')
        .replace(/[‘’ʼ]/g, "'");

const isWholeNumber = (text: string): boolean =>
    /^\d+$/.test(text) || GROUPS_OF_THREE.test(text) || INDIAN_GROUPS.test(text);

/** Whether the text is the start of a well-grouped number, as `1,23` is of `1,234`. */
function canBecomeGrouped(text: string): boolean {
    const separator = /\D/.exec(text)?.[0];
    return ['0', '00', '000', `${separator}000`].some((ending) => isWholeNumber(text + ending));
}

export function parseViews(typed: string): Parsed<number> {
    if (typed.length > MAX_TYPED_LENGTH) return refuse(VIEWS_PROBLEMS.tooLarge);
    // YouTube shows the word beside the figure, so it gets copied along.
    const text = toAscii(typed).replace(/(\d) ?views?$/i, '$1');
    if (!text) return refuse(VIEWS_PROBLEMS.empty, 'blur');
    if (isWholeNumber(text)) {
        const views = Number(text.replace(/\D/g, ''));
        return views > MAX_VIEWS ? refuse(VIEWS_PROBLEMS.tooLarge) : accept(views);
    }
    if (MINUS.test(text)) return refuse(VIEWS_PROBLEMS.negative);
    if (/^[\d,.]+ ?(k|m|b|mil|mio|lakh|crore|million|billion)\b/i.test(text)) return refuse(VIEWS_PROBLEMS.abbreviated);
    if (/[^\d,. ']/.test(text)) return refuse(VIEWS_PROBLEMS.notDigits);
    if (!canBecomeGrouped(text)) return refuse(VIEWS_PROBLEMS.notWhole);
    return refuse(VIEWS_PROBLEMS.notWhole, /\d$/.test(text) ? 'pause' : 'blur');
}

/** The RPM as a plain decimal string with no spare zeros, such as `1.5`. */
export function parseRpm(typed: string): Parsed<string> {
    if (typed.length > MAX_TYPED_LENGTH) return refuse(RPM_PROBLEMS.tooLarge);
    const text = toAscii(typed);
    const amount = text.replace(text.startsWith('$') ? /^\$ ?/ : / ?\$$/, '');
    if (/^[.,]?$/.test(amount)) return refuse(RPM_PROBLEMS.empty, 'blur');
    if (MINUS.test(text)) return refuse(RPM_PROBLEMS.negative);
    if (/\p{Sc}/u.test(amount) || /^[A-Z]+\$/i.test(text)) return refuse(RPM_PROBLEMS.otherCurrency);
    if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(amount)) return refuse(RPM_PROBLEMS.twoReadings);

    // A group mark beside a different decimal mark has one reading.
    const ungrouped = amount.replace(/^([1-9]\d{0,2})([.,])(\d{3})(?!\2)(?=[.,])/, '$1$3');
    const [matched, whole = '', cents = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(ungrouped) ?? [];
    if (!matched) return refuse(RPM_PROBLEMS.notDecimal);
    if (cents.length > 2) return refuse(RPM_PROBLEMS.tooPrecise);
    const rpm = Number(`${whole || 0}.${cents || 0}`);
    return rpm > MAX_RPM ? refuse(RPM_PROBLEMS.tooLarge) : accept(String(rpm));
}
