import { formatHostAddress, isStillReachable } from '@tableside/core/pairing';
import { updateTableSession } from '@tableside/core/tableSession';
import { Button, commonStyles } from '@tableside/ui/primitives';
import Network from 'lucide-react-native/icons/network';
import { useEffect, type ReactNode } from 'react';
import { useCommand, useWorkspace } from '../../../hooks/index.ts';
import { Banner } from '../Banner.tsx';
import { useOpenPairing, useTableSession } from '../sessionHooks.ts';
import { useHostAddress } from './useHostAddress.ts';
import { useLanAddresses } from './useLanAddresses.ts';

/** Records the address at which devices are paired, and tells the GM when it stops working. */
export function AddressChangeBanner(): ReactNode {
  const { campaign } = useWorkspace();
  const lanAddresses = useLanAddresses();
  const address = useHostAddress(lanAddresses);
  const tableSession = useTableSession();
  const saveTableSession = useCommand(updateTableSession);
  const openPairing = useOpenPairing();

  useEffect(() => {
    if (address && tableSession?.pairedAddress === null)
      saveTableSession({ pairedAddress: address });
  }, [saveTableSession, tableSession, address]);

  if (!address || !lanAddresses || !tableSession?.pairedAddress) return null;
  if (isStillReachable(tableSession.pairedAddress, address, lanAddresses)) return null;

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
