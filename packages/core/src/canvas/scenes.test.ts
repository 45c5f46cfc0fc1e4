import { createTestStroke } from '@tableside/test';
import { expect, test } from 'vitest';
import { createScene, duplicateScene, listScenes, renameScene, setLiveScene } from './index.ts';
import { openLiveScene } from './testing/sceneFixtures.ts';

test('concurrent createScene calls choose different names', async () => {
  const { core, campaign } = await openLiveScene();
  const input = { campaignId: campaign.id };

  const scenes = await Promise.all([
    core.runCommand(createScene, input),
    core.runCommand(createScene, input),
  ]);

  expect(scenes.map(({ name }) => name)).toEqual(['Scene 2', 'Scene 3']);
});

test('setLiveScene leaves one scene live', async () => {
  const { core, campaign } = await openLiveScene();
  const { id } = await core.runCommand(createScene, { campaignId: campaign.id });

  await core.runCommand(setLiveScene, { campaignId: campaign.id, sceneId: id });

  const scenes = await listScenes(core.reader, campaign.id);
  expect(scenes.filter(({ live }) => live)).toMatchObject([{ name: 'Scene 2' }]);
});

test('renameScene stores the trimmed name', async () => {
  const { core, campaign } = await openLiveScene();
  const [{ id }] = await listScenes(core.reader, campaign.id);

  await core.runCommand(renameScene, { id, name: ' Crypt ' });

  expect(await listScenes(core.reader, campaign.id)).toMatchObject([{ name: 'Crypt' }]);
});

test('the duplicate of a live scene is not live', async () => {
  const { core, campaign } = await openLiveScene();
  const [scene] = await listScenes(core.reader, campaign.id);

  const copy = await core.runCommand(duplicateScene, scene);

  expect(copy.live).toBe(false);
});

test('a duplicate keeps its elements when the original changes', async () => {
  const { core, campaign, editor } = await openLiveScene([
    createTestStroke('a'),
    createTestStroke('b'),
  ]);
  const [scene] = await listScenes(core.reader, campaign.id);
  const copy = await core.runCommand(duplicateScene, scene);

  await editor.applyEdit(() => []);

  const copyEditor = await core.openSceneEditor(copy.id);
  expect(copyEditor.getElements().map(({ id }) => id)).toEqual(['a', 'b']);
});
