export const MISSING_FIGURE = '—';

const groupThousands = (digits: string): string => digits.replace(/\B(?=(\d{3})+$)/g, ',');

export const showCount = (count: number | undefined): string =>
    count === undefined ? MISSING_FIGURE : groupThousands(String(count));

export const showCountOf = (count: number | undefined, noun: string): string =>
    `${showCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** A decimal string of up to two places as dollars, without passing through a float. */
export function showDollars(amount: string): string {
    const [whole = '0', cents = ''] = amount.split('.');
    return `$${groupThousands(whole)}.${cents.padEnd(2, '0')}`;
}

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function showDuration(totalSeconds: number): string {
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = twoDigits(totalSeconds % 60);
    return hours ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
