import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findPackMonster } from '@tableside/core/content';
import { createDatabase } from '@tableside/core/database';
import { EMPTY_DND5E_STATBLOCK } from '@tableside/core/gameSystems';
import { openNodeExecutor } from '@tableside/node';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { PACK_SOURCES } from '../packSources.ts';
import { buildContent } from './buildContent.ts';
import { createRecordId } from './recordId.ts';

const INVALID_MONSTER = {
  statblock: { ...EMPTY_DND5E_STATBLOCK, name: 'Newt', hp: 0 },
  art: { figure: 'gecko', palette: 'moss', backdrop: 'swamp' },
} as const;
const INVALID_SOURCES = {
  ...PACK_SOURCES,
  dnd5e: { ...PACK_SOURCES.dnd5e, monsters: [INVALID_MONSTER] },
};

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'tableside-content-'));
  await buildContent(PACK_SOURCES, outputDirectory);
});

afterAll(() => rm(outputDirectory, { recursive: true }));

function openPack() {
  const executor = openNodeExecutor(path.join(outputDirectory, 'dnd5e.db'), { readOnly: true });
  onTestFinished(() => executor.close());
  return executor;
}

test('a built pack returns a monster by its id', async () => {
  const goblin = await findPackMonster(createDatabase(openPack()).reader, 'dnd5e:goblin');

  expect(goblin).toMatchObject({
    name: 'Goblin',
    type: 'Humanoid',
    challenge: '1/4',
    art: { figure: 'goblin-head' },
    statblock: { ac: 15, acNote: 'leather armor, shield', hp: 7, hitDice: '2d6', xp: 50 },
  });
});

test('a pack needs no write-ahead log', async () => {
  expect(await openPack().execute('PRAGMA journal_mode', [])).toEqual([['delete']]);
});

test.each(['goblin-head', 'campfire', 'galleon'])(
  'the figures include the path of %s',
  async (figure) => {
    const figurePaths = JSON.parse(
      await readFile(path.join(outputDirectory, 'figures.json'), 'utf8'),
    );

    expect(figurePaths[figure]).toMatch(/^m[\d.]/i);
  },
);

test('an invalid record fails the build with its id', async () => {
  await expect(buildContent(INVALID_SOURCES, outputDirectory)).rejects.toThrow(
    'Record dnd5e:newt is invalid',
  );
});

test('a failed build leaves only the previous outputs', async () => {
  await Promise.allSettled([buildContent(INVALID_SOURCES, outputDirectory)]);

  expect((await readdir(outputDirectory)).sort()).toEqual([
    'dnd5e.db',
    'figures.json',
    'pirateborg.db',
  ]);
});

test.each([
  ["Will-o'-Wisp", 'dnd5e:will-o-wisp'],
  ['Succubus/Incubus', 'dnd5e:succubus-incubus'],
  ['Señor Crab’s Mate', 'dnd5e:senor-crabs-mate'],
])('the id of "%s" is %s', (name, expected) => {
  expect(createRecordId('dnd5e', name)).toBe(expected);
});
