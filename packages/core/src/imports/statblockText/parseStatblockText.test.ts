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

  test('two statblocks are not merged', () => {
    expect(() => parseStatblockText(`${TEXT_2014}\n${TEXT_2024}`)).toThrow('Paste one at a time.');
  });

  test('the message for overlong text states the limit', () => {
    const text = TEXT_2014.padEnd(MAX_STATBLOCK_TEXT_LENGTH + 1);

    expect(() => parseStatblockText(text)).toThrow('Paste 30000 characters or fewer.');
  });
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
