import { createHttpBackendClients } from '@tableside/core/backendClients';
import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './src/App.tsx';
import { readBuildSettings } from './src/platform/buildSettings.ts';
import { createDeviceServices } from './src/platform/index.ts';
import { createPurchaseStore } from './src/platform/purchaseStore.ts';

const buildSettings = readBuildSettings();
const deviceServices = createDeviceServices(buildSettings.sentryDsn);
const services = {
  ...deviceServices,
  ...createHttpBackendClients(deviceServices, buildSettings, createPurchaseStore),
};

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
