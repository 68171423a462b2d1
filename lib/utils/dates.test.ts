import { isFresh, showDayHeading, showMoment, startOfDay } from '@/lib/utils/dates';
import { showCount, showDuration } from '@/lib/utils/figures';

const local = (text) => new Date(text).toISOString();

// The Jest config sets New York, where 14 March 2027 has 23 hours and 7 November has 25.
test.each([
    ['2027-01-06T00:00', '2027-01-06T23:59', 'Today'],
    ['2027-01-05T23:59', '2027-01-06T00:01', 'Yesterday'],
    ['2027-01-04T23:59', '2027-01-06T00:01', 'Monday, 4 January 2027'],
    ['2027-03-14T00:30', '2027-03-15T00:10', 'Yesterday'],
    ['2027-03-13T23:30', '2027-03-15T00:10', 'Saturday, 13 March 2027'],
    ['2027-11-07T00:30', '2027-11-08T00:10', 'Yesterday'],
    ['2026-12-31T12:00', '2027-01-01T12:00', 'Yesterday'],
])('%s, seen at %s, is under %s', (saved, now, heading) => {
    expect(showDayHeading(local(saved), startOfDay(local(now)))).toBe(heading);
});

test('a moment names the day and the local time', () => {
    const today = startOfDay(local('2027-01-06T09:00'));
    expect(showMoment(local('2027-01-05T14:05'), today)).toBe('yesterday 14:05');
    expect(showMoment(local('2027-01-02T04:00'), today)).toBe('2 Jan 2027 04:00');
});

test('a time in the future is not fresh', () => {
    const shifted = (ms) => new Date(Date.now() + ms).toISOString();
    expect([-90_000, -30_000, 30_000].map((ms) => isFresh(shifted(ms), 60_000))).toEqual([false, true, false]);
});

test('a missing count is a dash, and zero is zero', () => {
    expect([undefined, 0, 1234567].map(showCount)).toEqual(['—', '0', '1,234,567']);
});

test('lengths read as a player shows them', () => {
    expect([9, 180, 3725].map(showDuration)).toEqual(['0:09', '3:00', '1:02:05']);
});
