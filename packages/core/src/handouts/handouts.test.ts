import { createActiveCampaign, openTestCore, recordPlayerMessages } from '@tableside/test';
import { expect, test } from 'vitest';
import { findMonster } from '../bestiary/index.ts';
import { DAY_MS } from '../entitlement/index.ts';
import { listViewImagePaths } from '../playerView/index.ts';
import { createPlayerView, PREVIEW_RECIPIENT } from '../sessionHost/index.ts';
import { closeHandout, createPlayerHandout, showHandout, turnHandoutPage } from './index.ts';

const LETTER = { kind: 'document', title: 'Letter', html: '<p onclick="run()">Come alone.</p>' };
const LEDGER = { kind: 'document', title: 'Ledger', html: '<p>One barrel of rum</p>'.repeat(40) };
const IMAGE_PATH = 'images/00000000-0000-4000-8000-000000000000.png';

async function openTable(handout) {
  const core = await openTestCore();
  const campaignId = (await createActiveCampaign(core)).id;
  const messages = recordPlayerMessages(core);
  await core.runCommand(showHandout, { campaignId, handout });
  return { core, campaignId, messages };
}

const getView = (core) => createPlayerView(core.host.tableStore.getState(), PREVIEW_RECIPIENT);

test('a document is transmitted with sanitised HTML', async () => {
  const { messages } = await openTable(LETTER);

  expect(JSON.parse(messages.at(-1))).toMatchObject({
    t: 'handout',
    title: 'Letter',
    html: '<p>Come alone.</p>',
  });
});

test('a page turn transmits only the page index', async () => {
  const { core, campaignId, messages } = await openTable(LEDGER);

  await core.runCommand(turnHandoutPage, { campaignId, step: 1 });

  expect(JSON.parse(messages.at(-1))).toEqual({
    t: 'handout.page',
    pageIndex: 1,
    seq: expect.any(Number),
  });
});

test('turning stops at the last page', async () => {
  const { core, campaignId } = await openTable(LEDGER);

  await core.runCommand(turnHandoutPage, { campaignId, step: 1 });
  await core.runCommand(turnHandoutPage, { campaignId, step: 1 });

  expect(getView(core).handout).toMatchObject({ pageIndex: 1, pageCount: 2 });
});

test('the shown page survives a restart', async () => {
  const { core, campaignId } = await openTable(LEDGER);
  await core.runCommand(turnHandoutPage, { campaignId, step: 1 });
  await core.close();

  const restartedCore = await openTestCore(core.services);

  expect(getView(restartedCore).handout).toMatchObject({ title: 'Ledger', pageIndex: 1 });
});

test('Blank removes the handout from the view', async () => {
  const { core } = await openTable(LETTER);

  await core.host.setBlanked(true);

  expect(getView(core).handout).toBeNull();
});

test('a handout sent during Blank is not transmitted', async () => {
  const { core, campaignId, messages } = await openTable(LEDGER);
  await core.host.setBlanked(true);

  await core.runCommand(showHandout, { campaignId, handout: LETTER });

  expect(messages.join()).not.toContain('Come alone');
});

test('another campaign does not show the handout', async () => {
  const { core } = await openTable(LETTER);

  await createActiveCampaign(core);

  expect(getView(core).handout).toBeNull();
});

test('an Ogre’s art transmits none of its statistics', async () => {
  const { core, campaignId, messages } = await openTable(LETTER);
  const ogre = await findMonster(core, 'dnd5e:ogre');

  await core.runCommand(showHandout, { campaignId, handout: { ...ogre, kind: 'art' } });

  expect(JSON.parse(messages.at(-1))).toEqual({
    t: 'handout',
    seq: expect.any(Number),
    kind: 'art',
    title: 'Ogre',
    html: '',
    art: ogre.art,
    imagePath: null,
    pageIndex: 0,
    pageCount: 1,
  });
});

test('a shown image can be downloaded', async () => {
  const { core } = await openTable({ kind: 'image', imagePath: IMAGE_PATH });

  expect(listViewImagePaths(getView(core))).toEqual([IMAGE_PATH]);
});

test('a closed image can no longer be downloaded', async () => {
  const { core, campaignId } = await openTable({ kind: 'image', imagePath: IMAGE_PATH });

  await core.runCommand(closeHandout, campaignId);

  expect(listViewImagePaths(getView(core))).toEqual([]);
});

test('a handout can be closed after the trial', async () => {
  const { core, campaignId } = await openTable(LETTER);
  core.services.clock.advance(8 * DAY_MS);

  await core.runCommand(closeHandout, campaignId);

  expect(getView(core).handout).toBeNull();
});

test('a document beyond the length limit is refused', () => {
  expect(() => createPlayerHandout({ ...LETTER, html: 'a'.repeat(200_001) })).toThrow(
    'This is too long for one handout.',
  );
});
