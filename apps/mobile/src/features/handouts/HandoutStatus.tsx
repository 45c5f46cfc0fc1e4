import type { PlayerHandout } from '@tableside/core/handouts';
import { commonStyles, Icon, Row, Text } from '@tableside/ui/primitives';
import Cast from 'lucide-react-native/icons/cast';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactNode } from 'react';
import { useConnectedDevices, useTableState } from '../displayBar/tableHooks.ts';

/** Tells the GM whether players can see `handout`. */
export function HandoutStatus({ handout }: { handout: PlayerHandout }): ReactNode {
  const isBlanked = useTableState((state) => state.isBlanked);
  const hasAudience = useConnectedDevices().length > 0;
  const isVisible = hasAudience && !isBlanked;
  const hiddenStatus = isBlanked ? 'Shows when Blank is off' : 'Shows when a display connects';
  const status = isVisible ? 'On the display' : hiddenStatus;

  return (
    <Row accessible role="status" aria-live="polite">
      <Icon
        icon={isVisible ? Cast : MonitorOff}
        size={16}
        color={isVisible ? 'success' : 'warning'}
      />
      <Text variant="controlSmall" numberOfLines={1} style={commonStyles.fill}>
        {handout.title === '' ? status : `${status}: ${handout.title}`}
      </Text>
    </Row>
  );
}
