import type { NetworkAddress } from '../services/index.ts';
import type { HostAddress } from './hostAddress.ts';

/** In order of preference. Other devices cannot reach a cellular address. */
const INTERFACE_KINDS = ['hotspot', 'physical', 'unknown', 'virtual', 'vpn', 'cellular'] as const;
export type InterfaceKind = (typeof INTERFACE_KINDS)[number];

// Interface names of iOS, Android, macOS, Linux and Windows. The first match applies.
const INTERFACE_PATTERNS: [InterfaceKind, RegExp][] = [
  ['cellular', /^(pdp_ip|(v4-|r_)?rmnet|(v4-)?ccmni|clat|wwan|seth|cellular)/i],
  ['vpn', /^(u?tun|tap|ppp|ipsec|wg|zt)|vpn|tailscale|wireguard|zerotier|nordlynx|hamachi/i],
  ['virtual', /^(veth|docker|br-|virbr|vmnet|vboxnet|lxc|awdl|llw|dummy|p2p)|virtual|vmware/i],
  ['hotspot', /^(ap|swlan|softap|rndis)[_\d]/i],
  ['physical', /^(en|eth|wl|wi-?fi)/i],
];

// iOS names its hotspot "bridge100", as macOS does a virtual machine network; the subnet differs.
const IOS_HOTSPOT_PREFIX = '172.20.10.';
const LINK_LOCAL_PREFIX = '169.254.';

export interface LanAddress extends NetworkAddress {
  kind: InterfaceKind;
}

function getInterfaceKind({ interfaceName, address }: NetworkAddress): InterfaceKind {
  if (address.startsWith(LINK_LOCAL_PREFIX)) return 'virtual';
  if (interfaceName.startsWith('bridge')) {
    return address.startsWith(IOS_HOTSPOT_PREFIX) ? 'hotspot' : 'virtual';
  }
  const [kind] = INTERFACE_PATTERNS.find(([, pattern]) => pattern.test(interfaceName)) ?? [];
  return kind ?? 'unknown';
}

/** Returns the addresses that another device might reach, with the most likely first. */
export function rankNetworkAddresses(addresses: readonly NetworkAddress[]): LanAddress[] {
  return addresses
    .map((address) => ({ ...address, kind: getInterfaceKind(address) }))
    .filter(({ kind }) => kind !== 'cellular')
    .sort(
      (left, right) => INTERFACE_KINDS.indexOf(left.kind) - INTERFACE_KINDS.indexOf(right.kind),
    );
}

/** The GM's override of the automatic address. A typed host need not belong to an interface. */
export interface HostPreference {
  host: string;
  isTyped: boolean;
}

/** Returns the host for the QR code, or null if the device is not on a local network. */
export function selectHost(
  rankedAddresses: readonly LanAddress[],
  preference: HostPreference | null,
): string | null {
  const isAssigned = rankedAddresses.some(({ address }) => address === preference?.host);
  if (preference && (preference.isTyped || isAssigned)) return preference.host;

  const localAddress = rankedAddresses.find(({ kind }) => kind !== 'vpn' && kind !== 'virtual');
  return localAddress?.address ?? null;
}

/** Returns true if a device that was paired at `previous` can still reach the host there. */
export function isStillReachable(
  previous: HostAddress,
  current: HostAddress,
  addresses: readonly NetworkAddress[],
): boolean {
  const isAssigned = addresses.some(({ address }) => address === previous.host);
  return previous.port === current.port && (previous.host === current.host || isAssigned);
}
