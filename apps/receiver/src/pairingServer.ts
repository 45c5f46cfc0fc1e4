import {
  CloseCode,
  startLanServer,
  type HttpResponse,
  type WebSocketConnection,
  type WebSocketHandlers,
} from '@tableside/core/lanServer';
import type { Invitation } from '@tableside/core/pairing';
import { HEARTBEAT_TIMEOUT_MS, WRONG_CODE_RATE_LIMIT } from '@tableside/core/protocol';
import {
  parsePairingRequest,
  type PairingRequest,
  type PairingResult,
} from '@tableside/core/receiverPairing';
import type { TcpListener } from '@tableside/core/services';
import { createRateLimiter } from '@tableside/core/timing';
import type { ReceiverServices } from './services.ts';

const MAX_REQUEST_BYTES = 1024;

/** What someone sees who scans the receiver's QR code with a camera app. */
const HELP_RESPONSE: HttpResponse = {
  status: 200,
  headers: { 'Content-Type': 'text/plain; charset=utf-8' },
  body: Buffer.from(
    'This is a Tableside receiver. In the GM’s app, open Session and tap “Pair a Raspberry Pi”.',
  ),
};

interface PairingHandlers {
  /** Returns null while no code is on screen. */
  getReceiverCode(): string | null;
  acceptInvitation(invitation: Invitation): Promise<PairingResult>;
}

/** Accepts one pairing request on each connection, and only with the code that is on screen. */
export function startPairingServer(
  port: number,
  services: ReceiverServices,
  handlers: PairingHandlers,
): Promise<TcpListener> {
  const { clock, errorReporter } = services;
  const wrongCodeLimiter = createRateLimiter(clock, WRONG_CODE_RATE_LIMIT);

  async function handleRequest(
    request: PairingRequest,
    remoteAddress: string,
  ): Promise<PairingResult> {
    if (wrongCodeLimiter.isExhausted(remoteAddress)) return 'tooManyAttempts';
    if (request.receiverCode === handlers.getReceiverCode()) {
      return handlers.acceptInvitation(request.invitation);
    }
    wrongCodeLimiter.recordEvent(remoteAddress);
    return 'wrongCode';
  }

  function acceptWebSocket(connection: WebSocketConnection): WebSocketHandlers {
    let hasReceivedRequest = false;
    const cancelTimeout = clock.setTimer(
      () => connection.close(CloseCode.goingAway),
      HEARTBEAT_TIMEOUT_MS,
    );
    return {
      onMessage(data) {
        const request = typeof data === 'string' ? parsePairingRequest(data) : null;
        if (request === null || hasReceivedRequest)
          return connection.close(CloseCode.invalidPayload);
        hasReceivedRequest = true;
        void handleRequest(request, connection.remoteAddress)
          .then((result) => connection.send(JSON.stringify({ result })), errorReporter.report)
          .finally(() => connection.close(CloseCode.normal));
      },
      onDrain() {},
      onClose: cancelTimeout,
    };
  }

  return startLanServer({
    ...services,
    preferredPort: port,
    maxMessageBytes: MAX_REQUEST_BYTES,
    handleRequest: async () => HELP_RESPONSE,
    acceptWebSocket,
  });
}
