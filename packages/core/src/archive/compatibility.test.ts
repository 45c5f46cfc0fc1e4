// The fixtures are released data: never edit or regenerate them. toMatchObject accepts a new table
// or column. A migration that rewrites values on purpose must convert the expected rows here.
import { describe, expect, test } from 'vitest';
import { listCampaigns } from '../campaign/index.ts';
import { findLiveScene } from '../canvas/index.ts';
import { DAY_MS } from '../entitlement/index.ts';
import { findJournalEntry, listJournalEntries } from '../journal/index.ts';
import { listThreadMessages } from '../messages/index.ts';
import { listNpcs } from '../npcs/index.ts';
import { listDevices } from '../tableSession/index.ts';
import {
  exportBytes,
  importBytes,
  openEmptyCore,
  readDeviceContent,
  UNEXPORTED_TABLE_NAMES,
} from './testing/archiveFixtures.ts';
import {
  importFixtureArchives,
  listFixtureNames,
  openFixtureDatabase,
  readFixtureFile,
  readFixtureImages,
  readFixtureRows,
  readStoredImages,
  readStoredRows,
} from './testing/releaseFixtures.ts';

const SOURCES = [
  ['database', openFixtureDatabase],
  ['archive', importFixtureArchives],
];

function readArchivedRows(fixtureName) {
  const entries = Object.entries(readFixtureRows(fixtureName));
  return Object.fromEntries(entries.filter(([name]) => !UNEXPORTED_TABLE_NAMES.includes(name)));
}

async function findCampaignId({ reader }, system) {
  return (await listCampaigns(reader)).find((campaign) => campaign.system === system).id;
}

async function listNpcNames(core, system) {
  return (await listNpcs(core.reader, await findCampaignId(core, system))).map(({ name }) => name);
}

async function findJournalBody(core, system, title) {
  const entries = await listJournalEntries(core.reader, await findCampaignId(core, system));
  const { id } = entries.find((entry) => entry.title === title);
  return (await findJournalEntry(core.reader, id)).body;
}

async function findLiveElement(core, system, type) {
  const scene = await findLiveScene(core.reader, await findCampaignId(core, system));
  const editor = await core.openSceneEditor(scene.id);
  return editor.getElements().find((element) => element.type === type);
}

describe.each(listFixtureNames())('%s', (fixtureName) => {
  test('the database keeps every value of every table', async () => {
    const core = await openFixtureDatabase(fixtureName);

    expect(await readStoredRows(core)).toMatchObject(readFixtureRows(fixtureName));
  });

  test('the archives import every value of their campaigns', async () => {
    const core = await importFixtureArchives(fixtureName);

    expect(await readStoredRows(core)).toMatchObject(readArchivedRows(fixtureName));
  });

  test.each(SOURCES)('the images of the %s keep their bytes', async (_source, openCore) => {
    const core = await openCore(fixtureName);

    expect(await readStoredImages(core)).toEqual(readFixtureImages(fixtureName));
  });

  test('the campaigns of the database can move to another device', async () => {
    const core = await openFixtureDatabase(fixtureName);
    const emptyCore = await openEmptyCore();

    for (const { id } of readFixtureRows(fixtureName).campaigns) {
      const campaign = (await listCampaigns(core.reader)).find((candidate) => candidate.id === id);
      await importBytes(emptyCore, await exportBytes(core, campaign));
    }

    expect(await readStoredRows(emptyCore)).toMatchObject(readArchivedRows(fixtureName));
  });

  test('the trial keeps its start time', async () => {
    const core = await openFixtureDatabase(fixtureName, DAY_MS);

    expect(core.entitlement.store.getState().trialStartedAt).toBe(Date.UTC(2027, 0, 9, 19));
  });
});

describe.each(SOURCES)('the schema1 %s', (_source, openCore) => {
  test.each(['dnd5e', 'pirateborg'])('has the recorded counts for %s', async (system) => {
    const content = await readDeviceContent(await openCore(`schema1/${system}`));

    const counts = Object.entries(content).map(([name, { length }]) => [name, length]);
    expect(Object.fromEntries(counts)).toMatchObject(
      JSON.parse(readFixtureFile(`schema1/${system}`, 'counts.json').toString()),
    );
  });

  test('lists its NPCs', async () => {
    const core = await openCore('schema1/pirateborg');

    expect(await listNpcNames(core, 'pirateborg')).toEqual([
      'Captain Marrow',
      'Garrick',
      'One-Eyed Perpetua',
    ]);
  });

  test('has the body of a journal entry', async () => {
    const core = await openCore('schema1/dnd5e');

    expect(await findJournalBody(core, 'dnd5e', 'The abbess’s letter')).toBe(
      '<p>Leave the crown to the river. It has drowned better people than you.</p>',
    );
  });
});

describe.each(SOURCES)('the schema2 %s', (_source, openCore) => {
  test('lists its NPCs', async () => {
    const core = await openCore('schema2');

    expect(await listNpcNames(core, 'dnd5e')).toEqual(['Król Żmij']);
  });

  test('has the body of a journal entry', async () => {
    const core = await openCore('schema2');

    expect(await findJournalBody(core, 'pirateborg', 'Articles of the crew')).toBe(
      '<p>Equal shares for all. Nobody whistles. Nobody touches the bell.</p>',
    );
  });

  test('has the points of a stroke', async () => {
    const core = await openCore('schema2');

    expect((await findLiveElement(core, 'dnd5e', 'stroke')).points).toEqual([
      [100, 100, 0.25],
      [150.5, 120.25, 0.5],
      [200, 100, 1],
    ]);
  });

  test('has the PNG bytes of a map', async () => {
    const core = await openCore('schema2');

    const { imagePath } = await findLiveElement(core, 'dnd5e', 'image');

    expect(Buffer.from(await core.services.fileStore.readFile(imagePath)).toString('base64')).toBe(
      'iVBORw0KGgoAAAANSUhEUgAAAEAAAAAkCAIAAAC2bqvFAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAaElEQVRYhe2SQQkAQRDD6p/KORGRtR7uEwYKEZCGhq+niW7ABlSvyC7Uu0Q3YAOqV2QX6l2iG7AB1SuyC/Uu0Q3YgOoV2YV6l+gGbED1iuxCvUt0AzagekV2od4lugEbUL0iu1D1kL950U9JD5QWA3IAAAAASUVORK5CYII=',
    );
  });
});

test('the schema2 database has a row in every table', () => {
  const entries = Object.entries(readFixtureRows('schema2'));

  expect(entries.filter(([, rows]) => rows.length === 0)).toEqual([]);
});

test('the schema2 database keeps the unlock', async () => {
  const core = await openFixtureDatabase('schema2', 30 * DAY_MS);

  expect(core.entitlement.isLocked()).toBe(false);
});

test('the schema2 database has the thread of a paired player', async () => {
  const { reader } = await openFixtureDatabase('schema2');
  const [device] = await listDevices(reader);

  const messages = await listThreadMessages(reader, device.id, 10);

  expect(messages.map(({ text }) => text)).toEqual(['You find a map.', 'I hide it.', 'Chart']);
});
