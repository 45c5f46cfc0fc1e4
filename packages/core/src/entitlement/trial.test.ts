import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, getAccessStatus, observeTime, startTrial } from './trial.ts';

function observeDays(dayOffsets) {
  return dayOffsets.reduce(
    (entitlement, day) => observeTime(entitlement, day * DAY_MS),
    startTrial(0),
  );
}

test('one day remains during the seventh day', () => {
  expect(getAccessStatus(observeDays([6.99]))).toEqual({ kind: 'trial', remainingDayCount: 1 });
});

test('the trial expires after seven days', () => {
  expect(getAccessStatus(observeDays([7]))).toEqual({ kind: 'expired' });
});

test('the trial keeps running after the clock is set back', () => {
  expect(getAccessStatus(observeDays([6, -300, -299]))).toEqual({ kind: 'expired' });
});

test('correcting a clock that was reset costs no trial time', () => {
  expect(getAccessStatus(observeDays([1, -20_000, 2]))).toEqual({
    kind: 'trial',
    remainingDayCount: 5,
  });
});

test('no clock reading decreases trialElapsedMs', () => {
  const dayOffset = fc.integer({ min: -30, max: 30 });
  fc.assert(
    fc.property(fc.array(dayOffset), dayOffset, (earlierDays, day) => {
      expect(observeDays([...earlierDays, day]).trialElapsedMs).toBeGreaterThanOrEqual(
        observeDays(earlierDays).trialElapsedMs,
      );
    }),
  );
});
