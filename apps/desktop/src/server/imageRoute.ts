import type { ServerResponse } from 'node:http';
import { getImageMimeType, imagePathSchema } from '@tableside/core/images/imagePath';
import type { FileStore } from '@tableside/core/services';

/** Serves an imported image. Any other `relativePath`, such as the database's, gets a 404. */
export async function serveImage(
  fileStore: FileStore,
  relativePath: string,
  response: ServerResponse,
): Promise<void> {
  try {
    const bytes = await fileStore.readFile(imagePathSchema.parse(relativePath));
    response.writeHead(200, {
      'Content-Type': getImageMimeType(relativePath),
      // Each import gets a new random path, so the bytes at a path never change.
      'Cache-Control': 'private, max-age=86400, immutable',
      'X-Content-Type-Options': 'nosniff',
    });
    response.end(bytes);
  } catch {
    response.writeHead(404).end();
  }
}
