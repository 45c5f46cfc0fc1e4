import { parseInvitation, type DeviceProfile } from '@tableside/core/pairing';
import { PROTOCOL_VERSION } from '@tableside/core/protocol';
import type { PairedState, SessionClient, SessionState } from '@tableside/core/sessionClient';
import { MAX_COLUMN_WIDTH, Screen, ScrollArea, Sheet } from '@tableside/ui/layout';
import { JOIN_FAILURE_MESSAGES, ProfileForm } from '@tableside/ui/playerView';
import { Button, IconButton, LoadingState, Notice } from '@tableside/ui/primitives';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { QrScannerPanel } from '../../components/QrScannerPanel.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { HardwareBackHandler } from './HardwareBackHandler.tsx';
import { LocalNetworkNotice } from './LocalNetworkNotice.tsx';
import { TypedAddressSheet, type TableAddress } from './TypedAddressSheet.tsx';

interface JoinScreenProps {
  client: SessionClient;
  state: Exclude<SessionState, PairedState>;
}

export function JoinScreen({ client, state }: JoinScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const [step, setStep] = useState<'scan' | 'typeAddress' | 'profile'>('scan');
  const [table, setTable] = useState<TableAddress | null>(null);
  const [playerName, setPlayerName] = useState('');
  const [scanError, setScanError] = useState<string | null>(null);

  function selectTable(nextTable: TableAddress): void {
    setScanError(null);
    setTable(nextTable);
    setStep('profile');
  }

  function handleScan(text: string): void {
    if (step !== 'scan') return;
    const invitation = parseInvitation(text);
    if (invitation === null) return setScanError('That is not a Tableside code.');
    if (invitation.v !== PROTOCOL_VERSION)
      return setScanError(JOIN_FAILURE_MESSAGES.versionMismatch);

    const { host, port, sessionCode } = invitation;
    selectTable({ address: { host, port }, sessionCode });
  }

  function joinTable(profile: DeviceProfile): void {
    if (profile.kind === 'player') setPlayerName(profile.displayName);
    setStep('scan');
    if (table) client.join({ ...table, profile });
  }

  if (state.status === 'joining') {
    return (
      <Screen title="Join a table" maxWidth={MAX_COLUMN_WIDTH}>
        <HardwareBackHandler onBack={client.leave} />
        <ScrollArea>
          <LoadingState message="Joining the table…" />
          <Button label="Cancel" onPress={client.leave} />
        </ScrollArea>
      </Screen>
    );
  }

  const errorMessage = scanError ?? (state.failure && JOIN_FAILURE_MESSAGES[state.failure]);
  const isSignedOut = scanError === null && state.failure === 'notPaired';
  return (
    <Screen
      title="Join a table"
      subtitle="Scan the code on the GM’s Session tab"
      maxWidth={MAX_COLUMN_WIDTH}
      actions={
        <IconButton
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScrollArea gap={8}>
        {errorMessage !== null && (
          <Notice level={isSignedOut ? 'info' : 'danger'} message={errorMessage} />
        )}
        {state.failure === 'unreachable' && <LocalNetworkNotice />}
        <QrScannerPanel onScan={handleScan} />
        <Button label="Type the address" icon={Keyboard} onPress={() => setStep('typeAddress')} />
      </ScrollArea>
      {step === 'typeAddress' && (
        <TypedAddressSheet
          initialTable={table}
          onSubmit={selectTable}
          onClose={() => setStep('scan')}
        />
      )}
      {step === 'profile' && (
        <Sheet title="Who is joining?" onClose={() => setStep('scan')}>
          <ProfileForm initialName={playerName} onSubmit={joinTable} />
        </Sheet>
      )}
    </Screen>
  );
}
