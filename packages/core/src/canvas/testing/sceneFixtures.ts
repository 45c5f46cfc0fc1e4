import {
  createActiveCampaign,
  createTestScene,
  openTestCore,
  recordPlayerMessages,
} from '@tableside/test';
import {
  createCenteredRectangle,
  createFrame,
  listCorners,
  type FogElement,
  type ImageElement,
  type Point,
  type Rectangle,
  type Shape,
  type TextElement,
  type Vertex,
} from '../../drawing/index.ts';
import { createPlayerView, PREVIEW_RECIPIENT } from '../../sessionHost/index.ts';
import {
  createToolStore,
  DEFAULT_TOOL_SETTINGS,
  getSceneLayers,
  listMapTokenOwners,
  placeMapTokens,
  startToolGesture,
  type Elements,
  type ToolContext,
  type ToolSettings,
} from '../index.ts';

export function createRectangle(x: number, y: number, width: number, height = width): Rectangle {
  return { x, y, width, height };
}

export const COVER_ALL: FogElement = {
  type: 'fog',
  id: 'all',
  mode: 'cover',
  region: { kind: 'all' },
};

export function createFog(mode: FogElement['mode'], area: Rectangle): FogElement {
  const id = `${mode} ${Object.values(area).join(' ')}`;
  return { type: 'fog', id, mode, region: { kind: 'polygon', vertices: listCorners(area) } };
}

export function createImage(
  bounds: Rectangle,
  overrides: Partial<ImageElement> = {},
): ImageElement {
  return {
    type: 'image',
    id: 'map',
    frame: createFrame(bounds),
    imagePath: 'images/map.jpeg',
    pixelSize: { width: bounds.width, height: bounds.height },
    isShown: true,
    ...overrides,
  };
}

export function createText(text: string, bounds: Rectangle): TextElement {
  return { type: 'text', id: `text ${text}`, frame: createFrame(bounds), text, color: '#000000' };
}

export function createBox(id: string, bounds: Rectangle, fillColor: string | null = null): Shape {
  const frame = createFrame(bounds);
  return {
    type: 'shape',
    id,
    geometry: { kind: 'rectangle' },
    frame,
    color: '#000000',
    width: 4,
    fillColor,
  };
}

function toSample([x, y, pressure = 0.5]: Vertex) {
  return { x, y, pressure };
}

/** Opens a live scene with `elements`, and records what a player who then joins receives. */
export async function openLiveScene(elements: Elements = []) {
  const core = await openTestCore();
  const campaign = await createActiveCampaign(core);
  const editor = await createTestScene(core, campaign, { live: true });
  await editor.beginEdit().commit(elements);
  const toolStore = createToolStore();
  const { tableStore } = core.host;

  function listOwners() {
    const { combat, characters } = tableStore.getState();
    return listMapTokenOwners(combat, characters);
  }

  /** Places the tokens while the GM's view is one cell around `center`. */
  function placeTokens(center: Point) {
    const view = createCenteredRectangle(center, { width: 80, height: 80 });
    const placement = { owners: listOwners(), view, random: core.services.random };
    return editor.applyEdit((currentElements) => placeMapTokens(currentElements, placement));
  }

  /** The zoom is one point per scene unit. */
  function createToolContext(changes: Partial<ToolSettings> = {}): ToolContext {
    const { random, clock } = core.services;
    const settings = { ...DEFAULT_TOOL_SETTINGS, ...changes };
    const combatantIds = listOwners().flatMap(({ ids }) => ids);
    return {
      editor,
      toolStore,
      settings,
      isSceneLive: true,
      scale: 1,
      combatantIds,
      random,
      clock,
    };
  }

  function startTool(changes: Partial<ToolSettings>, start: Vertex) {
    return startToolGesture(createToolContext(changes), toSample(start));
  }

  async function applyTool(changes: Partial<ToolSettings>, start: Vertex, ...vertices: Vertex[]) {
    const gesture = startTool(changes, start);
    for (const vertex of vertices) gesture?.move(toSample(vertex));
    await gesture?.finish();
  }

  return {
    core,
    campaign,
    editor,
    toolStore,
    createToolContext,
    placeTokens,
    startTool,
    applyTool,
    messages: recordPlayerMessages(core),
    getLayers: () => getSceneLayers(editor.getElements()),
    getPlayerScene: () => createPlayerView(tableStore.getState(), PREVIEW_RECIPIENT).scene,
  };
}
