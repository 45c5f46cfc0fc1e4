import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitRollableText } from './splitRollableText.ts';

test('splitRollableText separates rolls from the prose around them', () => {
  expect(splitRollableText('+4 to hit. Hit: 5 (1d6+2) damage.')).toEqual([
    { kind: 'roll', text: '+4 to hit', expression: '1d20 + 4' },
    { kind: 'text', text: '. Hit: 5 (' },
    { kind: 'roll', text: '1d6+2', expression: '1d6 + 2' },
    { kind: 'text', text: ') damage.' },
  ]);
});

test.each([
  ['Melee Attack Roll: +9, reach 5 ft.', ['1d20 + 9']],
  ['−1 to hit', ['1d20 − 1']],
  ['ages 1d4 × 10 years', ['1d4 × 10']],
  ['1 (1d4 + -1) damage', ['1d4 − 1']],
  ['d6 rats and 2d4 + 1d6 gulls', ['1d6', '2d4 + 1d6']],
  ['roll d%.', ['1d100']],
  ['the 2nd day in room 3d, model d20x', []],
  ['9999d6 damage', []],
])('the rolls in "%s" are %j', (text, expected) => {
  const rolls = splitRollableText(text).filter((segment) => segment.kind === 'roll');

  expect(rolls.map(({ expression }) => expression)).toEqual(expected);
});

test('the segments of any text concatenate to that text', () => {
  const unit = fc.oneof(fc.constantFrom('d6', '2', ' + ', '+4 to hit', 'd0', ' '), fc.string());
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(
        splitRollableText(text)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
