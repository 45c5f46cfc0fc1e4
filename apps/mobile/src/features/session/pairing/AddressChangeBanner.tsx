import {
  formatHostAddress,
  isStillReachable,
  selectHost,
  type HostAddress,
} from '@tableside/core/pairing';
import { updateTableSession } from '@tableside/core/tableSession';
import { Button, commonStyles } from '@tableside/ui/primitives';
import Network from 'lucide-react-native/icons/network';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppCore, useCommand, useWorkspace } from '../../../hooks/index.ts';
import { Banner } from '../Banner.tsx';
import { useOpenPairing, useTableSession } from '../sessionHooks.ts';
import { useLanAddresses } from './useLanAddresses.ts';

/** Returns the address in the QR code, or null while there is none. */
function useHostAddress(): HostAddress | null {
  const listener = useStore(useAppCore().host.listenerStore);
  const tableSession = useTableSession();
  const addresses = useLanAddresses();
  const host =
    tableSession && addresses ? selectHost(addresses, tableSession.hostPreference) : null;
  const port = listener.status === 'listening' ? listener.port : null;
  return useMemo(() => (host === null || port === null ? null : { host, port }), [host, port]);
}

/** Records the address at which devices are paired, and tells the GM when it stops working. */
export function AddressChangeBanner(): ReactNode {
  const { campaign } = useWorkspace();
  const address = useHostAddress();
  const addresses = useLanAddresses() ?? [];
  const pairedAddress = useTableSession()?.pairedAddress ?? null;
  const saveTableSession = useCommand(updateTableSession);
  const openPairing = useOpenPairing();

  const hasChanged =
    address && pairedAddress && !isStillReachable(pairedAddress, address, addresses);
  const needsRecording = address !== null && !hasChanged && address.host !== pairedAddress?.host;
  useEffect(() => {
    if (needsRecording) saveTableSession({ pairedAddress: address });
  }, [saveTableSession, needsRecording, address]);
  if (!hasChanged) return null;

  return (
    <Banner
      icon={Network}
      color="warning"
      title="Your address has changed"
      lines={[
        `It is now ${formatHostAddress(address)}. Have everyone scan the code again, then reattach each device to its old row.`,
      ]}
    >
      <Button
        isCompact
        label="Dismiss"
        onPress={() => saveTableSession({ pairedAddress: address })}
      />
      {campaign && (
        <Button
          isCompact
          label="Show the code"
          variant="primary"
          style={commonStyles.grow}
          onPress={() => saveTableSession({ pairedAddress: address }, openPairing)}
        />
      )}
    </Banner>
  );
}
