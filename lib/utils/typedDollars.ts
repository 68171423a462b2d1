import { MAX_EARNINGS, MAX_RPM } from '@/config/limits';
import { DOLLAR_PROBLEMS, EARNINGS_PROBLEMS, RPM_PROBLEMS } from '@/data/inputMessages';
import { accept, refuse } from '@/lib/utils/parsed';
import {
    canBecomeGrouped,
    hasTwoReadings,
    MAX_TYPED_LENGTH,
    MINUS,
    readDecimal,
    withAsciiDigits,
} from '@/lib/utils/typedNumbers';
import { parseViews } from '@/lib/utils/typedViews';
import type { Parsed } from '@/types/input.types';

const US_DOLLARS = String.raw`(?:US ?\$|\$ ?US|USD|\$)`;
const WITH_CURRENCY = new RegExp(String.raw`^${US_DOLLARS} ?(.*?)(?: ?USD)?$|^(.*?) ?${US_DOLLARS}$`, 'i');
const OTHER_CURRENCY = /\p{Sc}|^[A-Z]{3} ?\d|\d ?[A-Z]{3}$/u;

interface AmountRules {
    max: number;
    problems: Record<'empty' | 'tooLarge' | 'notDecimal', string>;
}

function amountIn(typed: string): string {
    const text = withAsciiDigits(typed);
    const [, afterSign, beforeSign] = WITH_CURRENCY.exec(text) ?? [];
    return afterSign ?? beforeSign ?? text;
}

/** US dollars as a plain decimal string with no spare zeros, such as `1.5`. */
function parseDollars(typed: string, { max, problems }: AmountRules): Parsed<string> {
    if (typed.length > MAX_TYPED_LENGTH) return refuse(problems.tooLarge);
    const amount = amountIn(typed);
    if (/^[.,]?$/.test(amount)) return refuse(problems.empty, 'blur');
    if (MINUS.test(amount)) return refuse(DOLLAR_PROBLEMS.negative);
    if (OTHER_CURRENCY.test(amount)) return refuse(DOLLAR_PROBLEMS.otherCurrency);

    const decimal = readDecimal(amount);
    if (!decimal) return refuse(problems.notDecimal, canBecomeGrouped(amount) ? 'pause' : undefined);
    if (decimal.fraction.length > 2) return refuse(DOLLAR_PROBLEMS.tooPrecise);
    // Thirteen digits at most, which a double holds exactly enough to print back.
    const dollars = Number(`${decimal.whole}.${decimal.fraction}`);
    return dollars > max ? refuse(problems.tooLarge) : accept(String(dollars));
}

/** An RPM is small enough for `1,500` to be meant as one and a half. */
export const parseRpm = (typed: string): Parsed<string> =>
    typed.length <= MAX_TYPED_LENGTH && hasTwoReadings(amountIn(typed))
        ? refuse(RPM_PROBLEMS.twoReadings)
        : parseDollars(typed, { max: MAX_RPM, problems: RPM_PROBLEMS });

/** Whether earnings are shortened as views are, such as `$1.2K`. */
export const isShortAmount = (typed: string): boolean =>
    typed.length <= MAX_TYPED_LENGTH && /\d ?[km]$/i.test(amountIn(typed));

export function parseEarnings(typed: string): Parsed<string> {
    const inFull = isShortAmount(typed) ? parseViews(amountIn(typed)) : undefined;
    return parseDollars(inFull?.ok ? String(inFull.value) : typed, { max: MAX_EARNINGS, problems: EARNINGS_PROBLEMS });
}
