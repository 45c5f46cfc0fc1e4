import { createDeviceServices } from '@tableside/mobile/platform';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { DevApp } from './DevApp.tsx';

const deviceServices = createDeviceServices();

function Root(): ReactElement {
  return <DevApp deviceServices={deviceServices} />;
}

registerRootComponent(Root);
