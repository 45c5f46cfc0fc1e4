import { formatHostAddress, formatInvitationUrl, type Invitation } from '../pairing/index.ts';
import type { Clock, SocketClient } from '../services/index.ts';
import {
  parsePairingReply,
  type PairingResult,
  type ReceiverInvitation,
} from './receiverProtocol.ts';

/** Longer than the receiver's own attempts to reach the host. */
const REPLY_TIMEOUT_MS = 12_000;

export type PairReceiverResult = PairingResult | 'receiverUnreachable';

/** Sends the table's `invitation` to a receiver, and resolves once it has joined or failed to. */
export function pairReceiver(
  { socketClient, clock }: { socketClient: SocketClient; clock: Clock },
  { address, receiverCode }: ReceiverInvitation,
  invitation: Invitation,
): Promise<PairReceiverResult> {
  const request = { receiverCode, invitationUrl: formatInvitationUrl(invitation) };

  return new Promise((resolve) => {
    const cancelTimeout = clock.setTimer(() => finishPairing(null), REPLY_TIMEOUT_MS);
    const socket = socketClient.connect(`ws://${formatHostAddress(address)}/socket`, {
      onOpen: () => socket.send(JSON.stringify(request)),
      onMessage: (data) => finishPairing(typeof data === 'string' ? parsePairingReply(data) : null),
      onClose: () => finishPairing(null),
    });

    function finishPairing(result: PairingResult | null): void {
      cancelTimeout();
      socket.close();
      resolve(result ?? 'receiverUnreachable');
    }
  });
}
