import type {
  CanvasElement,
  FogElement,
  ImageElement,
  MapTokenElement,
  Rectangle,
  SceneContent,
  SceneSettings,
  Shape,
  Stroke,
  TextElement,
} from '../drawing/index.ts';
import { hasSameItems, memoizeByReference } from '../memoize/index.ts';

export type Elements = readonly CanvasElement[];

export const EMPTY_SCENE_CONTENT: SceneContent = {
  elements: [],
  activeStroke: null,
  pointer: null,
};

export const DEFAULT_VIEWPORT: Rectangle = { x: 0, y: 0, width: 1920, height: 1080 };

export const DEFAULT_SCENE_SETTINGS: SceneSettings = {
  type: 'settings',
  id: 'settings',
  background: 'parchment',
  grid: {
    shape: 'square',
    cellSize: 80,
    origin: { x: 0, y: 0 },
    isVisible: false,
    isSnapping: false,
  },
  viewport: DEFAULT_VIEWPORT,
  displayWidthInches: null,
};

/** A scene's elements by type, from back to front. A layer that an edit left alone keeps its reference. */
export interface SceneLayers {
  settings: SceneSettings;
  images: readonly ImageElement[];
  drawings: readonly (Stroke | Shape)[];
  fog: readonly FogElement[];
  texts: readonly TextElement[];
  mapTokens: readonly MapTokenElement[];
}

const EMPTY_LAYER: readonly never[] = [];
const layerByLastElement = new WeakMap<CanvasElement, Elements>();

/** Returns the previous array with the same items, if there is one, so that caches keyed by it stay valid. */
function internLayer<Element extends CanvasElement>(layer: Element[]): readonly Element[] {
  const lastElement = layer.at(-1);
  if (lastElement === undefined) return EMPTY_LAYER;

  const previousLayer = layerByLastElement.get(lastElement);
  if (previousLayer && hasSameItems(previousLayer, layer)) return previousLayer as Element[];
  layerByLastElement.set(lastElement, layer);
  return layer;
}

export const getSceneLayers = memoizeByReference((elements: Elements): SceneLayers => ({
  settings: elements.find((element) => element.type === 'settings') ?? DEFAULT_SCENE_SETTINGS,
  images: internLayer(elements.filter((element) => element.type === 'image')),
  drawings: internLayer(
    elements.filter((element) => element.type === 'stroke' || element.type === 'shape'),
  ),
  fog: internLayer(elements.filter((element) => element.type === 'fog')),
  texts: internLayer(elements.filter((element) => element.type === 'text')),
  mapTokens: internLayer(elements.filter((element) => element.type === 'mapToken')),
}));
