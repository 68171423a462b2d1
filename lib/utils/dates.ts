import { RETENTION_MS } from '@/config/limits';
import { twoDigits } from '@/lib/utils/figures';

const MONTHS = 'January February March April May June July August September October November December'.split(' ');
const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

/** The start of the local calendar day, `shift` days on. Days are not 24 hours long across a DST change. */
export function startOfDay(instant: string | number, shift = 0): number {
    const date = new Date(instant);
    return new Date(date.getFullYear(), date.getMonth(), date.getDate() + shift).getTime();
}

function nearDayName(instant: string, today: number): string | undefined {
    const day = startOfDay(instant);
    if (day === startOfDay(today)) return 'Today';
    return day === startOfDay(today, -1) ? 'Yesterday' : undefined;
}

/** `4 Jan 2027` */
export function showDate(instant: string): string {
    const date = new Date(instant);
    return `${date.getDate()} ${MONTHS[date.getMonth()]?.slice(0, 3)} ${date.getFullYear()}`;
}

export function showTime(instant: string): string {
    const date = new Date(instant);
    return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** `yesterday 14:05`, or `4 Jan 2027 14:05` */
export const showMoment = (instant: string, today: number): string =>
    `${nearDayName(instant, today)?.toLowerCase() ?? showDate(instant)} ${showTime(instant)}`;

/** `Today`, `Yesterday`, or `Monday, 4 January 2027` */
export function showDayHeading(instant: string, today: number): string {
    const date = new Date(instant);
    const full = `${WEEKDAYS[date.getDay()]}, ${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
    return nearDayName(instant, today) ?? full;
}

export const ageOf = (instant: string): number => Date.now() - Date.parse(instant);

/** A time in the future means that a clock is wrong, so it is never fresh. */
export function isFresh(instant: string, lifetimeMs: number): boolean {
    const age = ageOf(instant);
    return age >= 0 && age <= lifetimeMs;
}

export const isPastRetention = (instant: string): boolean => ageOf(instant) > RETENTION_MS;
