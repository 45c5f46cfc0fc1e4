import { expect, test } from 'vitest';
import { identifyPage } from './identifyPage.ts';

test.each([
  'https://www.dndbeyond.com/characters/4100',
  'https://www.dndbeyond.com/characters/4100/Ab3xYz?tab=spells',
  'https://www.dndbeyond.com/profile/someone/characters/4100',
])('%s is the page of character 4100', (url) => {
  expect(identifyPage(url)).toEqual({ type: 'dndBeyondCharacter', characterId: '4100' });
});

test.each([
  ['https://www.dndbeyond.com/monsters/77-reed-stalker', 'dndBeyondMonster'],
  ['https://app.roll20.net/editor/', 'roll20Game'],
  ['https://app.roll20.net/sessions/new', 'signIn'],
  ['https://www.dndbeyond.com/monsters', 'other'],
  ['https://www.dndbeyond.com/characters', 'other'],
  ['https://www.dndbeyond.com.example.test/characters/4100', 'other'],
  [undefined, 'other'],
])('%s has the type %s', (url, expectedType) => {
  expect(identifyPage(url).type).toBe(expectedType);
});
