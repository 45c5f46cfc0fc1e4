import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserFacingError } from '../errors/index.ts';
import { createDieRoller, createSeededRandom } from '../random/index.ts';
import {
  doubleDice,
  formatDiceExpression,
  getDiceAverage,
  getDiceRange,
  parseDiceExpression,
  rollDice,
} from './index.ts';

function createScriptedRoller(faces: number[]) {
  const remainingFaces = [...faces];
  return () => remainingFaces.shift() ?? Number.NaN;
}

const termArbitrary = fc.integer({ min: 1, max: 10 }).chain((count) =>
  fc.record({
    count: fc.constant(count),
    sideCount: fc.integer({ min: 1, max: 100 }),
    keep: fc.option(
      fc.record({
        kind: fc.constantFrom('highest', 'lowest'),
        count: fc.integer({ min: 1, max: count }),
      }),
    ),
    multiplier: fc.constantFrom(1, -1, 10),
  }),
);
const expressionArbitrary = fc.record({
  terms: fc.array(termArbitrary, { maxLength: 4 }),
  modifier: fc.integer({ min: -50, max: 50 }),
});

test.each([
  ['d20', [17], 17],
  ['2D6 + 3', [2, 5], 10],
  [' 2 d 6+1d4 ', [2, 5, 3], 10],
  ['1d4 + -1', [3], 2],
  ['1d4 − 2', [1], -1],
  ['d8 - d4', [6, 2], 4],
  ['4d6kh3', [1, 6, 3, 4], 13],
  ['4d6k3', [1, 6, 3, 4], 13],
  ['4d6dl1', [1, 6, 3, 4], 13],
  ['4d6dh1', [1, 6, 3, 4], 8],
  ['4d6d1', [1, 6, 3, 4], 13],
  ['4d6 drop lowest', [1, 6, 3, 4], 13],
  ['4d6 keep the highest 3 + 1', [1, 6, 3, 4], 14],
  ['2d20 keep lowest + 2', [15, 4], 6],
  ['/r d20 + 1', [17], 18],
  ['Roll 2d6', [2, 5], 7],
  ['2d20kl1', [15, 4], 4],
  ['d20 adv', [4, 15], 15],
  ['d20adv+1', [4, 15], 16],
  ['d20 + 5 with disadvantage', [15, 4], 9],
  ['2d6 x 10', [2, 5], 70],
  ['1d4 × 1,000', [3], 3000],
  ['d6 + 2 * 3', [1], 7],
  ['(d6 + 2) * 3', [1], 9],
  ['7', [], 7],
])('rollDice of "%s" with faces %j totals %i', (expression, faces, expected) => {
  expect(rollDice(expression, createScriptedRoller(faces)).total).toBe(expected);
});

test('d% rolls a hundred-sided die', () => {
  expect(rollDice('d%', (sideCount) => sideCount).total).toBe(100);
});

test('rollDice lists a dropped die in the order rolled', () => {
  expect(rollDice('d20 adv', createScriptedRoller([4, 15])).dice).toEqual([
    { sideCount: 20, face: 4, isKept: false, multiplier: 1 },
    { sideCount: 20, face: 15, isKept: true, multiplier: 1 },
  ]);
});

test.each([
  ['', 'Enter a roll, such as 2d6 + 3.'],
  ['2d', '“2d” needs a number of sides, as in 2d6.'],
  ['2d6 +', 'Finish the roll with dice or a number.'],
  ['2d6 3', 'Put +, − or × before “3”.'],
  ['2d6)', '“)” is out of place.'],
  ['(2d6', 'Close the bracket with “)”.'],
  ['dagger', '“dagger” isn’t dice notation. Try something like 2d6 + 3.'],
  ['2d6 kobolds', '“kobolds” isn’t dice notation. Try something like 2d6 + 3.'],
  ['1.5d6', '“.” isn’t dice notation. Try something like 2d6 + 3.'],
  ['0d6', 'Roll at least one die.'],
  ['d0', 'A die needs 1 to 10000 sides.'],
  ['d99999999999', 'A die needs 1 to 10000 sides.'],
  ['999999999d6', 'Roll 1000 dice or fewer at a time.'],
  ['600d6 + 600d6', 'Roll 1000 dice or fewer at a time.'],
  ['d6 x 9999 x 9999', 'Use numbers up to a million.'],
  ['2d6kh3', 'You can’t keep 3 dice when you roll 2.'],
  ['2d6dl2', 'Keep at least one die.'],
  ['d6 x d6', 'Multiply dice by a number, not by other dice.'],
  ['3d6 adv', 'Advantage and disadvantage need a single die, as in d20 adv.'],
])('parseDiceExpression rejects "%s" with "%s"', (text, message) => {
  expect(() => parseDiceExpression(text)).toThrow(new UserFacingError(message));
});

test('parseDiceExpression rejects text past its length limit', () => {
  expect(() => parseDiceExpression('('.repeat(100_000))).toThrow('Use 200 characters or fewer.');
});

test('doubleDice leaves the modifier unchanged', () => {
  expect(formatDiceExpression(doubleDice(parseDiceExpression('2d6 + d4 + 3')))).toBe(
    '4d6 + 2d4 + 3',
  );
});

test.each([
  ['2d6 + 3', 10],
  ['d20 adv', 13.825],
  ['d20 dis', 7.175],
  ['4d6dl1', 12.2446],
  ['10 - d4 x 2', 5],
])('the average of "%s" is %d', (text, expected) => {
  expect(getDiceAverage(parseDiceExpression(text))).toBeCloseTo(expected, 4);
});

test('a subtracted die lowers the minimum by its highest face', () => {
  expect(getDiceRange(parseDiceExpression('4d6kh3 - d4'))).toEqual({ min: -1, max: 17 });
});

test('every total lies in the range of its expression', () => {
  const rollDie = createDieRoller(createSeededRandom(1));
  fc.assert(
    fc.property(expressionArbitrary, (expression) => {
      const { total } = rollDice(expression, rollDie);
      const { min, max } = getDiceRange(expression);

      expect(total).toBeGreaterThanOrEqual(min);
      expect(total).toBeLessThanOrEqual(max);
    }),
  );
});

test('a formatted expression parses back to itself', () => {
  fc.assert(
    fc.property(expressionArbitrary, (expression) => {
      expect(parseDiceExpression(formatDiceExpression(expression))).toEqual(expression);
    }),
  );
});

test('any text gives an integer total or a UserFacingError', () => {
  const notation = fc.constantFrom(...'d d6 2 0 99999 % kh dl + - x ( ) adv , '.split(' '), ' ');
  const unit = fc.oneof(
    { arbitrary: notation, weight: 9 },
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      try {
        expect(rollDice(text, (sideCount) => sideCount).total).toSatisfy(Number.isSafeInteger);
      } catch (error) {
        expect(error).toBeInstanceOf(UserFacingError);
      }
    }),
    { numRuns: 2000 },
  );
});
