import { formatHostAddress, type DeviceProfile, type HostAddress } from '../pairing/index.ts';
import type { RefusalReason, ViewReplica } from '../protocol/index.ts';

export interface JoinRequest {
  address: HostAddress;
  sessionCode: string;
  profile: DeviceProfile;
}

/** What a device stores in order to reconnect with the same identity. */
export interface Pairing {
  address: HostAddress;
  deviceToken: string;
}

export type JoinFailure = RefusalReason | 'unreachable';

export interface PairedState {
  status: 'paired';
  pairing: Pairing;
  isConnected: boolean;
  /** Null until the first snapshot. It is kept while the connection is lost. */
  replica: ViewReplica | null;
}

export type SessionState =
  { status: 'unpaired'; failure: JoinFailure | null } | { status: 'joining' } | PairedState;

export function getImageUrl({ address, deviceToken }: Pairing, imagePath: string): string {
  return `http://${formatHostAddress(address)}/${imagePath}?deviceToken=${deviceToken}`;
}
