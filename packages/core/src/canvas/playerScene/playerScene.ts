import type { Combat } from '../../combat/index.ts';
import {
  areOverlapping,
  containsPoint,
  containsRectangle,
  getFrameBounds,
  type FogElement,
  type MapTokenElement,
  type MapTokenView,
  type SceneContent,
  type SceneSettings,
  type TextElement,
} from '../../drawing/index.ts';
import { memoizeLastCall } from '../../memoize/index.ts';
import type { PlayerCharacter } from '../../party/index.ts';
import type { PlayerScene, PlayerSceneProperties } from '../../playerView/index.ts';
import { createFogMask, isPointRevealed, isWhollyRevealed, type FogMask } from '../fog/fogMask.ts';
import { createMapTokenViews, listPlayerMapTokenOwners } from '../mapTokens/mapTokenOwners.ts';
import { getSceneLayers } from '../sceneLayers.ts';
import { createRevealedContent } from './revealedDrawings.ts';
import { pickCurrentTiles, type CutTiles } from './tileCutting.ts';
import { getDisplayFogMask, getTilePlans, type TilePlans } from './tilePlans.ts';

const createProperties = memoizeLastCall(
  (
    id: string,
    settings: SceneSettings,
    mask: FogMask,
    plans: TilePlans,
  ): PlayerSceneProperties => ({
    id,
    background: settings.background,
    grid: settings.grid,
    viewport: settings.viewport,
    displayWidthInches: settings.displayWidthInches,
    coveredAreas: mask.coveredAreas,
    tileKeys: [...plans.keys()],
  }),
);

/** A text cannot be cut, so it is withheld while any part of it is covered, even outside the view. */
const listRevealedTexts = memoizeLastCall(
  (texts: readonly TextElement[], fog: readonly FogElement[], mask: FogMask): TextElement[] =>
    texts
      .filter(({ frame }) => {
        const bounds = getFrameBounds(frame);
        if (!areOverlapping(mask.bounds, bounds)) return false;
        const isInsideView = containsRectangle(mask.bounds, bounds);
        return isWhollyRevealed(isInsideView ? mask : createFogMask(fog, bounds), bounds);
      })
      .map(({ id, frame, text, color }) => ({ type: 'text', id, frame, text, color })),
);

const listRevealedMapTokens = memoizeLastCall(
  (
    mapTokens: readonly MapTokenElement[],
    combat: Combat,
    characters: readonly PlayerCharacter[],
    mask: FogMask,
  ): MapTokenView[] =>
    createMapTokenViews(mapTokens, listPlayerMapTokenOwners(combat, characters)).filter(
      ({ frame }) => isPointRevealed(mask, frame.center),
    ),
);

interface LiveSceneState {
  liveSceneContent: SceneContent;
  cutTiles: CutTiles;
  combat: Combat;
  characters: readonly PlayerCharacter[];
}

/**
 * Returns what is revealed inside the display's view. The scene's name is omitted, because it can
 * be a spoiler. Each part is cached, because this runs for every client on every pointer sample.
 */
export function createPlayerScene(sceneId: string, state: LiveSceneState): PlayerScene {
  const { liveSceneContent: content, cutTiles, combat, characters } = state;
  const { settings, drawings, fog, texts, mapTokens } = getSceneLayers(content.elements);
  const mask = getDisplayFogMask(content.elements);
  const plans = getTilePlans(content.elements);

  return {
    properties: createProperties(sceneId, settings, mask, plans),
    content: createRevealedContent(drawings, content.activeStroke, mask),
    tiles: pickCurrentTiles(plans, cutTiles),
    overlay: {
      texts: listRevealedTexts(texts, fog, mask),
      mapTokens: listRevealedMapTokens(mapTokens, combat, characters, mask),
    },
    pointer:
      content.pointer && containsPoint(mask.bounds, content.pointer) ? content.pointer : null,
  };
}
