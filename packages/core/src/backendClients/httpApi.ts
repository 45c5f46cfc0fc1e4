import {
  AI_TIMEOUT_MS,
  BackendError,
  ENDPOINTS,
  errorResponseSchema,
  type ApiRequest,
  type ApiResponse,
  type CallApi,
  type EndpointName,
} from '../backendApi/index.ts';
import type { Clock } from '../services/index.ts';

interface RequestOptions {
  method: string;
  headers: Record<string, string>;
  body: string | undefined;
}

// React Native, Node and browsers all define these globals; core compiles without their type libraries.
declare function fetch(
  url: string,
  options: RequestOptions & { signal: unknown },
): Promise<{ ok: boolean; json(): Promise<unknown> }>;
declare class AbortController {
  signal: unknown;
  abort(): void;
}

const REQUEST_TIMEOUT_MS = 20_000;
/** Includes the time to upload a photo. */
const AI_REQUEST_TIMEOUT_MS = AI_TIMEOUT_MS + REQUEST_TIMEOUT_MS;

export function createHttpApi(backendUrl: string, clock: Clock): CallApi {
  async function fetchJson(
    path: string,
    options: RequestOptions,
    timeoutMs: number,
  ): Promise<{ isSuccess: boolean; body: unknown }> {
    const controller = new AbortController();
    const cancelTimer = clock.setTimer(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(backendUrl + path, { ...options, signal: controller.signal });
      return { isSuccess: response.ok, body: await response.json() };
    } catch (cause) {
      throw new BackendError('unreachable', { cause });
    } finally {
      cancelTimer();
    }
  }

  return async <Name extends EndpointName>(
    name: Name,
    request: ApiRequest<Name>,
    sessionToken?: string,
  ) => {
    const { method, path, response: responseSchema } = ENDPOINTS[name];
    const headers = {
      ...(request !== undefined && { 'Content-Type': 'application/json' }),
      ...(sessionToken !== undefined && { Authorization: `Bearer ${sessionToken}` }),
    };
    const { isSuccess, body } = await fetchJson(
      path,
      { method, headers, body: JSON.stringify(request) },
      name === 'runAi' ? AI_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );

    // A body of another shape comes from a proxy or a captive portal, not from the backend.
    if (!isSuccess) {
      throw new BackendError(errorResponseSchema.safeParse(body).data?.error ?? 'unreachable');
    }
    const { data, error } = responseSchema.safeParse(body);
    if (error) throw new BackendError('unreachable', { cause: error });
    return data as ApiResponse<Name>;
  };
}
