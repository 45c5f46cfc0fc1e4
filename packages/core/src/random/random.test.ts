import { expect, onTestFinished, test, vi } from 'vitest';
import { createDieRoller, createId } from './index.ts';

test('a die discards a random value that would bias it', () => {
  const getBytes = vi
    .fn()
    .mockReturnValueOnce(Uint8Array.of(255, 255, 255, 255))
    .mockReturnValueOnce(Uint8Array.of(0, 0, 0, 19));

  expect(createDieRoller({ getBytes })(20)).toBe(20);
});

test('createId works without the crypto global, which Hermes lacks', () => {
  vi.stubGlobal('crypto', undefined);
  onTestFinished(() => void vi.unstubAllGlobals());

  const id = createId({ getBytes: (byteCount) => new Uint8Array(byteCount) });

  expect(id).toBe('00000000-0000-4000-8000-000000000000');
});
