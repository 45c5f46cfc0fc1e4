import type { HostAddress } from '@tableside/core/pairing';
import type { Pairing } from '@tableside/core/sessionClient';

const DEVICE_TOKEN_KEY = 'tableside.deviceToken';

/** The page connects only to the host that served it. */
export function getPageAddress(): HostAddress {
  return { host: location.hostname, port: Number(location.port) };
}

/** A receiver keeps its own pairing, and passes the token in the fragment. */
export function loadPairing(): Pairing | null {
  const receiverToken = new URLSearchParams(location.hash.slice(1)).get('deviceToken');
  const deviceToken = receiverToken ?? localStorage.getItem(DEVICE_TOKEN_KEY);
  return deviceToken === null ? null : { address: getPageAddress(), deviceToken };
}

export function savePairing({ deviceToken }: Pairing): void {
  localStorage.setItem(DEVICE_TOKEN_KEY, deviceToken);
}

/** Does nothing if another tab has joined since, and has stored its own `deviceToken`. */
export function deletePairing({ deviceToken }: Pairing): void {
  if (localStorage.getItem(DEVICE_TOKEN_KEY) !== deviceToken) return;
  localStorage.removeItem(DEVICE_TOKEN_KEY);
}
