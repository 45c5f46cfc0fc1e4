import {
  addTestCharacter,
  createActiveCampaign,
  createTestScene,
  joinTestClient,
  openTestCore,
  startTestHost,
} from '@tableside/test';
import { expect, test } from 'vitest';
import { addFog, DEFAULT_VIEWPORT, listMapTokenOwners, placeMapTokens } from '../canvas/index.ts';
import { createImagePath } from '../images/index.ts';
import { updateCharacter } from '../party/index.ts';
import { getImageUrl } from '../sessionClient/index.ts';

/** Places the token of a character that has a portrait and no combat row. */
async function openTableWithToken() {
  const core = await openTestCore();
  const { random, fileStore } = core.services;
  const campaign = await createActiveCampaign(core);
  const editor = await createTestScene(core, campaign, { live: true });
  const character = await addTestCharacter(core, campaign, 'Mara');
  const art = { ...character.art, figure: 'ogre', imagePath: createImagePath(random, 'png') };
  await fileStore.writeFile(art.imagePath, Uint8Array.of(1));
  await core.runCommand(updateCharacter, {
    characterId: character.id,
    draft: { ...character, art },
  });

  const { combat, characters } = core.host.tableStore.getState();
  const owners = listMapTokenOwners(combat, characters);
  await editor.applyEdit((elements) =>
    placeMapTokens(elements, { owners, view: DEFAULT_VIEWPORT, random }),
  );

  const display = await joinTestClient(await startTestHost(core));
  const portraitUrl = getImageUrl(display.getPairedState().pairing, art.imagePath);
  return { editor, random, display, portraitUrl };
}

test('a display receives the figure of a token outside a fight', async () => {
  const { display } = await openTableWithToken();

  expect(display.getPairedState().replica.figurePaths).toHaveProperty('ogre');
});

test('a display can download the portrait of a token outside a fight', async () => {
  const { portraitUrl } = await openTableWithToken();

  expect((await fetch(portraitUrl)).status).toBe(200);
});

test('the portrait of a covered token cannot be downloaded', async () => {
  const { editor, random, portraitUrl } = await openTableWithToken();

  await editor.applyEdit((elements) =>
    addFog(elements, { mode: 'cover', region: { kind: 'all' } }, random),
  );

  expect((await fetch(portraitUrl)).status).toBe(404);
});
