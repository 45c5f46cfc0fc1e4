import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getErrorCode, startSignedIn } from '../testing/index.ts';
import { CHARACTER_READERS } from './gameSystems/index.ts';

/** Returns a tilted photo of `lines`, half of it in shadow, as base64. */
async function createPhoto(lines) {
  const texts = lines.map((line, index) => `<text x="60" y="${70 + index * 40}">${line}</text>`);
  const svg = `<svg width="1000" height="300" font-size="24" font-family="sans-serif">
    <linearGradient id="shadow"><stop stop-color="#555"/><stop offset="0.4" stop-color="#eee"/></linearGradient>
    <rect width="1000" height="300" fill="url(#shadow)"/><g transform="rotate(4)">${texts.join('')}</g></svg>`;
  return (await sharp(Buffer.from(svg)).jpeg().toBuffer()).toString('base64');
}

function startWithoutModel() {
  return startSignedIn({ variables: { MODEL_URL: '', MODEL_NAME: '' } });
}

/** Lays out `rows` of phrases in a grid. */
function readSheet(system, rows) {
  const phrases = rows.flatMap((texts, row) =>
    texts.map((text, column) => {
      const [left, top] = [column * 300, row * 40];
      return { text, confidence: 90, left, top, right: left + 150, bottom: top + 20 };
    }),
  );
  return CHARACTER_READERS[system].readPhrases(phrases);
}

test('a printed character sheet is scanned for 2 tokens without a model server', async () => {
  const { runAi } = await startWithoutModel();
  const image = await createPhoto([
    'Name: Mara Vell',
    'Class: Rogue',
    'Level: 3',
    'Max HP: 21',
    'AC: 14',
  ]);

  expect(await runAi({ mode: 'scan', image })).toEqual({
    kind: 'character',
    system: 'dnd5e',
    name: 'Mara Vell',
    class: 'Rogue',
    level: 3,
    maxHp: 21,
    ac: 14,
    saves: {},
    tokenBalance: 23,
  });
});

test('a scanned statblock lists the fields that the page lacks as unread', async () => {
  const { runAi } = await startWithoutModel();
  const image = await createPhoto(['Reef Hag', 'HP 12 Morale 9', 'Claws d6']);

  const { draft } = await runAi({
    mode: 'scan',
    system: 'pirateborg',
    subject: 'statblock',
    image,
  });

  expect(draft).toMatchObject({
    name: 'Reef Hag',
    hp: 12,
    unreadFields: ['type', 'challenge', 'armorTier'],
  });
});

test.each([
  ['a page without a character', () => createPhoto(['Milk, eggs and bread'])],
  ['a truncated file', () => '/9j/4AAQ'],
])('%s is refunded as unreadable', async (_title, createImage) => {
  const { runAi, getBalance } = await startWithoutModel();

  const errorCode = await getErrorCode(runAi({ mode: 'scan', image: await createImage() }));

  expect([errorCode, await getBalance()]).toEqual(['unreadableImage', 25]);
});

test('a URL in place of the image is refused', async () => {
  const { runAi, model } = await startWithoutModel();

  expect(await getErrorCode(runAi({ mode: 'scan', image: model.url }))).toBe('invalidRequest');
});

test('an empty box does not take the value of its neighbor', () => {
  const sheet = readSheet('dnd5e', [
    ['', '+2'],
    ['ARMOR CLASS', 'INITIATIVE'],
  ]);

  expect(sheet).toMatchObject({ ac: null, initMod: 2 });
});

test.each([
  ['dnd5e', 'Class & Level: Paladin 10 / Fighter 3', { class: 'Paladin / Fighter', level: 13 }],
  ['dnd5e', 'Level 3 Halfling Rogue', { class: 'Rogue', level: 3 }],
  ['dnd5e', 'AC 14 Initiative +2 HP 9/21', { ac: 14, initMod: 2, maxHp: 21 }],
  ['dnd5e', 'Current Hit Points: 9', { maxHp: null }],
  ['dnd5e', 'Player Name: Player one', { name: null }],
  ['dnd5e', 'Saving Throws Str -1, Dex +5', { saves: { str: -1, dex: 5, con: null } }],
  ['pirateborg', 'Armor: Hide -d4', { armorTier: 2 }],
  ['pirateborg', "Devil's Luck: 3 (d4)", { luck: 3, luckDie: 4 }],
])('on a %s sheet, "%s" is read as %j', (system, text, expectedFields) => {
  expect(readSheet(system, [[text]])).toMatchObject(expectedFields);
});
