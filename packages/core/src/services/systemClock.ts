import type { Clock } from './system.ts';

// Hermes, Node and browsers all define these globals; core compiles without their type libraries.
declare function setTimeout(callback: () => void, delayMs: number): unknown;
declare function clearTimeout(timerId: unknown): void;

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
