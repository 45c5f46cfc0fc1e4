import { expect, test } from 'vitest';
import { suggestCharacterArt, suggestMonsterArt } from './suggestArt.ts';

const DEFAULT_ART = { figure: 'fairy' };
const MONSTERS = [
  { name: 'Ape', type: 'Beast', art: { figure: 'gorilla' } },
  { name: 'Hell Hound', type: 'Fiend', art: { figure: 'hound' } },
];

test.each([
  ['Ranger 3 / Bard 1', 'bowman'],
  ['Cook', 'fairy'],
])('the class "%s" gets the figure %s', (className, expected) => {
  expect(suggestCharacterArt({ class: className }, DEFAULT_ART).figure).toBe(expected);
});

test.each([
  ['Peat Hound', 'Beast', 'hound'],
  ['Marsh Hare', 'Beast', 'gorilla'],
  ['Bog Warden', 'Plant', 'fairy'],
])('the monster "%s" of type %s gets the figure %s', (name, type, expected) => {
  expect(suggestMonsterArt({ name, type }, MONSTERS, DEFAULT_ART).figure).toBe(expected);
});
