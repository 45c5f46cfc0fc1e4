import { App, type DeviceServices } from '@tableside/mobile/app';
import { Notice } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { createFakeBackend, FAKE_SIGN_IN_CODE } from './fakes/index.ts';
import { SampleCampaignButton } from './sampleCampaign/SampleCampaignButton.tsx';

const SLOTS = {
  campaignListFooter: <SampleCampaignButton />,
  backendNotice: (
    <Notice
      level="warning"
      message={`Development build: sign-in, AI and purchases are fakes. The sign-in code is ${FAKE_SIGN_IN_CODE}.`}
    />
  ),
};

export function DevApp({ deviceServices }: { deviceServices: DeviceServices }): ReactNode {
  const [services] = useState(() => ({
    ...deviceServices,
    ...createFakeBackend().createClients(deviceServices),
  }));
  return <App services={services} slots={SLOTS} />;
}
