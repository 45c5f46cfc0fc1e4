import {
  createActiveCampaign,
  createTestCoreServices,
  createTestScene,
  createTestStroke,
  openTestCore,
} from '@tableside/test';
import { expect, test } from 'vitest';
import { startPenGesture } from './index.ts';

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
  const { core, editor } = await openLiveEditor();

  startPenGesture(editor.beginEdit(), { id: 'a', color: '#000000', width: 4 }).move({
    x: 1.23,
    y: 2,
    pressure: 0.456,
  });

  expect(core.host.tableStore.getState().liveSceneContent.activeStroke.points).toEqual([
    [1.2, 2, 0.46],
  ]);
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
