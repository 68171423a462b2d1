import { RISING, TAG_CHARACTER_LIMIT } from '@/config/limits';
import { showCalendarDay } from '@/lib/utils/dates';
import { showCountOf } from '@/lib/utils/figures';
import type { Movement } from '@/lib/utils/movement';
import type { RisingReport } from '@/types/rising.types';

const OWN_COUNTS = 'Counts are this app’s own.';

export function videosCaption(shownCount: number, total: number, movement: Movement | undefined): string {
    const count = `${shownCount < total ? `${shownCount} of ` : ''}${showCountOf(total, 'video')}`;
    if (!movement) return count;
    const { newCount, previousDay } = movement;
    const turnover = `${newCount} of ${total} ${newCount === 1 ? 'is' : 'are'} new since ${showCalendarDay(previousDay)}`;
    return shownCount < total ? `${count} · ${turnover}` : turnover;
}

export const sharedTagsCaption = (topCount: number): string =>
    topCount
        ? `The top ${showCountOf(topCount, 'shared tag')} will fit YouTube’s ${TAG_CHARACTER_LIMIT} characters. ${OWN_COUNTS}`
        : 'No tag here is shared by two channels, apart from any channel names, so there are none to copy.';

export function risingCaption({ days, rising }: RisingReport): string {
    const missing = RISING.firstDays - days.length;
    if (missing > 0) {
        return `${showCountOf(days.length, 'day')} recorded so far. Rising tags show from ${RISING.firstDays}, in ${showCountOf(missing, 'more day')}. ${OWN_COUNTS}`;
    }
    const span = days.length / 2;
    const spans = `the last ${span} recorded days, to ${showCalendarDay(days.at(-1) ?? '')}, against the ${span} before`;
    return `${rising.length ? 'Channels in' : 'No tag rose in'} ${spans}. ${OWN_COUNTS}`;
}
