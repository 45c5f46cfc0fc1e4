import { getSceneLayers, type Elements } from '../sceneLayers.ts';
import type { HistoryStep, ToolContext } from './toolContext.ts';

/** Returns whether `next` removes a cover from `current`, adds a reveal or shows another image. */
function isRevealingChange(current: Elements, next: Elements): boolean {
  const currentLayers = getSceneLayers(current);
  const nextLayers = getSceneLayers(next);
  const currentFog = new Set(currentLayers.fog);
  const nextFog = new Set(nextLayers.fog);
  // Without a cover, everything is visible already, so a reveal shows nothing new.
  const hasCover = currentLayers.fog.some(({ mode }) => mode === 'cover');
  const shownIds = currentLayers.images.filter(({ isShown }) => isShown).map(({ id }) => id);

  return (
    currentLayers.fog.some((element) => element.mode === 'cover' && !nextFog.has(element)) ||
    (hasCover &&
      nextLayers.fog.some((element) => element.mode === 'reveal' && !currentFog.has(element))) ||
    nextLayers.images.some(({ id, isShown }) => isShown && !shownIds.includes(id))
  );
}

function isWhollyCovered(elements: Elements): boolean {
  const lastFog = getSceneLayers(elements).fog.at(-1);
  return lastFog?.mode === 'cover' && lastFog.region.kind === 'all';
}

/** Applies `step`, or stores it as `unconfirmedStep` if it would show players something concealed. */
export async function requestHistoryStep(
  { editor, toolStore, isSceneLive }: ToolContext,
  step: HistoryStep,
): Promise<void> {
  const { history, historyIndex } = editor.store.getState();
  const nextElements = history[step === 'undo' ? historyIndex - 1 : historyIndex + 1];
  if (nextElements === undefined) return;

  const needsConfirmation =
    isSceneLive &&
    !isWhollyCovered(nextElements) &&
    isRevealingChange(editor.getElements(), nextElements);
  if (needsConfirmation) toolStore.setState({ unconfirmedStep: step });
  else await editor[step]();
}
