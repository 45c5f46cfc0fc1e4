import type { SceneContent } from '../drawing/index.ts';
import type { PlayerScene } from '../playerView/index.ts';
import type { Scene } from './scenes.ts';

/** The scene's name is omitted, because it can be a spoiler. */
export function createPlayerScene(scene: Scene, content: SceneContent): PlayerScene {
  return {
    properties: { id: scene.id, background: scene.background, viewport: scene.viewport },
    content: { elements: content.elements, activeStroke: content.activeStroke },
  };
}
