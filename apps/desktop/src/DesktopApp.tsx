import { createUnavailableBackendClients } from '@tableside/core/backendClients';
import { App } from '@tableside/mobile/app';
import { useMemo, type ReactElement } from 'react';
import type { RootProps } from './window/startDesktopApp.tsx';

export function DesktopApp({ deviceServices }: RootProps): ReactElement {
  const services = useMemo(
    () => ({ ...deviceServices, ...createUnavailableBackendClients() }),
    [deviceServices],
  );
  return <App services={services} />;
}
