import { openTestCore } from '@tableside/test';
import { expect, test } from 'vitest';
import { DAY_MS, getAccessStatus } from './trial.ts';

test('isLocked updates the status of a trial that expired between two clock readings', async () => {
  const { entitlement, services } = await openTestCore();
  services.clock.setTime(services.clock.now() + 7 * DAY_MS);

  entitlement.isLocked();

  expect(getAccessStatus(entitlement.store.getState())).toEqual({ kind: 'expired' });
});
