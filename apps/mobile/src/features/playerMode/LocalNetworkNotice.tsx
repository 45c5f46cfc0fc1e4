import { Notice } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

/** iOS reports a refused Local Network permission only as a failed connection. */
export function LocalNetworkNotice(): ReactNode {
  if (Platform.OS !== 'ios') return null;
  return (
    <Notice message="Tableside also needs Local Network access. You can allow it in Settings, under Privacy & Security." />
  );
}
