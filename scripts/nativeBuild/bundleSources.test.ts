import { expect, test } from 'vitest';
import { findDevelopmentSources, listSources } from './bundleSources.ts';

const FLAT_MAP = { sources: ['/index.ts'], sourcesContent: ['start();'] };

test.each([
  ['flat', FLAT_MAP],
  ['sectioned', { sections: [{ map: FLAT_MAP }] }],
])('listSources reads a %s source map', (_format, sourceMap) => {
  expect(listSources(sourceMap)).toEqual([{ path: '/index.ts', text: 'start();' }]);
});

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
