export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DAY_COUNT = 7;

export interface Entitlement {
  trialStartedAt: number;
  /** The trial time that has been used. It never decreases. */
  trialElapsedMs: number;
  /** The previous clock reading. */
  lastObservedAt: number;
  /** The highest clock reading so far. */
  maxObservedAt: number;
  unlocked: boolean;
}

export type AccessStatus =
  { kind: 'trial'; remainingDayCount: number } | { kind: 'expired' } | { kind: 'unlocked' };

export function startTrial(now: number): Entitlement {
  return {
    trialStartedAt: now,
    trialElapsedMs: 0,
    lastObservedAt: now,
    maxObservedAt: now,
    unlocked: false,
  };
}

/**
 * Updates `trialElapsedMs` for the clock reading `now`. While the clock is behind `maxObservedAt`,
 * the intervals between readings are added, so setting it back neither rewinds nor pauses the trial.
 */
export function observeTime(entitlement: Entitlement, now: number): Entitlement {
  const { trialStartedAt, trialElapsedMs, lastObservedAt, maxObservedAt } = entitlement;
  const measuredElapsedMs =
    now < maxObservedAt ? trialElapsedMs + (now - lastObservedAt) : now - trialStartedAt;

  return {
    ...entitlement,
    trialElapsedMs: Math.max(trialElapsedMs, measuredElapsedMs),
    lastObservedAt: now,
    maxObservedAt: Math.max(maxObservedAt, now),
  };
}

export function getAccessStatus({ unlocked, trialElapsedMs }: Entitlement): AccessStatus {
  if (unlocked) return { kind: 'unlocked' };

  const remainingDayCount = Math.ceil(TRIAL_DAY_COUNT - trialElapsedMs / DAY_MS);
  return remainingDayCount > 0 ? { kind: 'trial', remainingDayCount } : { kind: 'expired' };
}
