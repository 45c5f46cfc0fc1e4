import { parseBuildSettings } from '@tableside/core/backendClients/buildSettings';
import envPaths from 'env-paths';
import { runDesktopCommand } from './desktopCommand.ts';
import { startDesktopServer } from './desktopServer.ts';
import { WEB_DIRECTORY } from './staticFiles.ts';

await runDesktopCommand({
  defaultDataDirectory: envPaths('Tableside', { suffix: '' }).data,
  defaultPort: 4746,
  startServer: (options) =>
    startDesktopServer({
      ...options,
      webDirectory: WEB_DIRECTORY,
      buildSettings: parseBuildSettings(process.env),
    }),
});
