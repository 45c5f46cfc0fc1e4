import { systemClock, type Clock } from '@tableside/core/services';
import { createContext, use, useEffect, useReducer } from 'react';

export const SECOND_MS = 1000;

/** The clock that the deadlines in a view refer to. */
export const ClockContext = createContext<Clock>(systemClock);

/** Returns the time until `endsAt`, and renders again whenever it is a multiple of `stepMs`. */
export function useRemainingMs(endsAt: number, stepMs = SECOND_MS): number {
  const clock = use(ClockContext);
  const [, scheduleRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = Math.max(0, endsAt - clock.now());

  useEffect(() => {
    if (remainingMs === 0) return;
    const nextStepTime = endsAt - remainingMs + (remainingMs % stepMs || stepMs);
    if (nextStepTime <= clock.now()) return scheduleRender();
    return clock.setTimer(scheduleRender, nextStepTime - clock.now());
  });
  return remainingMs;
}

/** Formats `remainingMs` as minutes and seconds, rounded up. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
