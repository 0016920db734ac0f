import { expect, test } from 'vitest';
import { findLanAddress } from './lan-address';

test('chooses the private IPv4 address of a physical interface', () => {
  const interfaces = {
    lo: [{ address: '127.0.0.1' }],
    docker0: [{ address: '172.17.0.1' }],
    en0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
  };

  expect(findLanAddress(interfaces)).toBe('192.168.1.20');
});

test('never chooses a public address', () => {
  expect(findLanAddress({ eth0: [{ address: '203.0.113.7' }] })).toBeUndefined();
});
