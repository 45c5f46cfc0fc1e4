import type { PlayerHandout } from '@tableside/core/handouts';
import { commonStyles, Icon, Row, Text } from '@tableside/ui/primitives';
import Cast from 'lucide-react-native/icons/cast';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useConnectedDevices, useTableState } from '../displayBar/tableHooks.ts';

/** Tells the GM whether players can see `handout`. */
export function HandoutStatus({ handout }: { handout: PlayerHandout }): ReactNode {
  const isBlanked = useTableState((state) => state.isBlanked);
  const hasConnectedDevices = useConnectedDevices().length > 0;
  const isVisible = hasConnectedDevices && !isBlanked;
  const hiddenStatus = isBlanked ? 'Shows when Blank is off' : 'Shows when a display connects';
  const status = isVisible ? 'On the display' : hiddenStatus;
  const message = handout.title === '' ? status : `${status}: ${handout.title}`;
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Row accessible role="status">
      <Icon
        icon={isVisible ? Cast : MonitorOff}
        size={16}
        color={isVisible ? 'success' : 'warning'}
      />
      <Text variant="controlSmall" numberOfLines={3} style={commonStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}
