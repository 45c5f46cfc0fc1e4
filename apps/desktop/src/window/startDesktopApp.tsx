import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { DeviceServices } from '@tableside/mobile/app';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { CONTROL_SOCKET_PATH, ControlCloseCode, SECRET_PARAMETER } from '../control/protocol.ts';
import { createDeviceServices } from '../platform/deviceServices.ts';
import { connectProcessRpc } from '../platform/processRpc.ts';
import { ConnectionBoundary } from './ConnectionBoundary.tsx';
import { loadLaunchSecret, reloadOnNewLaunchUrl } from './launchSecret.ts';
import { preloadStatusFonts, showStatusPage, type WindowStatus } from './statusPage.ts';

export interface RootProps {
  deviceServices: DeviceServices;
}

type ImportRoot = () => Promise<ComponentType<RootProps>>;

const STATUS_BY_CLOSE_CODE: Record<number, WindowStatus> = {
  [ControlCloseCode.alreadyOpen]: 'alreadyOpen',
  [ControlCloseCode.invalidSecret]: 'invalidSecret',
};

function openControlSocket(secret: string): WebSocket {
  const query = new URLSearchParams({ [SECRET_PARAMETER]: secret });
  const socket = new WebSocket(`ws://${location.host}${CONTROL_SOCKET_PATH}?${query}`);
  socket.addEventListener('close', ({ code }) =>
    showStatusPage(STATUS_BY_CLOSE_CODE[code] ?? 'stopped'),
  );

  // A page in the back/forward cache is frozen, so it must not remain the active window.
  window.addEventListener('pagehide', () => socket.close());
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted) location.reload();
  });
  return socket;
}

async function renderRoot(importRoot: ImportRoot): Promise<void> {
  const secret = loadLaunchSecret();
  const socket = openControlSocket(secret);
  const [rpc] = await Promise.all([
    connectProcessRpc(socket),
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ]);
  if (!rpc) return;

  const deviceServices = createDeviceServices(rpc, secret);
  const Root = await importRoot();
  registerRootComponent(() => (
    <ConnectionBoundary socket={socket}>
      <Root deviceServices={deviceServices} />
    </ConnectionBoundary>
  ));
}

/** Calls `importRoot` after CanvasKit has loaded, because Skia reads it at import time. */
export async function startDesktopApp(importRoot: ImportRoot): Promise<void> {
  preloadStatusFonts();
  reloadOnNewLaunchUrl();
  try {
    await renderRoot(importRoot);
  } catch (error) {
    console.error(error);
    showStatusPage('failed');
  }
}
