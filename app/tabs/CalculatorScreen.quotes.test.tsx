import { screen } from '@testing-library/react-native';

import { SOLVING_PROBLEMS } from '@/data/inputMessages';
import { QUOTE_DISCLAIMER } from '@/data/notices';
import { createDeviceStores } from '@/lib/stores/deviceStores';
import { device } from '@/testing/device';
import { launchApp } from '@/testing/launchApp';
import { ESTIMATE, numbered } from '@/testing/records';
import { control, doubleTap, field, open, saveEstimate, tap, texts, type } from '@/testing/user';

async function solve(mode, values) {
    const app = await launchApp('Calculator');
    await tap(mode);
    for (const [label, text] of Object.entries(values)) await type(label, text);
    return app;
}

test('Views needed rounds up, and saves an ordinary estimate', async () => {
    await solve('Views needed', { Earnings: '$1,234.50', RPM: '7' });
    expect(texts('solved')).toEqual(['176,358']);
    await tap('Save');
    await open('History');
    expect(texts('history-row')).toEqual(['Unlabelled estimate | $1,234.51 | 176,358 views · RPM $7.00']);
});

test('My RPM can become the default', async () => {
    const app = await solve('My RPM', { Earnings: '1.234,50', Views: '250K' });
    expect([texts('solved'), texts('field-echo')]).toEqual([['$4.94'], ['250K is 250,000']]);
    await tap('Make this my default RPM');
    await app.restart('Calculator');
    expect(field('RPM')).toHaveDisplayValue('4.94');
});

test('short earnings are echoed in full, and an RPM that rounds to nothing cannot be the default', async () => {
    await solve('My RPM', { Earnings: '$1.2k', Views: '9,000,000,000' });
    expect([texts('solved'), texts('field-echo')]).toEqual([['$0.00'], ['$1.2k is $1,200.00']]);
    expect(control('Make this my default RPM')).toBeDisabled();
});

test.each([
    ['Views needed', { Earnings: '5', RPM: '0' }, SOLVING_PROBLEMS.zeroRpm],
    ['Views needed', { Earnings: '9000000', RPM: '0.01' }, SOLVING_PROBLEMS.tooManyViews],
    ['My RPM', { Earnings: '5', Views: '0' }, SOLVING_PROBLEMS.zeroViews],
    ['My RPM', { Earnings: '5', Views: '1' }, SOLVING_PROBLEMS.rpmTooHigh],
])('%s with %j says why there is no answer', async (mode, values, message) => {
    await solve(mode, values);
    expect([texts('solved'), texts('field-error')]).toEqual([['—'], [message]]);
    expect(control('Save')).toBeDisabled();
    expect(control('Share')).toBeDisabled();
});

test('large text grows a figure only as far as one line holds it', async () => {
    await solve('Revenue', { Views: '250000' });
    expect(screen.getByText('$375.00')).toHaveProp('maxFontSizeMultiplier', 2);
    await type('Views', '10,000,000,000');
    expect(screen.getByText('$15,000,000.00')).toHaveProp('maxFontSizeMultiplier', 1);
});

test('Share gives one plain message, with its label after a save too', async () => {
    await launchApp('Calculator');
    await saveEstimate('1.2M', 'Spring <offer>');
    await doubleTap('Share');
    expect(device.shared).toEqual([
        `Spring <offer>\nViews: 1,200,000\nRPM: $1.50 per 1,000 views\nEstimated revenue: $1,800.00\n${QUOTE_DISCLAIMER}`,
    ]);
});

test('Export hands over every estimate, and not only the pages that History has read', async () => {
    const { estimates } = createDeviceStores();
    const labels = numbered('quote ', 150);
    for (const label of labels) await estimates.save({ ...ESTIMATE, label }, { id: label });
    await launchApp('History');
    expect(screen.queryByText('quote 1')).toBeNull();
    await doubleTap('Export');

    expect(device.shared).toHaveLength(1);
    expect(device.shared[0].match(/^quote \d+(?=,250000,1\.50,375\.00,)/gm)).toEqual(labels.reverse());
});
