import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  startControlServer,
  type ControlServerOptions,
  type DesktopServer,
} from './controlServer.ts';
import { createStaticFileHandler } from './staticFiles.ts';

export interface DesktopServerOptions extends ControlServerOptions {
  /** The output of `expo export`. */
  webDirectory: string;
}

const CONTENT_SECURITY_POLICY = [
  "default-src 'self' blob: data:",
  // CanvasKit compiles WebAssembly, and Zod compiles its validators with `new Function`.
  "script-src 'self' 'unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "frame-ancestors 'none'",
].join('; ');

export async function startDesktopServer(options: DesktopServerOptions): Promise<DesktopServer> {
  const { webDirectory } = options;
  if (!existsSync(path.join(webDirectory, 'index.html'))) {
    throw new Error(`webDirectory "${webDirectory}" has no index.html. Run "npm run build" first.`);
  }

  const serveFile = createStaticFileHandler(webDirectory);
  return startControlServer(options, {
    handleRequest(request, response) {
      response.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY);
      serveFile(request, response);
    },
    handleUpgrade: (_request, socket) => socket.destroy(),
  });
}
