import { estimatesCsv } from '@/lib/utils/estimatesCsv';

const SAVED = {
    views: 800000,
    rpm: '1.5',
    revenue: '1200.00',
    createdAt: '2027-01-06T17:00:00Z',
    updatedAt: '2027-01-07T03:30:09Z',
};

test('has a byte order mark, a header, plain amounts and local times', () => {
    expect(estimatesCsv([{ ...SAVED, label: 'パン' }, SAVED])).toBe(
        '\uFEFFLabel,Views,RPM,Revenue,Created,Updated\r\n' +
            'パン,800000,1.50,1200.00,2027-01-06 12:00:00,2027-01-06 22:30:09\r\n' +
            ',800000,1.50,1200.00,2027-01-06 12:00:00,2027-01-06 22:30:09\r\n',
    );
});

test.each([
    ['=SUM(A1)', `"'=SUM(A1)"`],
    ['+1 offer', `"'+1 offer"`],
    ['-10%', `"'-10%"`],
    ['@sponsor\nline', `"'@sponsor\nline"`],
    ['Say "hi", Acme', '"Say ""hi"", Acme"'],
    ['a;=1', '"a;=1"'],
])('the label %j stays text', (label, cell) =>
    expect(estimatesCsv([{ ...SAVED, label }])).toContain(`\r\n${cell},800000,`),
);
