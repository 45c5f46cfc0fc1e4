import { reattachDevice } from '@tableside/core/sessionHost';
import {
  findSuggestedCandidate,
  formatDeviceName,
  listReattachCandidates,
  type PairedDevice,
} from '@tableside/core/tableSession';
import { formatTimeAgo } from '@tableside/core/text';
import { Button, IconBadge, ListRow, Row, Section, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Link from 'lucide-react-native/icons/link';
import Tv from 'lucide-react-native/icons/tv';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCommand, useCurrentTime } from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { DeviceAvatar } from '../DeviceAvatar.tsx';
import { RELATIVE_TIME_INTERVAL_MS, useCharacterLink, useConnectedIds } from '../sessionHooks.ts';
import { DeviceSheet } from './DeviceSheet.tsx';

const UNLINKED_SUBTITLES = { display: 'Display', player: 'Tap to link a character' };

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  withSuggestion: { borderRadius, backgroundColor: colors.activeSurface },
  suggestion: { padding: 8, paddingLeft: 12 },
  question: { flex: 1 },
}));

function DeviceRow({ device, onPress }: { device: PairedDevice; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const devices = useTableState((state) => state.devices);
  const connectedIds = useConnectedIds();
  const link = useCharacterLink(device.id);
  const now = useCurrentTime(RELATIVE_TIME_INTERVAL_MS);
  const runReattach = useCommand(reattachDevice);
  const isConnected = connectedIds.has(device.id);
  const suggestion = findSuggestedCandidate(
    device,
    listReattachCandidates(device, devices, connectedIds),
  );

  return (
    <View style={suggestion && styles.withSuggestion}>
      <ListRow
        title={formatDeviceName(device, devices)}
        subtitle={link?.characterName ?? UNLINKED_SUBTITLES[device.kind]}
        leading={<DeviceAvatar deviceId={device.id} kind={device.kind} />}
        trailing={
          <Text variant="caption" color={isConnected ? 'success' : 'warning'}>
            {isConnected ? 'Connected' : `Lost ${formatTimeAgo(device.lastSeenAt, now)}`}
          </Text>
        }
        onPress={onPress}
      />
      {suggestion && (
        <Row style={styles.suggestion}>
          <Text variant="caption" style={styles.question}>
            Is this “{formatDeviceName(suggestion, devices)}”, back after a new scan?
          </Text>
          <Button
            isCompact
            label="Reattach"
            variant="primary"
            icon={Link}
            onPress={() => runReattach({ newDeviceId: device.id, previousDeviceId: suggestion.id })}
          />
        </Row>
      )}
    </View>
  );
}

export function DeviceList(): ReactNode {
  const devices = useTableState((state) => state.devices);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const openedDevice = devices.find(({ id }) => id === openedId);

  return (
    <Section title="At the table">
      {devices.length === 0 && (
        <ListRow
          title="Nobody has joined yet"
          subtitle="The TV and your players’ phones will appear here."
          leading={<IconBadge icon={Tv} color="textMuted" />}
        />
      )}
      {devices.map((device) => (
        <DeviceRow key={device.id} device={device} onPress={() => setOpenedId(device.id)} />
      ))}
      {openedDevice && <DeviceSheet device={openedDevice} onClose={() => setOpenedId(null)} />}
    </Section>
  );
}
