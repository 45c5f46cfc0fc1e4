import { createActiveCampaign, joinTestClient, openTestCore, startTestHost } from '@tableside/test';
import { expect, test, vi } from 'vitest';

const ACCEPT_ERROR = new Error('accept failed');

async function openTable() {
  const core = await openTestCore();
  await createActiveCampaign(core);
  const listen = vi.spyOn(core.services.tcpServer, 'listen');
  const table = await startTestHost(core);

  function emitFailure() {
    const [, , onFailure] = listen.mock.lastCall;
    onFailure(ACCEPT_ERROR);
  }

  /** Resolves once the host has handled each failure. */
  async function failListener(failureCount = 1) {
    for (let index = 0; index < failureCount; index++) {
      const previousState = core.host.listenerStore.getState();
      emitFailure();
      await expect.poll(core.host.listenerStore.getState).not.toBe(previousState);
    }
  }

  const getStatus = () => core.host.listenerStore.getState().status;
  return { core, table, listen, emitFailure, failListener, getStatus };
}

test('the host listens again after its listener fails', async () => {
  const { table, listen, failListener } = await openTable();

  await failListener();

  expect(listen).toHaveBeenCalledTimes(2);
  expect((await joinTestClient(table)).getView().isBlanked).toBe(false);
});

test('a listener failure is reported', async () => {
  const { core, failListener } = await openTable();

  await failListener();

  expect(core.services.reportedErrors).toEqual([ACCEPT_ERROR]);
});

test('the fourth listener failure within a minute sets the status to failed', async () => {
  const { failListener, getStatus } = await openTable();

  await failListener(4);

  expect(getStatus()).toBe('failed');
});

test('listener failures older than a minute do not prevent a restart', async () => {
  const { core, failListener, getStatus } = await openTable();
  await failListener(3);
  core.services.clock.advance(60_001);

  await failListener();

  expect(getStatus()).toBe('listening');
});

test('a listener failure during stop does not restart the listener', async () => {
  const { core, listen, emitFailure } = await openTable();

  void core.host.stop();
  emitFailure();
  await core.host.stop();

  expect(listen).toHaveBeenCalledOnce();
});
