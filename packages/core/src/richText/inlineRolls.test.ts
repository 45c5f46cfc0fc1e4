import { expect, test } from 'vitest';
import { listHtmlRolls } from './index.ts';

test.each([
  ['a repeated expression once', '<p>1d6, then 2d6</p><p>1d6 again</p>', ['1d6', '2d6']],
  ['the dice in a table', '<table><tr><td>20 ft.</td><td>2d6</td></tr></table>', ['2d6']],
  ['dice without their brackets', '<p>7 (2d6) fire damage</p>', ['2d6']],
])('listHtmlRolls lists %s', (_description, html, expected) => {
  expect(listHtmlRolls(html, 'Falling').map(({ text }) => text)).toEqual(expected);
});
