import { isIPv6 } from 'node:net';

const GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/** The /64 of an IPv6 address, since one subscriber can use all of it. An IPv4 address is returned whole. */
export function getNetworkPrefix(ipAddress: string): string {
  if (!isIPv6(ipAddress) || ipAddress.includes('.')) return ipAddress;
  const [head = [], tail = []] = ipAddress
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail].slice(0, PREFIX_GROUP_COUNT).join(':');
}
