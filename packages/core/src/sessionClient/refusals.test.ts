import { createManualClock } from '@tableside/test';
import { expect, test, vi } from 'vitest';
import { createSeededRandom } from '../random/index.ts';
import { createSessionClient } from './index.ts';

const PAIRING = { address: { host: '127.0.0.1', port: 4747 }, deviceToken: 'token' };
const UNSENT_ENTRY = {
  position: 1,
  request: { t: 'msg', id: 'unsent', text: 'A secret' },
  image: null,
  isRejected: false,
};

/** Resumes a stored pairing on a scripted socket, whose host refuses it with `reason`. */
function refuseResume(reason) {
  const socket = { send: vi.fn(), close() {} };
  const connect = vi.fn(() => socket);
  const deletePairing = vi.fn();
  const deleteEntry = vi.fn();
  const client = createSessionClient({
    socketClient: { connect },
    clock: createManualClock(),
    random: createSeededRandom(1),
    outboxStorage: { storedEntries: [UNSENT_ENTRY], saveEntry() {}, deleteEntry },
    storedPairing: PAIRING,
    savePairing() {},
    deletePairing,
  });
  const receiveMessage = (message) => connect.mock.lastCall[1].onMessage(JSON.stringify(message));
  client.start();
  receiveMessage({ t: 'refused', reason, seq: 1 });
  return { client, socket, deletePairing, deleteEntry, receiveMessage };
}

test('notPaired deletes the stored pairing', () => {
  expect(refuseResume('notPaired').deletePairing.mock.calls).toEqual([[PAIRING]]);
});

test('notPaired deletes the unsent messages', () => {
  expect(refuseResume('notPaired').deleteEntry.mock.calls).toEqual([['unsent']]);
});

test('versionMismatch keeps the stored pairing', () => {
  expect(refuseResume('versionMismatch').deletePairing).not.toHaveBeenCalled();
});

test('versionMismatch keeps the unsent messages', () => {
  expect(refuseResume('versionMismatch').deleteEntry).not.toHaveBeenCalled();
});

test('an unsent message is not sent to a table that is joined after versionMismatch', () => {
  const { client, socket, receiveMessage } = refuseResume('versionMismatch');

  client.join({ address: PAIRING.address, sessionCode: 'K7M2QX', profile: {} });
  receiveMessage({ t: 'welcome', deviceToken: 'other', seq: 1 });

  expect(socket.send).not.toHaveBeenCalled();
});
