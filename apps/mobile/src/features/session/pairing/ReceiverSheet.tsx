import type { Invitation } from '@tableside/core/pairing';
import {
  DEFAULT_RECEIVER_PORT,
  pairReceiver,
  parseReceiverUrl,
  type PairReceiverResult,
  type ReceiverInvitation,
} from '@tableside/core/receiverPairing';
import { Sheet, useToast } from '@tableside/ui/layout';
import { Button, LoadingState, Notice } from '@tableside/ui/primitives';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState, type ReactNode } from 'react';
import { QrScannerPanel } from '../../../components/QrScannerPanel.tsx';
import { useServices } from '../../../hooks/index.ts';
import { LocalNetworkNotice } from '../../playerMode/LocalNetworkNotice.tsx';
import { TypedAddressSheet, type TableAddress } from '../../playerMode/TypedAddressSheet.tsx';

type Failure = Exclude<PairReceiverResult, 'paired'> | 'unrecognised';

const FAILURE_MESSAGES: Record<Failure, string> = {
  unrecognised: 'That is not a receiver’s QR code.',
  wrongCode: 'That is not the code on the TV. Check it and try again.',
  tooManyAttempts: 'Too many wrong codes. Wait a minute, then try again.',
  receiverUnreachable:
    'Can’t reach the receiver. Check its address, and that you are both on the same network.',
  hostUnreachable:
    'The receiver can’t reach this device. Use “Address” to pick the network that it is on.',
  tableFull: 'This table is full. Remove a device first.',
  versionMismatch: 'The receiver runs a different version of Tableside. Update it.',
};

interface ReceiverSheetProps {
  invitation: Invitation;
  onClose: () => void;
}

/** Pairs a TV computer that has no keyboard or camera. */
export function ReceiverSheet({ invitation, onClose }: ReceiverSheetProps): ReactNode {
  const services = useServices();
  const showToast = useToast();
  const [step, setStep] = useState<'scanning' | 'typing' | 'pairing'>('scanning');
  const [failure, setFailure] = useState<Failure | null>(null);
  const [typedValues, setTypedValues] = useState<TableAddress | null>(null);
  // The camera reports a code on every frame, and can do so again before `step` has changed.
  const isPairing = useRef(false);

  async function submitReceiver(receiver: ReceiverInvitation | null): Promise<void> {
    if (receiver === null) return setFailure('unrecognised');
    if (isPairing.current) return;
    isPairing.current = true;
    setStep('pairing');
    const result = await pairReceiver(services, receiver, invitation);
    isPairing.current = false;
    setStep('scanning');
    if (result !== 'paired') return setFailure(result);
    showToast({ message: 'The TV has joined the table.' });
    onClose();
  }

  if (step === 'typing') {
    return (
      <TypedAddressSheet
        initialTable={typedValues}
        defaultPort={DEFAULT_RECEIVER_PORT}
        onSubmit={(values) => {
          setTypedValues(values);
          void submitReceiver({ address: values.address, receiverCode: values.sessionCode });
        }}
        onClose={() => setStep('scanning')}
      />
    );
  }

  return (
    <Sheet
      title="Pair a Raspberry Pi"
      subtitle="Or any computer that runs the Tableside receiver. Scan the code on its screen."
      onClose={onClose}
    >
      {step === 'pairing' ? (
        <LoadingState message="Pairing the TV…" />
      ) : (
        <>
          {failure === null ? (
            <QrScannerPanel onScan={(text) => void submitReceiver(parseReceiverUrl(text))} />
          ) : (
            <>
              <Notice level="danger" message={FAILURE_MESSAGES[failure]} />
              {failure === 'receiverUnreachable' && <LocalNetworkNotice />}
              <Button label="Scan again" variant="primary" onPress={() => setFailure(null)} />
            </>
          )}
          <Button label="Type the address" icon={Keyboard} onPress={() => setStep('typing')} />
        </>
      )}
    </Sheet>
  );
}
