import { storeReadyAnswer } from '../breaks/index.ts';
import { storeInitiativeAnswer } from '../characterLinks/index.ts';
import type { PlayerRequest, RequestResult } from '../protocol/index.ts';
import { createChatReceiver } from './chatReceiver.ts';
import type { HostContext } from './hostContext.ts';

export type HandlePlayerRequest = (
  request: PlayerRequest,
  senderName: string,
) => Promise<RequestResult>;

/** Every request is idempotent, because a client repeats it until it is acknowledged. */
export function createRequestHandler(context: HostContext, deviceId: string): HandlePlayerRequest {
  const { services, tableStore, runCommand, safetySignalLog } = context;
  const chatReceiver = createChatReceiver(context, deviceId);

  const executeRequest: HandlePlayerRequest = async (request, senderName) => {
    switch (request.t) {
      case 'image.chunk':
        return chatReceiver.receiveChunk(request);
      case 'msg':
        return chatReceiver.receiveMessage(request);
      case 'xcard':
        // The GM sees the signal even if it cannot be stored.
        await safetySignalLog
          .addSignal({ id: request.id, deviceId, senderName, sentAt: services.clock.now() })
          .catch(services.errorReporter.report);
        return 'accepted';
      case 'ready': {
        const status = request.ok ? 'ready' : 'notYet';
        await runCommand(storeReadyAnswer, { breakId: request.breakId, deviceId, status });
        return 'accepted';
      }
      case 'initiative': {
        const campaignId = tableStore.getState().campaign?.id;
        if (campaignId === undefined) return 'accepted';
        const { requestId, initiative } = request;
        await runCommand(storeInitiativeAnswer, { campaignId, deviceId, requestId, initiative });
        return 'accepted';
      }
    }
  };

  return (request, senderName) =>
    executeRequest(request, senderName).catch((error: unknown) => {
      services.errorReporter.report(error);
      return 'retry';
    });
}
