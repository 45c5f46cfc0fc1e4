import { expect, test } from 'vitest';
import {
  changeVariant,
  createGeneratorHandout,
  expandTemplate,
  rerollAll,
  rerollPart,
  runGenerator,
} from './index.ts';

const rollLowest = () => 1;
const rollHighest = (sideCount) => sideCount;
const listTexts = ({ parts }) => parts.map(({ text }) => text);

function createTable(...texts) {
  return {
    dice: 'd2',
    rows: texts.map((text, index) => ({ min: index + 1, max: index + 1, text })),
  };
}

const generator = {
  variants: { label: 'Ancestry', names: ['Dwarf', 'Elf'], isRolled: false },
  parts: [
    { label: 'Name', tables: [createTable('Orm', 'Runa'), createTable('Ithrel', 'Nimue')] },
    { label: 'Role', tables: [createTable('Cook & spy', 'Judge')] },
    { label: 'Secret', isSecret: true, tables: [createTable('Heir', 'Ghost')] },
  ],
};
const result = runGenerator(generator, rollLowest);

test('expandTemplate replaces dice with their total', () => {
  expect(expandTemplate('{2d6 * 10} gp', rollHighest)).toBe('120 gp');
});

test('expandTemplate replaces a choice with one option', () => {
  expect(expandTemplate('The {Red|Blue} Eel', rollHighest)).toBe('The Blue Eel');
});

test('rerollPart changes only the named part', () => {
  expect(listTexts(rerollPart(generator, result, 'Role', rollHighest))).toEqual([
    'Orm',
    'Judge',
    'Heir',
  ]);
});

test('rerollPart rolls again when the text repeats', () => {
  const faces = [1, 1, 2];

  expect(rerollPart(generator, result, 'Name', () => faces.shift()).parts[0].text).toBe('Runa');
});

test('changeVariant keeps the parts that all variants share', () => {
  expect(listTexts(changeVariant(generator, result, 1, rollHighest))).toEqual([
    'Nimue',
    'Cook & spy',
    'Heir',
  ]);
});

test('rerollAll keeps a chosen variant', () => {
  expect(rerollAll(generator, { ...result, variantIndex: 1 }, rollLowest).variantIndex).toBe(1);
});

test('a generator handout omits secret parts', () => {
  expect(createGeneratorHandout({ name: 'NPC generator', content: generator }, result)).toEqual({
    kind: 'document',
    title: 'Orm',
    html: '<p><b>Role:</b> Cook &amp; spy</p>',
  });
});
