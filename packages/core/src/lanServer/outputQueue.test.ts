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
