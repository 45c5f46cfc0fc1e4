import { concatBytes } from '@noble/hashes/utils.js';
import type { CancelTimer, TcpConnection, TcpConnectionHandlers } from '../services/index.ts';
import {
  createHttpRequestParser,
  type HttpRequestParser,
  type ParsedRequest,
} from './httpRequestParser.ts';
import { allowsBody, encodeResponseHead, HttpStatus } from './httpResponse.ts';
import { HEADER_TIMEOUT_MS, IDLE_TIMEOUT_MS, MAX_HEADER_BYTES } from './limits.ts';
import { createOutputQueue } from './outputQueue.ts';
import type { HttpResponse, LanServerOptions } from './types.ts';
import { serveWebSocket } from './webSocketConnection.ts';
import { encodeUpgradeResponse, findUpgradeErrorStatus } from './webSocketHandshake.ts';

type ConnectionState =
  | { kind: 'idle' }
  | { kind: 'reading'; parser: HttpRequestParser }
  | { kind: 'handling' | 'writing'; pipelinedBytes: Uint8Array }
  | { kind: 'upgraded'; webSocket: TcpConnectionHandlers };

/** Answers the requests on `connection` one at a time, until it closes or is upgraded. */
export function serveHttp(
  connection: TcpConnection,
  options: LanServerOptions,
): TcpConnectionHandlers {
  const { clock, errorReporter } = options;
  const output = createOutputQueue(connection, clock);
  let state: ConnectionState = { kind: 'idle' };
  let cancelTimeout: CancelTimer = clock.setTimer(() => output.end(), IDLE_TIMEOUT_MS);

  function rejectRequest(status: number): void {
    output.end(encodeResponseHead(status, { 'Content-Length': '0', Connection: 'close' }));
  }

  function upgradeConnection({ request, remainingBytes }: ParsedRequest): void {
    const errorStatus = findUpgradeErrorStatus(request);
    if (errorStatus !== null) return rejectRequest(errorStatus);

    output.write(encodeUpgradeResponse(request));
    const webSocket = serveWebSocket(connection.remoteAddress, output, options);
    state = { kind: 'upgraded', webSocket };
    webSocket.onData(remainingBytes);
  }

  function writeResponse(
    { request, shouldKeepAlive }: ParsedRequest,
    response: HttpResponse,
  ): void {
    const hasBody = allowsBody(response.status);
    output.write(
      encodeResponseHead(response.status, {
        ...response.headers,
        ...(hasBody && { 'Content-Length': String(response.body.length) }),
        Connection: shouldKeepAlive ? 'keep-alive' : 'close',
      }),
    );
    if (hasBody && request.method !== 'HEAD') output.write(response.body);
    if (!shouldKeepAlive) output.end();
  }

  async function answerRequest(parsedRequest: ParsedRequest): Promise<void> {
    state = { kind: 'handling', pipelinedBytes: parsedRequest.remainingBytes };
    try {
      writeResponse(parsedRequest, await options.handleRequest(parsedRequest.request));
    } catch (error) {
      errorReporter.report(error);
      rejectRequest(HttpStatus.internalServerError);
    }
    state = { ...state, kind: 'writing' };
    if (output.isWritable()) finishResponse();
  }

  function finishResponse(): void {
    if (state.kind !== 'writing') return;
    const { pipelinedBytes } = state;
    state = { kind: 'idle' };
    cancelTimeout = clock.setTimer(() => output.end(), IDLE_TIMEOUT_MS);
    receiveBytes(pipelinedBytes);
  }

  function readRequest(parser: HttpRequestParser, bytes: Uint8Array): void {
    const result = parser.parse(bytes);
    if (result.kind === 'incomplete') return;

    cancelTimeout();
    if (result.kind === 'invalid') rejectRequest(result.status);
    else if (result.isUpgrade) upgradeConnection(result);
    else void answerRequest(result);
  }

  function receiveBytes(bytes: Uint8Array): void {
    if (!output.isOpen() || bytes.length === 0) return;

    switch (state.kind) {
      case 'idle':
        cancelTimeout();
        cancelTimeout = clock.setTimer(
          () => rejectRequest(HttpStatus.requestTimeout),
          HEADER_TIMEOUT_MS,
        );
        state = { kind: 'reading', parser: createHttpRequestParser() };
        return readRequest(state.parser, bytes);
      case 'reading':
        return readRequest(state.parser, bytes);
      case 'handling':
      case 'writing':
        if (state.pipelinedBytes.length + bytes.length > MAX_HEADER_BYTES) return output.destroy();
        state.pipelinedBytes = concatBytes(state.pipelinedBytes, bytes);
        return;
      case 'upgraded':
        return state.webSocket.onData(bytes);
    }
  }

  output.setDrainListener(finishResponse);

  return {
    onData: receiveBytes,
    onClose() {
      cancelTimeout();
      output.dispose();
      if (state.kind === 'upgraded') state.webSocket.onClose();
    },
  };
}
