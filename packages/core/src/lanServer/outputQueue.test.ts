import { createManualClock } from '@tableside/test';
import { expect, test } from 'vitest';
import { createOutputQueue } from './outputQueue.ts';

test('100 messages of 25 kB take at most 400 writes', async () => {
  const writeSizes = [];
  const connection = { write: async (bytes) => void writeSizes.push(bytes.length) };
  const queue = createOutputQueue(connection, createManualClock());

  for (let index = 0; index < 100; index++) queue.write(new Uint8Array(25_000));

  await expect.poll(() => writeSizes.reduce((sum, size) => sum + size)).toBe(2_500_000);
  expect(writeSizes.length).toBeLessThanOrEqual(400);
});

function createStalledQueue() {
  const writeLengths = [];
  const connection = {
    webSocketWindowBytes: 50_000,
    write: (bytes) => new Promise(() => writeLengths.push(bytes.length)),
  };
  return { queue: createOutputQueue(connection, createManualClock()), writeLengths };
}

test('a download keeps the default window', () => {
  const { queue, writeLengths } = createStalledQueue();

  queue.write(new Uint8Array(100_000));

  expect(writeLengths).toEqual([16_384]);
});

test('a WebSocket uses the webSocketWindowBytes of its connection', () => {
  const { queue, writeLengths } = createStalledQueue();
  queue.applyWebSocketWindow();

  queue.write(new Uint8Array(100_000));

  expect(writeLengths).toEqual([50_000]);
});
