import { createUnavailableBackendClients } from '@tableside/core/backendClients';
import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './src/App.tsx';
import { createDeviceServices } from './src/platform/index.ts';

const services = { ...createDeviceServices(), ...createUnavailableBackendClients() };

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
