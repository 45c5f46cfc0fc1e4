import { addExchange, describeRequest, type AssistantExchange } from '@tableside/core/assistant';
import type { AiRequest } from '@tableside/core/backendApi';
import { createId } from '@tableside/core/random';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type MutationState,
} from '@tanstack/react-query';
import { useActiveCampaign, useAppCore, useServices } from '../../hooks/index.ts';
import { useUnexpectedErrorReporter } from '../account/backendErrors.ts';
import { BACKEND_QUERY_KEY } from '../account/backendQueries.ts';

export interface AiFailure {
  request: AiRequest;
  error: Error;
  /** Sends the request again with the same `requestId`, so it is charged at most once. */
  retryRequest(): void;
}

interface AiRequestState {
  /** The campaign's running request, even if another screen sent it. */
  pendingRequest: AiRequest | undefined;
  /** The failure of the last request that this hook sent. */
  failure: AiFailure | null;
  /** The failure of the campaign's last request, even if the screen that sent it has closed. */
  campaignFailure: AiFailure | null;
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

  const mutation = useMutation({
    mutationKey,
    // A settled request stays in the cache until submitRequest removes it.
    gcTime: Infinity,
    async mutationFn(request: AiRequest) {
      const result = await aiClient.sendRequest(request);
      return runCommand(addExchange, { campaignId, requestText: describeRequest(request), result });
    },
    onError(requestError) {
      reportUnexpectedError(requestError);
      void queryClient.invalidateQueries({ queryKey: BACKEND_QUERY_KEY });
    },
  });
  const requestStates = useMutationState({
    filters: { mutationKey },
    select: ({ state }) => state as MutationState<AssistantExchange, Error, AiRequest>,
  });

  function submitRequest(request: AiRequest): void {
    const mutationCache = queryClient.getMutationCache();
    for (const previousMutation of mutationCache.findAll({ mutationKey })) {
      if (previousMutation.state.status !== 'pending') mutationCache.remove(previousMutation);
    }
    mutation.mutate(request, { onSuccess: (exchange) => onAnswer?.(exchange) });
  }

  function getFailure(state?: { variables?: AiRequest; error: Error | null }): AiFailure | null {
    if (!state?.error || !state.variables) return null;
    const { variables: request, error } = state;
    return { request, error, retryRequest: () => submitRequest(request) };
  }

  return {
    pendingRequest: requestStates.find(({ status }) => status === 'pending')?.variables,
    failure: getFailure(mutation),
    campaignFailure: getFailure(requestStates.at(-1)),
    sendRequest: (request) => submitRequest({ ...request, requestId: createId(random) }),
  };
}
