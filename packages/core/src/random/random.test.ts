import { expect, test, vi } from 'vitest';
import { createDieRoller } from './index.ts';

test('a die discards a random value that would bias it', () => {
  const getBytes = vi
    .fn()
    .mockReturnValueOnce(Uint8Array.of(255, 255, 255, 255))
    .mockReturnValueOnce(Uint8Array.of(0, 0, 0, 19));

  expect(createDieRoller({ getBytes })(20)).toBe(20);
});
