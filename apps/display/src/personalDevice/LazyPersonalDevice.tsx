import { RETRY_DELAY_MS } from '@tableside/core/sessionClient';
import type { PersonalDeviceProps } from '@tableside/ui/playerView';
import { LoadingState } from '@tableside/ui/primitives';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { probeHost } from '../probingSocketClient.ts';

/** A browser remembers that a module has failed to load, so only a reload requests it again. */
async function reloadWhenReachable(): Promise<void> {
  do {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  } while (!(await probeHost()));
  location.reload();
}

/** A table display never downloads the chat and the other pages of a personal device. */
export function LazyPersonalDevice(props: PersonalDeviceProps): ReactNode {
  const [deviceModule, setDeviceModule] = useState<{
    default: ComponentType<PersonalDeviceProps>;
  }>();
  useEffect(() => {
    import('./BrowserPersonalDevice.tsx').then(setDeviceModule, reloadWhenReachable);
  }, []);
  return deviceModule ? <deviceModule.default {...props} /> : <LoadingState />;
}
