import { parseInvitation } from '@tableside/core/pairing';
import type { SessionClient } from '@tableside/core/sessionClient';
import { Sheet } from '@tableside/ui/layout';
import { Button, Notice } from '@tableside/ui/primitives';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { QrScannerPanel } from '../../components/QrScannerPanel.tsx';

/** Unlike a browser, the app keeps its identity when the host's address changes. */
export function RescanButton({ client }: { client: SessionClient }): ReactNode {
  const [step, setStep] = useState<'closed' | 'scanning' | 'unrecognised'>('closed');

  function handleScan(text: string): void {
    const invitation = parseInvitation(text);
    setStep(invitation ? 'closed' : 'unrecognised');
    if (invitation) client.changeAddress({ host: invitation.host, port: invitation.port });
  }

  return (
    <>
      <Button label="Scan the code again" icon={ScanLine} onPress={() => setStep('scanning')} />
      {step !== 'closed' && (
        <Sheet
          title="Scan the code again"
          subtitle="You keep your name and your messages"
          onClose={() => setStep('closed')}
        >
          {step === 'unrecognised' && (
            <Notice level="danger" message="That is not a Tableside code." />
          )}
          <QrScannerPanel onScan={handleScan} />
        </Sheet>
      )}
    </>
  );
}
