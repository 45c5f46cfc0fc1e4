import { expect, test } from 'vitest';
import { findMissingApiUses } from './missingApis.ts';

const scanSource = (path, text) => findMissingApiUses({ path, text });

test.each([
  ['names.toSorted()', '.toSorted in /node_modules/library/index.js'],
  ['new Intl.PluralRules("en")', 'Intl.PluralRules in /node_modules/library/index.js'],
  ['crypto.randomUUID()', 'crypto.randomUUID in /node_modules/library/index.js'],
])('findMissingApiUses reports %s in a dependency', (sourceText, expectedUse) => {
  expect(scanSource('/node_modules/library/index.js', sourceText)).toEqual([expectedUse]);
});

test('findMissingApiUses accepts a part of Intl that Hermes has', () => {
  expect(scanSource('/node_modules/library/index.js', 'new Intl.Collator("en")')).toEqual([]);
});

test('findMissingApiUses accepts only the reviewed APIs of a package', () => {
  const uses = scanSource('/node_modules/uuid/v4.js', 'crypto.randomUUID(); Promise.try(run);');

  expect(uses).toEqual(['Promise.try in /node_modules/uuid/v4.js']);
});
