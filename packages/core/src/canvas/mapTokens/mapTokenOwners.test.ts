import { addTestCharacter } from '@tableside/test';
import { expect, test } from 'vitest';
import {
  addCombatants,
  createCharacterTemplate,
  endCombat,
  setRevealed,
} from '../../combat/index.ts';
import { openLiveScene } from '../testing/sceneFixtures.ts';

const CENTER = { x: 200, y: 200 };
const MARA_TOKEN = { name: 'Mara', frame: { center: CENTER } };

async function openSceneWithMara() {
  const scene = await openLiveScene();
  const { core, campaign } = scene;
  const mara = await addTestCharacter(core, campaign, 'Mara');
  const runCommand = (command, input) =>
    core.runCommand(command, { campaignId: campaign.id, ...input });

  /** Returns the id of Mara's row. */
  async function startFight({ revealed }) {
    await runCommand(addCombatants, { templates: [createCharacterTemplate(mara)] });
    const [{ id }] = core.host.tableStore.getState().combat.combatants;
    await runCommand(setRevealed, { combatantIds: [id], revealed });
    return id;
  }

  const getTokens = () => scene.getPlayerScene().overlay.mapTokens;
  return { ...scene, runCommand, startFight, getTokens };
}

test('a character has a token without a fight', async () => {
  const { placeTokens, getTokens } = await openSceneWithMara();

  await placeTokens(CENTER);

  expect(getTokens()).toMatchObject([MARA_TOKEN]);
});

test('a character’s token follows its row once a fight starts', async () => {
  const { placeTokens, startFight, getTokens } = await openSceneWithMara();
  await placeTokens(CENTER);

  const rowId = await startFight({ revealed: true });

  expect(getTokens()).toMatchObject([{ ...MARA_TOKEN, id: rowId }]);
});

test('a character’s token is not sent while its row is hidden', async () => {
  const { placeTokens, startFight, getTokens } = await openSceneWithMara();
  await placeTokens(CENTER);

  await startFight({ revealed: false });

  expect(getTokens()).toEqual([]);
});

test('a character’s token stays after the fight in which it was placed', async () => {
  const { placeTokens, startFight, runCommand, getTokens } = await openSceneWithMara();
  await startFight({ revealed: true });
  await placeTokens(CENTER);

  await runCommand(endCombat);

  expect(getTokens()).toMatchObject([MARA_TOKEN]);
});

test('a token that stores the id of a character’s row is sent', async () => {
  const { editor, placeTokens, startFight, getTokens } = await openSceneWithMara();
  const combatantId = await startFight({ revealed: true });
  await placeTokens(CENTER);

  await editor.applyEdit(([token]) => [{ ...token, combatantId }]);

  expect(getTokens()).toMatchObject([MARA_TOKEN]);
});
