import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  parseBuildSettings,
  type BuildSettings,
} from '@tableside/core/backendClients/buildSettings';
import { BUILD_SETTINGS_PATH } from '../control/protocol.ts';
import {
  startControlServer,
  type ControlServerOptions,
  type DesktopServer,
} from './controlServer.ts';
import { createStaticFileHandler } from './staticFiles.ts';

export interface DesktopServerOptions extends ControlServerOptions {
  /** The output of `expo export`. */
  webDirectory: string;
  buildSettings?: BuildSettings;
}

/** The window can connect to no other host than the configured backend and Sentry. */
function createContentSecurityPolicy({ backend, sentryDsn }: BuildSettings): string {
  const origins = [backend?.url, sentryDsn].flatMap((url) => (url ? new URL(url).origin : []));
  return [
    "default-src 'self' blob: data:",
    ["connect-src 'self' blob: data:", ...origins].join(' '),
    // CanvasKit compiles WebAssembly, and Zod compiles its validators with `new Function`.
    "script-src 'self' 'unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export async function startDesktopServer(options: DesktopServerOptions): Promise<DesktopServer> {
  const { webDirectory, buildSettings = parseBuildSettings({}) } = options;
  if (!existsSync(path.join(webDirectory, 'index.html'))) {
    throw new Error(
      `webDirectory "${webDirectory}" has no index.html. Run "npm run build:desktop" first.`,
    );
  }

  const serveFile = createStaticFileHandler(webDirectory);
  const contentSecurityPolicy = createContentSecurityPolicy(buildSettings);
  return startControlServer(options, {
    handleRequest(request, response) {
      response.setHeader('Content-Security-Policy', contentSecurityPolicy);
      if (request.url !== BUILD_SETTINGS_PATH) return serveFile(request, response);
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(buildSettings));
    },
    handleUpgrade: (_request, socket) => socket.destroy(),
  });
}
