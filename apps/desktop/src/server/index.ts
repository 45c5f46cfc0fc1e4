export { runDesktopCommand, type DesktopCommandOptions } from './desktopCommand.ts';
export {
  startControlServer,
  type ControlServerOptions,
  type DesktopServer,
  type WebHandler,
} from './controlServer.ts';
export { startDesktopServer, type DesktopServerOptions } from './desktopServer.ts';
export * from './staticFiles.ts';
