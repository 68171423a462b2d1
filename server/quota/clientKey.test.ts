import { DAY_MS } from '@/config/limits';
import { clientKey, clientNames } from '@/server/quota/clientKey';

test.each([
    ['192.0.2.1', '::ffff:192.0.2.1'],
    ['2001:db8:0:1::1', '2001:0DB8:0:1:ffff:ffff:ffff:ffff'],
    ['not an address', 'nor this'],
])('%s and %s are one client', (one, other) => expect(clientKey(one)).toBe(clientKey(other)));

test.each([
    ['192.0.2.1', '192.0.2.2'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
])('%s and %s are two', (one, other) => expect(clientKey(one)).not.toBe(clientKey(other)));

test('a client’s name holds for one day and one secret', () => {
    const name = clientNames('secret')('192.0.2.1');
    expect(clientNames('secret')('::ffff:192.0.2.1')).toBe(name);
    expect(clientNames('another')('192.0.2.1')).not.toBe(name);
    jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + 2 * DAY_MS);
    expect(clientNames('secret')('192.0.2.1')).not.toBe(name);
});
