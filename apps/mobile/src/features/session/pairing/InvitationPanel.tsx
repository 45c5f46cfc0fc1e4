import { PROTOCOL_VERSION } from '@tableside/core/protocol';
import { issueSessionCode } from '@tableside/core/tableSession';
import { useToast } from '@tableside/ui/layout';
import { Button, Chip, Column, EmptyState, LoadingState, Row } from '@tableside/ui/primitives';
import Network from 'lucide-react-native/icons/network';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAppCore, useCommand, useWorkspace } from '../../../hooks/index.ts';
import { useTableSession } from '../sessionHooks.ts';
import { AddressSheet } from './AddressSheet.tsx';
import { InvitationCard } from './InvitationCard.tsx';
import { ReceiverSheet } from './ReceiverSheet.tsx';
import { useHostAddress } from './useHostAddress.ts';
import { useLanAddresses } from './useLanAddresses.ts';

const styles = StyleSheet.create({ chips: { rowGap: 0 } });

/** Shows how to join, or why nobody can. */
export function InvitationPanel(): ReactNode {
  const sessionHost = useAppCore().host;
  const { system } = useWorkspace();
  const listener = useStore(sessionHost.listenerStore);
  const tableSession = useTableSession();
  const addresses = useLanAddresses();
  const address = useHostAddress(addresses);
  const runIssueCode = useCommand(issueSessionCode);
  const showToast = useToast();
  const [isChoosingAddress, setIsChoosingAddress] = useState(false);
  const [isPairingReceiver, setIsPairingReceiver] = useState(false);

  if (listener.status === 'failed') {
    return (
      <EmptyState
        figure="unplugged"
        title="The table could not be opened"
        message="Check that Tableside is allowed to use the local network."
      >
        <Button
          label="Try again"
          variant="primary"
          icon={RefreshCw}
          onPress={() => void sessionHost.start()}
        />
      </EmptyState>
    );
  }
  if (listener.status !== 'listening' || !tableSession || !addresses) return <LoadingState />;

  const { sessionCode, hostPreference } = tableSession;
  const invitation = address && { v: PROTOCOL_VERSION, ...address, sessionCode, sys: system };

  function issueCode(): void {
    runIssueCode(undefined, () =>
      showToast({ message: 'The old code no longer works. Paired devices stay.' }),
    );
  }

  return (
    <Column gap={4}>
      {invitation === null ? (
        <EmptyState
          figure="aerial-signal"
          title="Join a local network or hotspot"
          message="Wi-Fi, Ethernet or this device’s own hotspot will do. No internet is needed."
        >
          <Button
            label="Choose an address"
            icon={Network}
            onPress={() => setIsChoosingAddress(true)}
          />
        </EmptyState>
      ) : (
        <>
          <InvitationCard invitation={invitation} />
          <Row wraps gap={6} style={styles.chips}>
            <Chip label="Pair a Raspberry Pi" onPress={() => setIsPairingReceiver(true)} />
            <Chip
              label="Address"
              aria-label="Change address"
              onPress={() => setIsChoosingAddress(true)}
            />
            <Chip label="New code" onPress={issueCode} />
          </Row>
        </>
      )}
      {isPairingReceiver && invitation && (
        <ReceiverSheet invitation={invitation} onClose={() => setIsPairingReceiver(false)} />
      )}
      {isChoosingAddress && (
        <AddressSheet
          addresses={addresses}
          preference={hostPreference}
          onClose={() => setIsChoosingAddress(false)}
        />
      )}
    </Column>
  );
}
