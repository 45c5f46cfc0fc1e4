import {
  createActiveCampaign,
  createTestCoreServices,
  createTestScene,
  createTestStroke,
  openTestCore,
} from '@tableside/test';
import { expect, test } from 'vitest';
import { COVER_ALL, openLiveScene } from './testing/sceneFixtures.ts';

async function openLiveEditor(services = createTestCoreServices()) {
  const core = await openTestCore(services);
  const editor = await createTestScene(core, await createActiveCampaign(core), { live: true });
  return { core, editor };
}

function commitStrokes(editor, ids) {
  return editor.beginEdit().commit(ids.map((id) => createTestStroke(id)));
}

async function listIdsAfterRestart(core) {
  await core.close();
  const { host } = await openTestCore(core.services);
  return host.tableStore.getState().liveSceneContent.elements.map(({ id }) => id);
}

test('a stroke reaches the host before pen-up', async () => {
  const { core, startTool } = await openLiveScene();

  startTool({ tool: 'pen' }, [1.23, 2, 0.456]);

  expect(core.host.tableStore.getState().liveSceneContent.activeStroke.points).toEqual([
    [1.2, 2, 0.46],
  ]);
});

test('a commit keeps an element that was added during its edit', async () => {
  const { editor } = await openLiveEditor();
  const edit = editor.beginEdit();
  await commitStrokes(editor, ['imported']);

  await edit.commit([createTestStroke('drawn')]);

  expect(editor.getElements().map(({ id }) => id)).toEqual(['imported', 'drawn']);
});

test('a preview keeps fog that was added during its edit', async () => {
  const { editor, getPlayerScene } = await openLiveScene();
  const edit = editor.beginEdit();
  await editor.applyEdit(() => [COVER_ALL]);

  edit.previewElements([createTestStroke('wall')]);

  expect(getPlayerScene().content.elements).toEqual([]);
});

test('an undone erase is stored in its original order', async () => {
  const { core, editor } = await openLiveEditor();
  await commitStrokes(editor, ['a', 'b', 'c']);
  await commitStrokes(editor, ['a', 'c']);

  await editor.undo();

  expect(await listIdsAfterRestart(core)).toEqual(['a', 'b', 'c']);
});

test('a stroke whose save failed is stored by the next save', async () => {
  const { core, editor } = await openLiveEditor();
  core.services.sqlite.isDiskFull = true;
  await expect(commitStrokes(editor, ['a'])).rejects.toThrow('disk is full');
  core.services.sqlite.isDiskFull = false;

  const edit = editor.beginEdit();
  await edit.commit([...edit.baseElements, createTestStroke('b')]);

  expect(await listIdsAfterRestart(core)).toEqual(['a', 'b']);
});
