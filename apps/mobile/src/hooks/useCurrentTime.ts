import { startInterval } from '@tableside/core/timing';
import { useEffect, useReducer } from 'react';
import { useServices } from './contexts.ts';

/** Returns the clock's time, and renders the component again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const [, scheduleRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => startInterval(clock, scheduleRender, intervalMs), [clock, intervalMs]);
  return clock.now();
}
