import { getDiceAverage, parseDiceExpression, splitRollableText } from '@tableside/core/dice';
import {
  deriveQuickRolls,
  DND5E_FEATURE_SECTIONS,
  EMPTY_DND5E_STATBLOCK,
} from '@tableside/core/gameSystems';
import { expect, test } from 'vitest';
import { applyFeatureCorrection } from './applyCorrection.ts';
import { DND5E_MONSTERS, DND5E_STATBLOCKS } from './index.ts';

const features = DND5E_STATBLOCKS.flatMap((statblock) =>
  DND5E_FEATURE_SECTIONS.flatMap(({ field }) => statblock[field]),
);

function getPrintedAverage(dice: string) {
  return Math.max(1, Math.floor(getDiceAverage(parseDiceExpression(dice))));
}

test('the bestiary holds the 317 monsters of SRD 5.1', () => {
  expect(DND5E_STATBLOCKS).toHaveLength(317);
});

test('every monster has the average HP of its hit dice', () => {
  const mismatches = DND5E_STATBLOCKS.filter(
    ({ hp, hitDice }) => hp !== getPrintedAverage(hitDice),
  );

  expect(mismatches.map(({ name }) => name)).toEqual([]);
});

test('every dice expression in a feature is rollable', () => {
  const plainSegments = features
    .flatMap(({ text }) => splitRollableText(text))
    .filter(({ kind }) => kind === 'text');

  expect(plainSegments.filter(({ text }) => /d\d/.test(text))).toEqual([]);
});

test('every attack has an attack bonus', () => {
  const attacks = features.filter(({ text }) => /(Weapon|Spell) Attack:/.test(text));

  expect(attacks.filter((attack) => deriveQuickRolls(attack).attackBonus === null)).toEqual([]);
});

test('the second blinded immunity of the source data becomes deafened', () => {
  const shrieker = DND5E_STATBLOCKS.find(({ name }) => name === 'Shrieker');

  expect(shrieker?.conditionImmunities).toBe('blinded, deafened, frightened');
});

test('no two monsters have the same portrait', () => {
  const portraits = DND5E_MONSTERS.map(({ art }) => `${art.figure} ${art.palette}`);

  expect(portraits.filter((portrait, index) => portraits.indexOf(portrait) !== index)).toEqual([]);
});

test('a correction that matches nothing is an error', () => {
  const statblock = { ...EMPTY_DND5E_STATBLOCK, name: 'Newt' };

  expect(() => applyFeatureCorrection(statblock, { replacedText: { l6d8: '16d8' } })).toThrow(
    'Correction "l6d8" matches no feature of Newt',
  );
});
