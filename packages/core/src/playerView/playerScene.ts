import type {
  DrawnElement,
  MapTiles,
  MapTokenView,
  Rectangle,
  ScenePointer,
  SceneSettings,
  Stroke,
  TextElement,
} from '../drawing/index.ts';

export interface PlayerSceneProperties extends Omit<SceneSettings, 'type' | 'id'> {
  id: string;
  /** The fog inside `viewport`. */
  coveredAreas: readonly Rectangle[];
  /** The map tiles that have a revealed pixel. */
  tileKeys: readonly string[];
}

/** The revealed parts of the strokes and shapes. */
export interface PlayerSceneContent {
  elements: readonly DrawnElement[];
  activeStroke: Stroke | null;
}

/** What is drawn above the fog. */
export interface SceneOverlay {
  texts: readonly TextElement[];
  mapTokens: readonly MapTokenView[];
}

export interface PlayerScene {
  properties: PlayerSceneProperties;
  content: PlayerSceneContent;
  tiles: MapTiles;
  overlay: SceneOverlay;
  pointer: ScenePointer | null;
}
