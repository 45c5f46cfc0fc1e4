import { expect, test } from 'vitest';
import { findDevelopmentSources } from './bundleSources.ts';

test.each([
  '/dev/fakes/aiClient.ts',
  '/test/src/manualClock.ts',
  '/apps/mobile/src/testing/renderApp.tsx',
  '/packages/core/src/dice/dice.test.ts',
])('findDevelopmentSources returns %s', (sourcePath) => {
  expect(findDevelopmentSources(['/apps/mobile/index.ts', sourcePath])).toEqual([sourcePath]);
});

test.each(['/packages/core/src/devices/index.ts', '/node_modules/library/testing/index.js'])(
  'findDevelopmentSources omits %s',
  (sourcePath) => {
    expect(findDevelopmentSources(['/apps/mobile/index.ts', sourcePath])).toEqual([]);
  },
);

test('findDevelopmentSources rejects paths that are relative to another directory', () => {
  expect(() => findDevelopmentSources(['index.ts', '../../dev/index.ts'])).toThrow('entry point');
});
