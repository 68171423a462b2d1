import { quotaDay } from '@/server/quota/quotaDay';

test.each([
    ['in summer', '2026-07-01T06:59:59Z', '2026-07-01T07:00:00Z'],
    ['at the reset itself', '2026-07-01T07:00:00Z', '2026-07-02T07:00:00Z'],
    ['on the 25-hour day', '2026-11-01T07:30:00Z', '2026-11-02T08:00:00Z'],
    ['on the 23-hour day, with the clock set back', '2026-03-08T08:30:00Z', '2026-03-09T07:00:00Z'],
])('finds midnight Pacific %s', (_, now, reset) => expect(quotaDay(Date.parse(now)).end).toBe(Date.parse(reset)));

test.each([
    ['2026-07-01T06:59:59Z', '2026-06-30'],
    ['2026-07-01T07:00:00Z', '2026-07-01'],
])('%s is on the day %s', (now, date) => expect(quotaDay(Date.parse(now)).date).toBe(date));
