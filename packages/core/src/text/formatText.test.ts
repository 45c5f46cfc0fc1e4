import { expect, test } from 'vitest';
import { formatCount } from './formatText.ts';

test.each([
  [0, '0 tokens'],
  [1, '1 token'],
  [12_500, '12,500 tokens'],
])('formatCount(%i) returns %s', (count, expected) => {
  expect(formatCount(count, 'token')).toBe(expected);
});
