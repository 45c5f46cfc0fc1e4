import { dismissAlert, getAlertEndTime } from '../alerts/index.ts';
import { addBreakParticipants, finishBreak, hasEveryoneAnswered } from '../breaks/index.ts';
import type { CancelTimer, Clock, Unsubscribe } from '../services/index.ts';
import { listConnectedPlayerIds, type HostContext } from './hostContext.ts';

/** Calls `callback` at `time`, or at once if `time` has passed. */
function scheduleAtTime(clock: Clock, time: number, callback: () => void): CancelTimer | undefined {
  if (time > clock.now()) return clock.setTimer(callback, time - clock.now());
  callback();
  return undefined;
}

/** Dismisses the active alert when its timer ends. */
export function watchAlert({ services, tableStore, runCommand }: HostContext): Unsubscribe {
  let cancelTimer: CancelTimer | undefined;

  function scheduleDismissal(): void {
    cancelTimer?.();
    const { alert } = tableStore.getState();
    const endsAt = alert && getAlertEndTime(alert);
    if (alert === null || endsAt === null) return;
    cancelTimer = scheduleAtTime(services.clock, endsAt, () => {
      runCommand(dismissAlert, alert.id).catch(services.errorReporter.report);
    });
  }

  scheduleDismissal();
  const unsubscribe = tableStore.subscribe((state, previousState) => {
    if (state.alert !== previousState.alert) scheduleDismissal();
  });
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}

/** Adds each player who connects to the running break, and finishes it when it is due. */
export function watchBreak(context: HostContext): Unsubscribe {
  const { services, tableStore, runCommand, presence } = context;
  const reportError = services.errorReporter.report;
  let cancelTimer: CancelTimer | undefined;

  function updateBreak(): void {
    cancelTimer?.();
    const { tableBreak } = tableStore.getState();
    if (tableBreak === null || tableBreak.isOver) return;

    const participantIds = tableBreak.participants.map(({ deviceId }) => deviceId);
    const deviceIds = listConnectedPlayerIds(context).filter((id) => !participantIds.includes(id));
    if (deviceIds.length > 0) {
      runCommand(addBreakParticipants, { breakId: tableBreak.id, deviceIds }).catch(reportError);
    }

    const isComplete = deviceIds.length === 0 && hasEveryoneAnswered(tableBreak);
    const finishTime = isComplete ? services.clock.now() : tableBreak.endsAt;
    cancelTimer = scheduleAtTime(services.clock, finishTime, () => {
      runCommand(finishBreak, tableBreak).catch(reportError);
    });
  }

  updateBreak();
  const unsubscribeFromPresence = presence.store.subscribe(updateBreak);
  const unsubscribeFromTable = tableStore.subscribe((state, previousState) => {
    if (state.tableBreak !== previousState.tableBreak) updateBreak();
  });
  return () => {
    unsubscribeFromPresence();
    unsubscribeFromTable();
    cancelTimer?.();
  };
}
