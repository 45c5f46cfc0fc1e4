import { Group } from '@shopify/react-native-skia';
import {
  getContentBounds,
  getSceneLayers,
  type Elements,
  type SceneEditor,
} from '@tableside/core/canvas';
import { inflateRectangle, uniteRectangles, type Rectangle } from '@tableside/core/drawing';
import { useMemo, useState, type ReactNode } from 'react';
import { CommandBitmap, FogBitmap } from '../rendering/CommandLayers.tsx';
import {
  createDrawingCommands,
  createViewFogCommands,
  GM_FOG_OPACITY,
} from '../rendering/sceneCommands.ts';

const OVERVIEW_EDGE_PX = 1536;
const MARGIN_RATIO = 0.25;
const EMPTY_RECTANGLE = { x: 0, y: 0, width: 0, height: 0 };

function OverviewBitmaps({ elements }: { elements: Elements }): ReactNode {
  const { settings, drawings, fog } = getSceneLayers(elements);
  const { viewport } = settings;
  const { x, y, width, height } = useMemo(
    () => uniteRectangles([viewport, getContentBounds(elements) ?? viewport]) ?? viewport,
    [viewport, elements],
  );
  const view = useMemo(
    () => inflateRectangle({ x, y, width, height }, Math.max(width, height) * MARGIN_RATIO),
    [x, y, width, height],
  );
  const drawingCommands = useMemo(() => createDrawingCommands(drawings), [drawings]);
  const fogCommands = useMemo(() => createViewFogCommands(fog, view), [fog, view]);

  return (
    <>
      <CommandBitmap
        commands={drawingCommands}
        view={view}
        pixelScale={OVERVIEW_EDGE_PX / Math.max(view.width, view.height)}
      />
      <FogBitmap commands={fogCommands} view={view} opacity={GM_FOG_OPACITY} />
    </>
  );
}

interface OverviewLayerProps {
  editor: SceneEditor;
  /** The part of the scene that has sharp bitmaps. */
  excludedView: Rectangle;
  isVisible: boolean;
}

/**
 * A coarse picture of the whole scene, for what a moving camera brings into view. It keeps its
 * bitmaps while it is hidden, and catches up with the scene only when it is shown.
 */
export function OverviewLayer({ editor, excludedView, isVisible }: OverviewLayerProps): ReactNode {
  const [elements, setElements] = useState<Elements | null>(null);
  if (isVisible && elements !== editor.getElements()) setElements(editor.getElements());
  if (elements === null) return null;

  return (
    <Group clip={isVisible ? excludedView : EMPTY_RECTANGLE} invertClip={isVisible}>
      <OverviewBitmaps elements={elements} />
    </Group>
  );
}
