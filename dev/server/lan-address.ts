import { BlockList, type AddressInfo } from 'node:net';

const privateNetworks = new BlockList();
privateNetworks.addSubnet('10.0.0.0', 8);
privateNetworks.addSubnet('172.16.0.0', 12);
privateNetworks.addSubnet('192.168.0.0', 16);

/** Container bridges, virtual machines and VPN tunnels, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|wg)/i;

/** Returns the first private IPv4 address in `interfaces`. A public address is never chosen. */
export function findLanAddress(
  interfaces: NodeJS.Dict<Pick<AddressInfo, 'address'>[]>,
): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses = []]) => addresses.map(({ address }) => address))
    .find((address) => privateNetworks.check(address));
}
