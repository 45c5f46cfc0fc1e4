import { parseInvitation, type HostAddress } from '@tableside/core/pairing';
import type { SessionClient } from '@tableside/core/sessionClient';
import { Sheet } from '@tableside/ui/layout';
import { Button, Notice } from '@tableside/ui/primitives';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { QrScannerPanel } from '../../components/QrScannerPanel.tsx';
import { TypedAddressSheet } from './TypedAddressSheet.tsx';

/** Unlike a browser, the app keeps its identity when the host's address changes. */
export function RescanButton({ client }: { client: SessionClient }): ReactNode {
  const [step, setStep] = useState<'closed' | 'scanning' | 'unrecognised' | 'typing'>('closed');

  function changeAddress({ host, port }: HostAddress): void {
    setStep('closed');
    client.changeAddress({ host, port });
  }

  function handleScan(text: string): void {
    const invitation = parseInvitation(text);
    if (invitation) changeAddress(invitation);
    else setStep('unrecognised');
  }

  return (
    <>
      <Button label="Scan the code again" icon={ScanLine} onPress={() => setStep('scanning')} />
      {(step === 'scanning' || step === 'unrecognised') && (
        <Sheet
          title="Scan the code again"
          subtitle="You keep your name and your messages"
          onClose={() => setStep('closed')}
        >
          {step === 'unrecognised' && (
            <Notice level="danger" message="That is not a Tableside code." />
          )}
          <QrScannerPanel onScan={handleScan} />
          <Button label="Type the address" icon={Keyboard} onPress={() => setStep('typing')} />
        </Sheet>
      )}
      {step === 'typing' && (
        <TypedAddressSheet
          initialTable={null}
          onSubmit={({ address }) => changeAddress(address)}
          onClose={() => setStep('scanning')}
        />
      )}
    </>
  );
}
