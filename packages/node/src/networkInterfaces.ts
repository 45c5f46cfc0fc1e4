import { networkInterfaces, type NetworkInterfaceInfo } from 'node:os';
import type { NetworkAddress, NetworkInterfaces } from '@tableside/core/services';

export function selectLanAddresses(
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): NetworkAddress[] {
  return Object.entries(interfaces).flatMap(([interfaceName, addresses = []]) =>
    addresses
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({ interfaceName, address })),
  );
}

export const nodeNetworkInterfaces: NetworkInterfaces = {
  listAddresses: async () => selectLanAddresses(networkInterfaces()),
};
