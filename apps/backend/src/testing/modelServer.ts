import type { Socket } from 'node:net';
import { startJsonServer, type JsonResponse } from './httpServer.ts';
import { createDefaultAnswer, type AnswerSchema } from './modelAnswers.ts';

interface ModelRequest {
  messages: { content: unknown }[];
  response_format: { json_schema: { schema: AnswerSchema } };
  socket: Socket;
}

/** A stand-in for an OpenAI-compatible server. By default it answers at once. */
export interface ModelServer {
  url: string;
  requests: ModelRequest[];
  /** Sends `response` to every later request. Null restores the default answers. */
  setResponse(response: JsonResponse | null): void;
  /** Delays the responses to later requests until the returned function is called. */
  holdResponses(): () => void;
}

export function createCompletion(answer: unknown, finishReason = 'stop'): JsonResponse {
  const message = { role: 'assistant', content: JSON.stringify(answer) };
  return { body: { choices: [{ finish_reason: finishReason, message }] } };
}

export async function startModelServer(): Promise<ModelServer> {
  const requests: ModelRequest[] = [];
  let fixedResponse: JsonResponse | null = null;
  let release: Promise<void> | undefined;

  const url = await startJsonServer(async ({ url: path, socket }, bodyText) => {
    if (path !== '/v1/chat/completions') return { status: 404, body: {} };
    const request: ModelRequest = { ...JSON.parse(bodyText), socket };
    requests.push(request);
    await release;
    const { schema } = request.response_format.json_schema;
    return fixedResponse ?? createCompletion(createDefaultAnswer(schema));
  });

  return {
    url: url.href,
    requests,
    setResponse: (response) => (fixedResponse = response),
    holdResponses() {
      const { promise, resolve } = Promise.withResolvers<void>();
      release = promise;
      return resolve;
    },
  };
}
