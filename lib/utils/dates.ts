import { MINUTE_MS, RETENTION_MS } from '@/config/limits';

/** The local date and time, as the UTC instant that reads the same. */
const onTheWall = (instant: string | number): Date =>
    new Date(new Date(instant).getTime() - new Date(instant).getTimezoneOffset() * MINUTE_MS);

/** A formatter is slow to build and keeps the zone that it was built in, so each is built once, for UTC. */
function formatter(options: Intl.DateTimeFormatOptions): (date: Date) => string {
    let built: Intl.DateTimeFormat | undefined;
    return (date) => (built ??= new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' })).format(date);
}

const shortDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
const longDate = formatter({ day: 'numeric', month: 'long', year: 'numeric' });
const weekday = formatter({ weekday: 'long' });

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
export const showDate = (instant: string): string => shortDate(onTheWall(instant));

/** `4 Jan 2027` for `2027-01-04`, which is a day in no zone. */
export const showCalendarDay = (day: string): string => shortDate(new Date(day));

/** `2027-01-04 14:05:09`, which a spreadsheet reads as a date in any locale. */
export const showSortableMoment = (instant: string | number): string =>
    onTheWall(instant).toISOString().slice(0, 19).replace('T', ' ');

const showTime = (instant: string): string => showSortableMoment(instant).slice(11, 16);

/** `yesterday 14:05`, or `4 Jan 2027 14:05` */
export const showMoment = (instant: string, today: number): string =>
    `${nearDayName(instant, today)?.toLowerCase() ?? showDate(instant)} ${showTime(instant)}`;

/** `Today`, `Yesterday`, or `Monday, 4 January 2027` */
export const showDayHeading = (instant: string, today: number): string =>
    nearDayName(instant, today) ?? `${weekday(onTheWall(instant))}, ${longDate(onTheWall(instant))}`;

export const ageOf = (instant: string): number => Date.now() - Date.parse(instant);

/** A time in the future means that a clock is wrong, so it is never fresh. */
export function isFresh(instant: string, lifetimeMs: number): boolean {
    const age = ageOf(instant);
    return age >= 0 && age <= lifetimeMs;
}

export const isPastRetention = (instant: string): boolean => ageOf(instant) > RETENTION_MS;

export const isNewer = (a: { fetchedAt: string }, b: { fetchedAt: string }): boolean =>
    Date.parse(a.fetchedAt) > Date.parse(b.fetchedAt);
