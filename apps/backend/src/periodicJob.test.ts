import { setImmediate } from 'node:timers/promises';
import { createManualClock } from '@tableside/test';
import { expect, test, vi } from 'vitest';
import { startPeriodicJob } from './periodicJob.ts';

function startBlockedJob() {
  const clock = createManualClock();
  const { promise, resolve: unblockJob } = Promise.withResolvers();
  const runJob = vi.fn(() => promise);
  return { clock, runJob, unblockJob, job: startPeriodicJob(clock, runJob, 5000) };
}

test.each([1, 3])('%i tick(s) during the first run cause one further run', async (tickCount) => {
  const { clock, runJob, unblockJob, job } = startBlockedJob();

  clock.advance(tickCount * 5000);
  unblockJob();
  await job.waitUntilIdle();

  expect(runJob).toHaveBeenCalledTimes(2);
});

test('a run does not start before the previous one has finished', async () => {
  const { clock, runJob } = startBlockedJob();

  clock.advance(5000);
  await setImmediate();

  expect(runJob).toHaveBeenCalledTimes(1);
});

test('a stopped job does not run again', async () => {
  const { clock, runJob, unblockJob, job } = startBlockedJob();
  unblockJob();

  job.stop();
  clock.advance(5000);
  await job.waitUntilIdle();

  expect(runJob).toHaveBeenCalledTimes(1);
});
