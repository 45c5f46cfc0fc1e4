import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { UserFacingError } from '../../errors/index.ts';
import { PIRATE_BORG_TEXT, TEXT_2014, TEXT_2024 } from './fixtures.ts';
import { MAX_STATBLOCK_TEXT_LENGTH, parseStatblockText } from './parseStatblockText.ts';

describe('rejected text', () => {
  test.each(['', 'Buy milk and eggs.', 'The door has AC 15 and a good lock.'])(
    '"%s" is not a statblock',
    (text) => {
      expect(() => parseStatblockText(text)).toThrow('That doesn’t look like a statblock.');
    },
  );

  test.each([
    ['one below the other', `${TEXT_2014}\n${TEXT_2024}`],
    ['without line breaks', `${TEXT_2014}\n${TEXT_2024}`.replaceAll('\n', ' ')],
    ['of one line each', 'Gull HP 2 Morale 4 Beak d2\nCrab HP 9 Morale 8 Shell -d2 Claw d6'],
  ])('two statblocks %s are not merged', (_, text) => {
    expect(() => parseStatblockText(text)).toThrow('Paste one at a time.');
  });

  test('the message for overlong text states the limit', () => {
    const text = TEXT_2014.padEnd(MAX_STATBLOCK_TEXT_LENGTH + 1);

    expect(() => parseStatblockText(text)).toThrow('Paste 30000 characters or fewer.');
  });
});

test.each([
  ['an object', `${TEXT_2024} It leaves a web (AC 10,\nHP 5, Vulnerability to Fire).`, 27],
  ['a minion', `${PIRATE_BORG_TEXT}\nChoir: A gull (HP 2 Morale 4) follows him.`, 9],
])('the hit points of %s are not a second statblock', (_, text, expectedHp) => {
  expect(parseStatblockText(text).hp).toBe(expectedHp);
});

describe('arbitrary input', () => {
  const samples = [TEXT_2014, TEXT_2024, PIRATE_BORG_TEXT];
  const word = fc.constantFrom(...samples.flatMap((sample) => sample.split(/(?<=\s)/)));
  const fragment = fc.string({ unit: fc.oneof(word, fc.string({ unit: 'binary', maxLength: 2 })) });

  function expectDraftOrUserFacingError(text: string) {
    try {
      expect(parseStatblockText(text).unreadFields).toBeInstanceOf(Array);
    } catch (error) {
      expect(error).toBeInstanceOf(UserFacingError);
    }
  }

  test('a corrupted statblock throws nothing but a UserFacingError', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...samples),
        fc.nat(900),
        fc.nat(60),
        fragment,
        (sample, start, length, insertion) =>
          expectDraftOrUserFacingError(
            sample.slice(0, start) + insertion + sample.slice(start + length),
          ),
      ),
    );
  });

  test('a fragment repeated up to the length limit throws nothing but a UserFacingError', () => {
    fc.assert(
      fc.property(fc.constantFrom(...samples), fc.nat(900), fragment, (sample, length, padding) =>
        expectDraftOrUserFacingError(
          sample.slice(0, length).padEnd(MAX_STATBLOCK_TEXT_LENGTH, padding),
        ),
      ),
    );
  });
});
