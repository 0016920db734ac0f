import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function splitGroups(address = ''): string[] {
  return address.split(':').filter(Boolean);
}

/**
 * Returns the rate-limit subject for the client at `ip`. An IPv6 client controls a whole /64, so
 * its prefix is the subject. An IPv4-mapped address counts as its IPv4 address.
 */
export function getClientKey({ ip }: { ip: string }): string {
  if (!isIPv6(ip)) return ip;
  if (ip.includes('.')) return ip.slice(ip.lastIndexOf(':') + 1);

  const [head, tail] = ip.split('::');
  const omittedGroupCount = IPV6_GROUP_COUNT - splitGroups(ip).length;
  return [...splitGroups(head), ...Array<string>(omittedGroupCount).fill('0'), ...splitGroups(tail)]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
