import { expect, test } from 'vitest';
import { getClientKey } from './client-key';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:0DB8:1:2::9', '2001:db8:1:2'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2'],
  ['::1', '0:0:0:0'],
])('counts %s as %s', (ip, expectedKey) => {
  expect(getClientKey({ ip })).toBe(expectedKey);
});
