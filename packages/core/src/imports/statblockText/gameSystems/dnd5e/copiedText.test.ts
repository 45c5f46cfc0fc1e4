import { expect, test } from 'vitest';
import { TEXT_2014, TEXT_2024 } from '../../fixtures.ts';
import { parseStatblockText } from '../../parseStatblockText.ts';

test.each([
  ['labels without a space', TEXT_2014.replace('Skills ', 'Skills').replace('Throws ', 'Throws')],
  ['a letter-spaced heading', TEXT_2014.replace('\nActions', '\nA C T I O N S')],
  ['a singular heading', TEXT_2014.replace('Reactions', 'Reaction')],
  ['no Actions heading', TEXT_2014.replace('\nActions', '')],
  ['a full stop after the hit dice', TEXT_2014.replace('+ 30)', '+ 30).')],
  ['a full stop inside a name', TEXT_2014.replace('Spores (', 'Spores. (')],
  ['a full stop in the XP', TEXT_2014.replace('1,800', '1.800')],
  ['XP outside brackets', TEXT_2014.replace('(1,800 XP)', 'XP: 1800')],
  ['an abbreviated proficiency bonus', TEXT_2014.replace('XP)', 'XP) PB +3')],
  ['the page title above the name', `Bog Warden\n${TEXT_2014}`],
  ['a comment thread', `${TEXT_2014}\nComments\nHP 120 Would suit it better.`],
])('2014 text with %s gives the same draft as clean text', (_, text) => {
  expect(parseStatblockText(text)).toEqual(parseStatblockText(TEXT_2014));
});

test('abilities in split small capitals are read', () => {
  const text = TEXT_2024.replace('Str 8', 'S tr 8').replace('Wis 13', 'W iS 13');

  expect(parseStatblockText(text)).toEqual(parseStatblockText(TEXT_2024));
});

test.each([
  ['258 System Reference Document 5.2', 'Actions\nCinder'],
  ['Legacy This doesn’t reflect the latest rules.', 'Medium or Small'],
  ['Habitat: Desert', 'Drift.'],
])('the page text "%s" becomes unread text', (pageText, followingText) => {
  const draft = parseStatblockText(TEXT_2024.replace(followingText, `${pageText}\n$&`));

  expect(draft).toEqual({ ...parseStatblockText(TEXT_2024), unreadText: [pageText] });
});

test.each(['Mossy slam', '+1 Club'])('"%s" is the name of an attack', (name) => {
  expect(parseStatblockText(TEXT_2014.replace('Slam.', `${name}.`)).actions[0].name).toBe(name);
});

test.each(['Choking spores', 'Breathe Deep!'])('"%s" is the name of a feature', (name) => {
  const draft = parseStatblockText(TEXT_2014.replace('Spores', name));

  expect(draft.actions[1].name).toBe(`${name} (Recharge 5-6)`);
});

test('a short sentence at the start of a wrapped line is not a name', () => {
  const draft = parseStatblockText(
    TEXT_2014.replace('in the mud.', 'in the mud.\nIt then waits. Nothing stirs.'),
  );

  expect(draft.bonusActions).toHaveLength(1);
});

test('a one-word description is not a name', () => {
  const draft = parseStatblockText(TEXT_2014.replace('The warden hides in the mud.', 'Hides.'));

  expect(draft.bonusActions).toEqual([{ name: 'Sink', text: 'Hides.' }]);
});

test('paragraphs of unwrapped text stay separate', () => {
  const text = `The warden ${'slowly '.repeat(20)}hides.\nThe mud closes over its head.`;

  const draft = parseStatblockText(TEXT_2014.replace('The warden hides in the mud.', text));

  expect(draft.bonusActions[0].text).toBe(text);
});

test('a decimal challenge rating is read as a fraction', () => {
  expect(parseStatblockText(TEXT_2014.replace('5 (1,800 XP)', '0.125')).challenge).toBe('1/8');
});

test('gear becomes a trait', () => {
  expect(parseStatblockText(TEXT_2024).traits[0]).toEqual({ name: 'Gear', text: 'Satchel' });
});

test('a usage limit marks a feature after a missing full stop', () => {
  const draft = parseStatblockText(TEXT_2014.replace('Spores', 'Marsh Bestiary\nSpores'));

  expect(draft.actions[1].name).toBe('Spores (Recharge 5-6)');
});
