export const MISSING_FIGURE = '—';

const COUNT = new Intl.NumberFormat('en-US');
const DOLLARS = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export const showCount = (count: number | undefined): string =>
    count === undefined ? MISSING_FIGURE : COUNT.format(count);

export const showCountOf = (count: number | undefined, noun: string): string =>
    `${showCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** An amount has at most 14 digits, and a double keeps 15. */
export const showDollars = (amount: string): string => DOLLARS.format(Number(amount));

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function showDuration(totalSeconds: number): string {
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = twoDigits(totalSeconds % 60);
    return hours ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
