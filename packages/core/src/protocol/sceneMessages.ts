import { dequal } from 'dequal/lite';
import type { ScenePointer } from '../drawing/index.ts';
import type { PlayerScene, PlayerSceneProperties, SceneOverlay } from '../playerView/index.ts';
import {
  applyCanvasOperations,
  diffSceneContent,
  type CanvasOperation,
} from './canvasOperations.ts';

export interface TileMessage {
  t: 'canvas.tile';
  tileKey: string;
  bytes: Uint8Array;
}

export type SceneMessage =
  | { t: 'scene'; properties: PlayerSceneProperties | null }
  | { t: 'canvas.overlay'; overlay: SceneOverlay }
  | { t: 'canvas.pointer'; pointer: ScenePointer | null }
  | { t: 'canvas.delta'; ops: CanvasOperation[] }
  | TileMessage;

/** Returns the scene that a client starts with. Its other parts follow as messages. */
export function createEmptyScene(properties: PlayerSceneProperties): PlayerScene {
  return {
    properties,
    content: { elements: [], activeStroke: null },
    tiles: {},
    overlay: { texts: [], mapTokens: [] },
    pointer: null,
  };
}

/** Returns the most urgent message that moves `sent` towards `target`. Tiles are last. */
export function getNextSceneMessage(
  sent: PlayerScene | null,
  target: PlayerScene | null,
): SceneMessage | null {
  if (!dequal(sent?.properties, target?.properties)) {
    return { t: 'scene', properties: target?.properties ?? null };
  }
  if (sent === null || target === null) return null;

  const { overlay, pointer } = target;
  if (!dequal(sent.overlay, overlay)) return { t: 'canvas.overlay', overlay };
  if (!dequal(sent.pointer, pointer)) return { t: 'canvas.pointer', pointer };

  const ops = diffSceneContent(sent.content, target.content);
  if (ops.length > 0) return { t: 'canvas.delta', ops };

  if (sent.tiles === target.tiles) return null;
  const tile = Object.entries(target.tiles).find(([key, bytes]) => sent.tiles[key] !== bytes);
  return tile ? { t: 'canvas.tile', tileKey: tile[0], bytes: tile[1] } : null;
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return dequal(previous, next) ? previous : next;
}

function applyProperties(
  scene: PlayerScene | null,
  properties: PlayerSceneProperties,
): PlayerScene {
  if (scene?.properties.id !== properties.id) return createEmptyScene(properties);

  const tileKeys = new Set(properties.tileKeys);
  return {
    ...scene,
    // Unchanged references tell renderers that their cached bitmaps are current.
    properties: {
      ...properties,
      grid: reuseIfEqual(scene.properties.grid, properties.grid),
      viewport: reuseIfEqual(scene.properties.viewport, properties.viewport),
    },
    tiles: Object.fromEntries(Object.entries(scene.tiles).filter(([key]) => tileKeys.has(key))),
  };
}

export function applySceneMessage(
  scene: PlayerScene | null,
  message: SceneMessage,
): PlayerScene | null {
  if (message.t === 'scene')
    return message.properties && applyProperties(scene, message.properties);
  if (scene === null) return null;

  switch (message.t) {
    case 'canvas.overlay':
      return { ...scene, overlay: message.overlay };
    case 'canvas.pointer':
      return { ...scene, pointer: message.pointer };
    case 'canvas.delta':
      return { ...scene, content: applyCanvasOperations(scene.content, message.ops) };
    case 'canvas.tile':
      return { ...scene, tiles: { ...scene.tiles, [message.tileKey]: message.bytes } };
  }
}
