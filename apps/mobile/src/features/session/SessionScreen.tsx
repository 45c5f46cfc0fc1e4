import { formatCount } from '@tableside/core/text';
import { Screen } from '@tableside/ui/layout';
import type { ReactNode } from 'react';
import { useConnectedDevices } from '../displayBar/tableHooks.ts';
import { PairingSegment } from './pairing/PairingSegment.tsx';

export function SessionScreen(): ReactNode {
  const connectedCount = useConnectedDevices().length;
  return (
    <Screen title="Session" subtitle={`${formatCount(connectedCount, 'device')} connected`}>
      <PairingSegment />
    </Screen>
  );
}
