import { expect, test } from 'vitest';
import { getNetworkPrefix } from './getNetworkPrefix';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '::ffff:192.0.2.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['2001:db8:1:2::1', '2001:db8:1:2'],
  ['2001:db8::a:b:c:d', '2001:db8:0:0'],
  ['::1', '0:0:0:0'],
])('%s is counted as %s', (ipAddress, expected) => {
  expect(getNetworkPrefix(ipAddress)).toBe(expected);
});
