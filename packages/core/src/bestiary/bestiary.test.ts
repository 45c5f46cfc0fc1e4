import { openTestCore } from '@tableside/test';
import { expect, test } from 'vitest';
import { packMonsterTable } from '../content/index.ts';
import { PROSE_DICE_PATTERN, tryParseDiceExpression } from '../dice/index.ts';
import { convertHtmlToText } from '../richText/index.ts';
import {
  addCustomMonster,
  completeStatblock,
  createStatblockHandout,
  describeStatblock,
  EMPTY_MONSTER_FILTER,
  filterMonsters,
  findMonster,
  listMonsters,
  listStatblockRolls,
  MONSTER_ART_OPTIONS,
  monsterFormSchema,
  parseChallenge,
  setMonsterPicture,
} from './index.ts';

const IMAGE_PATH = 'images/00000000-0000-4000-8000-000000000000.png';

async function addGoblinVariant(core, changes) {
  const { statblock, art } = await findMonster(core, 'dnd5e:goblin');
  return core.runCommand(addCustomMonster, { statblock: { ...statblock, ...changes }, art });
}

async function listBundledMonsters() {
  const packs = Object.values((await openTestCore()).contentPacks);
  return (await Promise.all(packs.map((pack) => pack.select().from(packMonsterTable)))).flat();
}

async function listBundledRuns() {
  const blocks = (await listBundledMonsters()).flatMap(({ statblock }) =>
    describeStatblock(statblock),
  );
  return blocks.flatMap((block) => block.runs ?? []);
}

test('a custom monster is listed by name among the bundled ones', async () => {
  const core = await openTestCore();
  await addGoblinVariant(core, { name: 'ábyssal chicken' });

  const monsters = await listMonsters(core, 'dnd5e');

  expect(monsters.slice(0, 3).map(({ name }) => name)).toEqual([
    'Aboleth',
    'ábyssal chicken',
    'Acolyte',
  ]);
});

test('a custom monster is not listed in the other system', async () => {
  const core = await openTestCore();
  await addGoblinVariant(core, {});

  const monsters = await listMonsters(core, 'pirateborg');

  expect(monsters.filter(({ isCustom }) => isCustom)).toEqual([]);
});

test('the type filter ignores the case of a custom type', async () => {
  const core = await openTestCore();
  await addGoblinVariant(core, { name: 'Jam', type: 'OOZE' });
  const filter = { ...EMPTY_MONSTER_FILTER, types: ['Ooze'], challenges: ['1/4', '1/2'] };

  const matches = filterMonsters(await listMonsters(core, 'dnd5e'), filter);

  expect(matches.map(({ name }) => name)).toEqual(['Gray Ooze', 'Jam']);
});

test('a picture replaces a bundled monster’s art', async () => {
  const core = await openTestCore();

  await core.runCommand(setMonsterPicture, { monsterId: 'dnd5e:ogre', imagePath: IMAGE_PATH });

  expect((await findMonster(core, 'dnd5e:ogre')).art.imagePath).toBe(IMAGE_PATH);
});

test('every figure that a custom monster can have is bundled', async () => {
  const { figurePaths } = (await openTestCore()).services;
  const figures = Object.values(MONSTER_ART_OPTIONS).flatMap((options) => options.figures);

  expect(figures.filter((figure) => !(figure in figurePaths))).toEqual([]);
});

test('no dice expression in a bundled statblock is left as plain text', async () => {
  const runs = await listBundledRuns();

  expect(runs.filter(({ text, roll }) => !roll && PROSE_DICE_PATTERN.test(text))).toEqual([]);
});

test('every roll in a bundled statblock parses', async () => {
  const rolls = (await listBundledRuns()).flatMap(({ roll }) =>
    roll ? [roll, ...(roll.damage ?? [])] : [],
  );

  expect(rolls.filter(({ expression }) => tryParseDiceExpression(expression) === null)).toEqual([]);
});

test('the monster form returns every bundled statblock unchanged', async () => {
  const values = (await listBundledMonsters()).map(({ statblock, art }) => ({ statblock, art }));

  expect(values.map((value) => monsterFormSchema.parse(value))).toEqual(values);
});

test('a statblock handout starts with the statistics in book order', async () => {
  const goblin = await findMonster(await openTestCore(), 'dnd5e:goblin');

  const lines = convertHtmlToText(createStatblockHandout(goblin).html).split('\n');

  expect(lines.slice(0, 6)).toEqual([
    'Small humanoid (goblinoid), neutral evil',
    'AC 15 HP 7 Speed 30 CR 1/4',
    'STR −1 DEX +2 CON +0 INT +0 WIS −1 CHA −1',
    'Armor Class 15 (leather armor, shield)',
    'Hit Points 7 (2d6)',
    'Skills Stealth +6',
  ]);
});

test.each([
  ['dnd5e:goblin', ['Scimitar +4', 'Shortbow +4', 'Hit points 2d6', 'Stealth check +6']],
  ['dnd5e:guard', ['Spear +3', 'Spear 1d8 + 1', 'Hit points 2d8 + 2', 'Perception check +2']],
  [
    'dnd5e:hell-hound',
    [
      'Bite +5',
      'Fire Breath Recharge 5-6',
      'Fire Breath 6d6',
      'Hit points 7d8 + 14',
      'Perception check +5',
    ],
  ],
  [
    'pirateborg:bridal-jelly',
    ['Trailing veil d4', 'To have and to hold DR12', 'To have and to hold d6'],
  ],
])('listStatblockRolls lists each separate roll of %s', async (monsterId, expected) => {
  const { statblock } = await findMonster(await openTestCore(), monsterId);

  const rolls = listStatblockRolls(statblock);

  expect(rolls.map(({ roll, text }) => `${roll.label} ${text}`)).toEqual(expected);
});

test('completeStatblock derives XP from the challenge', () => {
  expect(completeStatblock({ system: 'dnd5e', challenge: '5', xp: undefined }).xp).toBe(1800);
});

test.each([
  ['¼', '1/4'],
  ['0,5', '1/2'],
  [' 1 / 8 ', '1/8'],
  ['', undefined],
  ['31', undefined],
])('parseChallenge reads "%s" as %s', (text, expected) => {
  expect(parseChallenge(text)).toBe(expected);
});
