import { selectHost, type HostAddress, type LanAddress } from '@tableside/core/pairing';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppCore } from '../../../hooks/index.ts';
import { useTableSession } from '../sessionHooks.ts';

/** Returns the address in the QR code, or null while there is none. */
export function useHostAddress(
  lanAddresses: readonly LanAddress[] | undefined,
): HostAddress | null {
  const listener = useStore(useAppCore().host.listenerStore);
  const tableSession = useTableSession();
  const host =
    tableSession && lanAddresses ? selectHost(lanAddresses, tableSession.hostPreference) : null;
  const port = listener.status === 'listening' ? listener.port : null;
  return useMemo(() => (host === null || port === null ? null : { host, port }), [host, port]);
}
