import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';

class HttpStatusError extends Error {
  readonly code: number | undefined;

  constructor(statusCode: number | undefined) {
    super(`statusCode is ${statusCode}, expected 200`);
    this.code = statusCode;
  }
}

/** Returns the text of a 200 response. Uses node:http, which takes less CPU time than `fetch`. */
export async function postJson(
  url: URL,
  body: object,
  options: { headers: OutgoingHttpHeaders; signal: AbortSignal },
): Promise<string> {
  const transport = url.protocol === 'https:' ? https : http;
  const headers = { ...options.headers, 'Content-Type': 'application/json' };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    transport
      .request(url, { method: 'POST', headers, signal: options.signal }, resolve)
      .on('error', reject)
      .end(JSON.stringify(body));
  });
  const responseText = await readText(response);
  if (response.statusCode !== 200) throw new HttpStatusError(response.statusCode);
  return responseText;
}
