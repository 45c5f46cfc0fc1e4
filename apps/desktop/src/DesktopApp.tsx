import {
  createCheckoutStore,
  createHttpBackendClients,
  type BuildSettings,
} from '@tableside/core/backendClients';
import { App, type DeviceServices, type Services } from '@tableside/mobile/app';
import { useMemo, type ComponentType } from 'react';
import { BUILD_SETTINGS_PATH } from './control/protocol.ts';
import { openPaymentPage } from './platform/paymentPage.ts';
import type { RootProps } from './window/startDesktopApp.tsx';

function addBackendClients(services: DeviceServices, buildSettings: BuildSettings): Services {
  return {
    ...services,
    ...createHttpBackendClients(services, buildSettings, (callApi) =>
      createCheckoutStore(callApi, services.secureStore, openPaymentPage),
    ),
  };
}

export async function loadDesktopApp(): Promise<ComponentType<RootProps>> {
  const buildSettings = (await (await fetch(BUILD_SETTINGS_PATH)).json()) as BuildSettings;
  const { sentryDsn } = buildSettings;
  const sentryReporter = sentryDsn
    ? (await import('./platform/sentryReporter.ts')).startSentryReporter(sentryDsn)
    : null;

  return function DesktopApp({ deviceServices }) {
    const services = useMemo(() => {
      const errorReporter = sentryReporter ?? deviceServices.errorReporter;
      return addBackendClients({ ...deviceServices, errorReporter }, buildSettings);
    }, [deviceServices]);
    return <App services={services} />;
  };
}
