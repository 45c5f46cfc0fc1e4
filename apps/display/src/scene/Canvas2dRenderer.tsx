import {
  FOG_BITMAP_EDGE_PX,
  getCommandBounds,
  intersectRectangles,
  toScreenRectangle,
  uniteRectangles,
  type DrawCommand,
  type Rectangle,
  type ViewTransform,
} from '@tableside/core/drawing';
import type { SceneRendererProps } from '@tableside/ui/scene';
import { memo, type ReactNode } from 'react';
import { createCommandPainter } from './commandPainter.ts';
import { LayerCanvas } from './LayerCanvas.tsx';
import { createTilePainter } from './tilePainter.ts';

const STROKE_BOX_STEP_PX = 128;

/** The browser copies a whole canvas whenever it changes, so the active stroke gets a small one. */
function getStrokeBox(
  commands: readonly DrawCommand[],
  transform: ViewTransform,
): Rectangle | null {
  const sceneBounds = uniteRectangles(commands.map(getCommandBounds));
  if (sceneBounds === null) return null;

  const bounds = toScreenRectangle(sceneBounds, transform);
  const x = Math.floor(bounds.x / STROKE_BOX_STEP_PX) * STROKE_BOX_STEP_PX;
  const y = Math.floor(bounds.y / STROKE_BOX_STEP_PX) * STROKE_BOX_STEP_PX;
  return {
    x,
    y,
    width: Math.ceil((bounds.x + bounds.width - x) / STROKE_BOX_STEP_PX) * STROKE_BOX_STEP_PX,
    height: Math.ceil((bounds.y + bounds.height - y) / STROKE_BOX_STEP_PX) * STROKE_BOX_STEP_PX,
  };
}

interface CommandLayerProps {
  commands: readonly DrawCommand[];
  box: Rectangle;
  transform: ViewTransform;
  pixelRatio?: number;
}

function CommandLayer({ commands, ...props }: CommandLayerProps): ReactNode {
  if (commands.length === 0) return null;
  return <LayerCanvas content={commands} createPainter={createCommandPainter} {...props} />;
}

export const Canvas2dRenderer = memo(function Canvas2dRenderer({
  size,
  transform,
  backgroundColor,
  backdrop,
  tileLayer,
  drawings,
  activeStroke,
  fog,
}: SceneRendererProps): ReactNode {
  const box = { x: 0, y: 0, ...size };
  const wholeStrokeBox = getStrokeBox(activeStroke, transform);
  const strokeBox = wholeStrokeBox && intersectRectangles(wholeStrokeBox, box);
  const fogPixelRatio = Math.min(1, FOG_BITMAP_EDGE_PX / Math.max(size.width, size.height));

  return (
    <div style={{ position: 'absolute', ...size, backgroundColor }}>
      <CommandLayer commands={backdrop} box={box} transform={transform} />
      {tileLayer.tileKeys.length > 0 && (
        <LayerCanvas
          content={tileLayer}
          createPainter={createTilePainter}
          box={box}
          transform={transform}
        />
      )}
      <CommandLayer commands={drawings} box={box} transform={transform} />
      {strokeBox && <CommandLayer commands={activeStroke} box={strokeBox} transform={transform} />}
      <CommandLayer commands={fog} box={box} transform={transform} pixelRatio={fogPixelRatio} />
    </div>
  );
});
