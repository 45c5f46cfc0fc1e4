import type { GameSystemId } from '@tableside/core/gameSystems';
import type { PlayerAlert } from '@tableside/core/playerView';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SECOND_MS, useRemainingMs } from '../countdown/index.ts';
import { Entrance } from '../primitives/index.ts';
import { useTheme } from '../theme/index.ts';
import { AlertCard } from './AlertCard.tsx';
import { createDisplayStyleHook } from './displayScale.ts';

const TIMER_BAR_STEP_MS = 50;

const useStyles = createDisplayStyleHook((_theme, scale) => ({
  timerBar: { position: 'absolute', left: 0, bottom: 0, height: 7 * scale },
}));

interface LiveAlertProps {
  alert: PlayerAlert;
  system: GameSystemId;
}

function TimerBar({ alert, endsAt }: { alert: PlayerAlert; endsAt: number }): ReactNode {
  const backgroundColor = useTheme().colors[alert.level];
  const remainingMs = useRemainingMs(endsAt, TIMER_BAR_STEP_MS);
  const percentage = (100 * remainingMs) / (alert.dismissSeconds * SECOND_MS);
  return <View style={[useStyles().timerBar, { backgroundColor, width: `${percentage}%` }]} />;
}

function AnnouncedAlert({ alert, system }: LiveAlertProps): ReactNode {
  return (
    <Entrance key={alert.id} accessible role="alert" effect="slideUp">
      <AlertCard alert={alert} system={system}>
        {alert.endsAt !== null && <TimerBar alert={alert} endsAt={alert.endsAt} />}
      </AlertCard>
    </Entrance>
  );
}

function TimedAlert({ endsAt, ...props }: LiveAlertProps & { endsAt: number }): ReactNode {
  return useRemainingMs(endsAt) > 0 && <AnnouncedAlert {...props} />;
}

/** A timed alert disappears on this device's clock, even while the host is unreachable. */
export const LiveAlert = memo(function LiveAlert(props: LiveAlertProps): ReactNode {
  const { endsAt } = props.alert;
  return endsAt === null ? (
    <AnnouncedAlert {...props} />
  ) : (
    <TimedAlert {...props} endsAt={endsAt} />
  );
});
