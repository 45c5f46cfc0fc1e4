import type { PersonalDeviceProps } from '@tableside/ui/playerView';
import { LoadingState } from '@tableside/ui/primitives';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { reloadWhenReachable } from '../hostReachability.ts';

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
