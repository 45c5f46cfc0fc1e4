import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

export const ARCHIVE_PATH_PREFIX = 'exports/';

/** Streams an exported archive as a download. Only the file name of `encodedPath` is used. */
export async function serveArchive(
  dataDirectory: string,
  encodedPath: string,
  response: ServerResponse,
): Promise<void> {
  try {
    const fileName = path.basename(decodeURIComponent(encodedPath));
    const filePath = path.join(dataDirectory, ARCHIVE_PATH_PREFIX, fileName);
    response.writeHead(200, {
      'Content-Type': 'application/octet-stream',
      'Content-Length': (await stat(filePath)).size,
      'Content-Disposition': 'attachment',
    });
    await pipeline(createReadStream(filePath), response);
  } catch {
    // After the headers, a failed pipeline has destroyed the response.
    if (!response.headersSent) response.writeHead(404).end();
  }
}
