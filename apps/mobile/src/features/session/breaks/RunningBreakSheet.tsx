import {
  extendBreak,
  finishBreak,
  selectParticipants,
  type ReadyStatus,
  type TableBreak,
} from '@tableside/core/breaks';
import { CountdownText } from '@tableside/ui/countdown';
import { Sheet, useWindowLayout } from '@tableside/ui/layout';
import { formatReadyTally } from '@tableside/ui/playerView';
import { Button, Column, commonStyles, ListRow, Notice, Text } from '@tableside/ui/primitives';
import type { ThemeColor } from '@tableside/ui/theme';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactNode } from 'react';
import { useCommand } from '../../../hooks/index.ts';
import { useConnectedDevices, useTableState } from '../../displayBar/tableHooks.ts';
import { DeviceAvatar } from '../DeviceAvatar.tsx';

const EXTENSION_MINUTES = [1, 5];

export const READY_STATUSES: Record<ReadyStatus, { label: string; color: ThemeColor }> = {
  ready: { label: 'Ready', color: 'success' },
  notYet: { label: 'Not yet', color: 'warning' },
  unanswered: { label: 'No answer', color: 'textMuted' },
};

interface RunningBreakSheetProps {
  tableBreak: TableBreak;
  onClose: () => void;
}

export function RunningBreakSheet({ tableBreak, onClose }: RunningBreakSheetProps): ReactNode {
  const { participants } = tableBreak;
  const isBlanked = useTableState((state) => state.isBlanked);
  const { isShort } = useWindowLayout();
  const runExtend = useCommand(extendBreak);
  const runFinish = useCommand(finishBreak);
  const readyCount = selectParticipants(tableBreak, 'ready').length;
  // The host adds the connected players to `participants` just after the break has started.
  const connectedPlayers = useConnectedDevices().filter(({ kind }) => kind === 'player');
  const participantCount = Math.max(participants.length, connectedPlayers.length);

  return (
    <Sheet
      title="Break"
      onClose={onClose}
      footer={
        <>
          {EXTENSION_MINUTES.map((minuteCount) => (
            <Button
              key={minuteCount}
              label={`+${minuteCount} min`}
              onPress={() => runExtend(minuteCount)}
            />
          ))}
          <Button
            label="End break"
            variant="primary"
            style={commonStyles.fill}
            onPress={() => runFinish(tableBreak)}
          />
        </>
      }
    >
      <Column gap={0} style={commonStyles.center}>
        <CountdownText endsAt={tableBreak.endsAt} fontSize={isShort ? 36 : 64} />
        <Text variant="label" color="textMuted">
          {participantCount > 0
            ? formatReadyTally(readyCount, participantCount)
            : 'No players are connected'}
        </Text>
      </Column>
      {isBlanked && (
        <Notice
          level="warning"
          icon={MonitorOff}
          message="Blank is on, so only the phones show the countdown."
        />
      )}
      <Column gap={6}>
        {participants.map(({ deviceId, displayName, status }) => (
          <ListRow
            key={deviceId}
            title={displayName}
            leading={<DeviceAvatar deviceId={deviceId} />}
            trailing={
              <Text variant="controlSmall" color={READY_STATUSES[status].color}>
                {READY_STATUSES[status].label}
              </Text>
            }
          />
        ))}
      </Column>
    </Sheet>
  );
}
