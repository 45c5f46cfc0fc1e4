import type { Clock } from '../services/index.ts';

export interface RateLimit {
  maxEventCount: number;
  windowMs: number;
}

export interface RateLimiter {
  isExhausted(key?: string): boolean;
  recordEvent(key?: string): void;
}

/** Counts events for each key in fixed windows. All counts are discarded when a window ends. */
export function createRateLimiter(clock: Clock, limit: RateLimit): RateLimiter {
  const eventCounts = new Map<string, number>();
  let windowStartedAt = clock.now();

  function getEventCount(key: string): number {
    // Math.abs also ends the window when the wall clock is set back.
    if (Math.abs(clock.now() - windowStartedAt) >= limit.windowMs) {
      eventCounts.clear();
      windowStartedAt = clock.now();
    }
    return eventCounts.get(key) ?? 0;
  }

  return {
    isExhausted: (key = '') => getEventCount(key) >= limit.maxEventCount,
    recordEvent: (key = '') => eventCounts.set(key, getEventCount(key) + 1),
  };
}
