import { MAX_VIEWS } from '@/config/limits';
import { VIEWS_PROBLEMS } from '@/data/inputMessages';
import { accept, refuse } from '@/lib/utils/parsed';
import {
    canBecomeGrouped,
    digitsOf,
    hasTwoReadings,
    isWholeNumber,
    MAX_TYPED_LENGTH,
    MINUS,
    readDecimal,
    withAsciiDigits,
} from '@/lib/utils/typedNumbers';
import { scalesAround } from '@/lib/utils/viewPhrases';
import type { Parsed } from '@/types/input.types';

const FIGURE_AND_WORDS = /^([^\d.,]*)([.,]?\d(?:[\d,. ']*\d)?)(.*)$/;

const withinRange = (digits: string): Parsed<number> =>
    Number(digits) > MAX_VIEWS ? refuse(VIEWS_PROBLEMS.tooLarge) : accept(Number(digits));

function readBare(text: string): Parsed<number> {
    if (isWholeNumber(text)) return withinRange(digitsOf(text));
    if (!canBecomeGrouped(text)) return refuse(VIEWS_PROBLEMS.notWhole);
    return refuse(VIEWS_PROBLEMS.notWhole, /\d$/.test(text) ? 'pause' : 'blur');
}

function readScaled(figure: string, exponent: number): Parsed<number> {
    if (exponent && hasTwoReadings(figure)) return refuse(VIEWS_PROBLEMS.twoReadings);
    const decimal = readDecimal(figure);
    if (!decimal || decimal.fraction.length > exponent) return refuse(VIEWS_PROBLEMS.notWhole);
    return withinRange(decimal.whole + decimal.fraction.padEnd(exponent, '0'));
}

/** Views as people type them, or as YouTube shows them: with the word for views, or in short form. */
export function parseViews(typed: string): Parsed<number> {
    if (typed.length > MAX_TYPED_LENGTH) return refuse(VIEWS_PROBLEMS.tooLong);
    const text = withAsciiDigits(typed);
    if (!text) return refuse(VIEWS_PROBLEMS.empty, 'blur');
    if (MINUS.test(text)) return refuse(VIEWS_PROBLEMS.negative);
    if (/^[\d,. ']+$/.test(text)) return readBare(text);

    const [, before = '', figure, after = ''] = FIGURE_AND_WORDS.exec(text) ?? [];
    const [exponent, otherExponent] = scalesAround(before, after);
    if (!figure || exponent === undefined) return refuse(VIEWS_PROBLEMS.unknownWord, 'pause');
    if (otherExponent !== undefined) return refuse(VIEWS_PROBLEMS.twoScales, 'pause');
    return readScaled(figure, exponent);
}
