import { getSceneLayers, type Elements } from '../sceneLayers.ts';
import type { ToolContext } from './toolContext.ts';

/** Returns whether the edit from `before` to `after` added covering fog or hid an image. */
function isConcealingEdit(before: Elements, after: Elements): boolean {
  const earlierLayers = getSceneLayers(before);
  const { fog, images } = getSceneLayers(after);
  const earlierFog = new Set(earlierLayers.fog);
  const earlierShownIds = earlierLayers.images.filter(({ isShown }) => isShown).map(({ id }) => id);

  return (
    fog.some((element) => element.mode === 'cover' && !earlierFog.has(element)) ||
    images.some(({ id, isShown }) => !isShown && earlierShownIds.includes(id))
  );
}

/** Undoes the last edit, or sets `isConfirmingUndo` if players would see what that edit concealed. */
export async function requestUndo({ editor, toolStore, isSceneLive }: ToolContext): Promise<void> {
  const { history, historyIndex } = editor.store.getState();
  const previousElements = history[historyIndex - 1];
  if (previousElements === undefined) return;

  if (isSceneLive && isConcealingEdit(previousElements, editor.getElements())) {
    toolStore.setState({ isConfirmingUndo: true });
  } else {
    await editor.undo();
  }
}
