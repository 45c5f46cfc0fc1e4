import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import {
  createDndBeyondCharacter,
  createRoll20Sheet,
  DND_BEYOND_MONSTER_HTML_2024,
  formatImportFile,
  ROLL20_PIRATE_NPC_VALUES,
  ROLL20_PIRATE_VALUES,
} from '@tableside/test';
import { importFiles, writeTemporaryFile } from '../support/importActions.ts';
import { fillField, pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

const LONG_NAME = 'The Lantern Widow of the Nine Drowned Parishes of Saltmarrow';

const SAMPLES = {
  dnd5e: {
    otherSystem: 'pirateborg',
    character: createDndBeyondCharacter({ name: 'Mara Vell' }),
    monster: { html: DND_BEYOND_MONSTER_HTML_2024.replace('Lantern Widow', LONG_NAME) },
    text: 'PEAT HOUND\nMedium beast, unaligned\nArmor Class 12\nHit Points 11 (2d8 + 2)\nSpeed 40 ft.\nSTR DEX CON INT WIS CHA\n14 15 12 3 12 6\nChallenge 1/4 (50 XP)\nACTIONS\nBite. Melee Weapon Attack: +4 to hit, reach\n5 ft. Hit: 5 (1d6 + 2) pierc-\ning damage.\nHabitat: Swamp',
  },
  pirateborg: {
    otherSystem: 'dnd5e',
    character: createRoll20Sheet('Salt Annie', ROLL20_PIRATE_VALUES),
    monster: createRoll20Sheet('Tide Warden', ROLL20_PIRATE_NPC_VALUES),
    text: 'GALLEY GHOUL\nHP 9 Morale 7 Greasy apron -d2\nCleaver d6\nSlop. Whoever eats it tests Toughness\nDR12 or takes d4 damage.',
  },
};

function writeSampleFile(system: string, kind: string) {
  return writeTemporaryFile(
    `${system}-${kind}.json`,
    formatImportFile(kind, SAMPLES[system][kind]),
  );
}

async function saveMonster(gm, system: string) {
  // No source holds the app's own threat rating.
  if (system === 'pirateborg') await pressControl(gm, 'Trouble', 'radio');
  await pressControl(gm, 'Save monster');
}

defineScenario('imports', async ({ system, startTable, capturePage }) => {
  const { otherSystem, text } = SAMPLES[system];
  const damagedFile = writeTemporaryFile('brother-odo.tableside.json', '{"v":1,"kind"');
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Party', 'tab');

  /** Waits for the sheet, which opens only after its files or records are read. */
  async function captureSheet(title, name) {
    await gm.getByRole('dialog', { name: title }).waitFor();
    await capturePage(gm, name);
  }

  await importFiles(gm, [damagedFile]);
  await captureSheet('Nothing imported', 'malformed');
  await pressControl(gm, 'Close');
  await importFiles(gm, [writeSampleFile(otherSystem, 'monster')]);
  await captureSheet('This is a', 'otherSystem');
  await pressControl(gm, 'Cancel');

  await importFiles(gm, [
    writeSampleFile(system, 'character'),
    writeSampleFile(system, 'monster'),
    writeSampleFile(system, 'monster'),
    writeSampleFile(otherSystem, 'character'),
    damagedFile,
  ]);
  await captureSheet('Import files', 'list');
  await pressControl(gm, 'Review 3 files');
  await captureSheet(/Mara Vell|Salt Annie/, 'duplicate');
  await pressControl(gm, /^Update/);
  await captureSheet('Review character', 'characterReview');
  await pressControl(gm, 'Update character');
  await saveMonster(gm, system);
  await captureSheet(/Lantern Widow|Tide Warden/, 'duplicateMonster');
  await pressControl(gm, /^Skip/);
  await captureSheet('Import files', 'listDone');
  await pressControl(gm, 'Done');

  await pressControl(gm, 'Toolkit', 'tab');
  await pressControl(gm, /^Bestiary/);
  await capturePage(gm, 'bestiary');
  await pressControl(gm, 'Paste a statblock');
  await fillField(gm, 'Statblock text', 'A hound made of peat.');
  await pressControl(gm, 'Review');
  await capturePage(gm, 'pasteError');
  await fillField(gm, 'Statblock text', text);
  await capturePage(gm, 'pasteFound');
  await pressControl(gm, 'Review');
  await captureSheet('Review monster', 'pasteReview');
  await saveMonster(gm, system);
  await gm.getByRole('button', { name: 'Add to combat' }).waitFor();
  await capturePage(gm, 'pasteSaved');
});
