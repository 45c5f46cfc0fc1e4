import { addExchange, describeRequest, type AssistantExchange } from '@tableside/core/assistant';
import type { AiRequest } from '@tableside/core/backendApi';
import { createId } from '@tableside/core/random';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useActiveCampaign, useAppCore, useServices } from '../../hooks/index.ts';
import { BACKEND_QUERY_KEY, useUnexpectedErrorReporter } from '../account/backendQueries.ts';

export interface AiFailure {
  request: AiRequest;
  error: Error;
  /** Sends the request again with the same `requestId`, so it is charged at most once. */
  retryRequest(): void;
}

interface AiRequestState {
  /** The campaign's running request, even if another screen sent it. */
  pendingRequest: AiRequest | undefined;
  failure: AiFailure | null;
  sendRequest(request: AiRequest): void;
}

/** Every result is stored in the chat, so leaving the screen loses nothing that was paid for. */
export function useAiRequest(onAnswer?: (exchange: AssistantExchange) => void): AiRequestState {
  const { aiClient, random } = useServices();
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const queryClient = useQueryClient();
  const reportUnexpectedError = useUnexpectedErrorReporter();
  const mutationKey = ['aiRequest', campaignId];

  const { mutate, isError, error, variables } = useMutation({
    mutationKey,
    async mutationFn(request: AiRequest) {
      const result = await aiClient.sendRequest(request);
      return runCommand(addExchange, { campaignId, requestText: describeRequest(request), result });
    },
    onError(requestError) {
      reportUnexpectedError(requestError);
      void queryClient.invalidateQueries({ queryKey: BACKEND_QUERY_KEY });
    },
  });
  const [pendingRequest] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as AiRequest,
  });

  const submitRequest = (request: AiRequest): void =>
    mutate(request, { onSuccess: (exchange) => onAnswer?.(exchange) });

  return {
    pendingRequest,
    failure: isError
      ? { request: variables, error, retryRequest: () => submitRequest(variables) }
      : null,
    sendRequest: (request) => submitRequest({ ...request, requestId: createId(random) }),
  };
}
