import type { PairedDevice } from '@tableside/core/tableSession';
import { formatTimeAgo } from '@tableside/core/text';
import { IconBadge, ListRow, Section, Text } from '@tableside/ui/primitives';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import { useState, type ReactNode } from 'react';
import { useCurrentTime } from '../../../hooks/index.ts';
import { useConnectedDevices, useTableState } from '../../displayBar/tableHooks.ts';
import { DeviceSheet } from './DeviceSheet.tsx';

const REFRESH_INTERVAL_MS = 30_000;

export function DeviceList(): ReactNode {
  const devices = useTableState((state) => state.devices);
  const connectedDevices = useConnectedDevices();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const [openedDevice, setOpenedDevice] = useState<PairedDevice | null>(null);

  return (
    <Section title="At the table">
      {devices.length === 0 && (
        <ListRow
          title="Nobody has joined yet"
          subtitle="Scan the code with a phone, or open the address in the TV’s browser."
          leading={<IconBadge icon={Tv} color="textMuted" />}
        />
      )}
      {devices.map((device) => {
        const isConnected = connectedDevices.includes(device);
        const isDisplay = device.kind === 'display';
        return (
          <ListRow
            key={device.id}
            title={device.displayName}
            subtitle={isDisplay ? 'Display' : 'Player'}
            leading={<IconBadge icon={isDisplay ? Tv : Smartphone} />}
            trailing={
              <Text variant="caption" color={isConnected ? 'success' : 'warning'}>
                {isConnected ? 'Connected' : `Lost ${formatTimeAgo(device.lastSeenAt, now)}`}
              </Text>
            }
            onPress={() => setOpenedDevice(device)}
          />
        );
      })}
      {openedDevice && <DeviceSheet device={openedDevice} onClose={() => setOpenedDevice(null)} />}
    </Section>
  );
}
