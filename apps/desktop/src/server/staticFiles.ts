import path from 'node:path';
import sirv, { type RequestHandler } from 'sirv';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..', '..');

/** The page template and the files that it links to. */
export const PUBLIC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'public');
/** The output of `npm run build`. */
export const WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

export function createStaticFileHandler(directory: string): RequestHandler {
  // With `dev`, sirv looks up each file on request, so a rebuild does not crash a running process.
  return sirv(directory, { dev: true, etag: true });
}
