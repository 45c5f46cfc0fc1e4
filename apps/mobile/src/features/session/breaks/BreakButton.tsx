import { formatCountdown, useRemainingMs } from '@tableside/ui/countdown';
import { Button } from '@tableside/ui/primitives';
import Coffee from 'lucide-react-native/icons/coffee';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useUnlockGuard } from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { useAccessStatus } from '../../unlock/accessStatus.ts';
import { HeaderButton } from '../HeaderButton.tsx';
import { RunningBreakSheet } from './RunningBreakSheet.tsx';
import { StartBreakSheet } from './StartBreakSheet.tsx';

function CountdownButton({ endsAt, onPress }: { endsAt: number; onPress: () => void }): ReactNode {
  const countdown = formatCountdown(useRemainingMs(endsAt));
  return (
    <Button
      isCompact
      label={countdown}
      aria-label={`Break, ${countdown} left`}
      icon={Coffee}
      variant="primary"
      onPress={onPress}
    />
  );
}

/** Starts a break, or shows the running one. */
export function BreakButton(): ReactNode {
  const runningBreak = useTableState(({ tableBreak }) => (tableBreak?.isOver ? null : tableBreak));
  const guardUnlock = useUnlockGuard();
  const isLocked = useAccessStatus().kind === 'expired';
  const [openSheet, setOpenSheet] = useState<'start' | 'running' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openRunningSheet = (): void => setOpenSheet('running');
  if (openSheet === 'running' && runningBreak === null) closeSheet();

  return (
    <>
      {runningBreak ? (
        <CountdownButton endsAt={runningBreak.endsAt} onPress={openRunningSheet} />
      ) : (
        <HeaderButton
          label="Take a break"
          caption="Break"
          icon={isLocked ? Lock : Coffee}
          onPress={() => guardUnlock(() => setOpenSheet('start'))}
        />
      )}
      {openSheet === 'start' && <StartBreakSheet onStart={openRunningSheet} onClose={closeSheet} />}
      {openSheet === 'running' && runningBreak && (
        <RunningBreakSheet tableBreak={runningBreak} onClose={closeSheet} />
      )}
    </>
  );
}
