import type { SceneEditor } from '@tableside/core/canvas';
import { createGridCommands, SCENE_BACKGROUNDS, type Rectangle } from '@tableside/core/drawing';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  CommandBitmap,
  CommandPicture,
  FogBitmap,
  type RasterView,
} from '../rendering/CommandLayers.tsx';
import { MapImage, type MapImageSource } from '../rendering/MapImage.tsx';
import {
  createDrawingCommands,
  createViewFogCommands,
  GM_FOG_OPACITY,
} from '../rendering/sceneCommands.ts';
import { useSceneLayer, type EditingProps } from '../sceneHooks.ts';
import { useDraftVersions } from './draftHooks.ts';

// These render in Skia's own reconciler, which has neither the app's contexts nor useEffectEvent.

type ImageLayerProps = EditingProps & MapImageSource & { pixelScale: number };

export function ImageLayer({ editor, toolStore, ...imageProps }: ImageLayerProps): ReactNode {
  const images = useDraftVersions(toolStore, useSceneLayer(editor, 'images'));
  return images.map((image) => <MapImage key={image.id} element={image} {...imageProps} />);
}

/** The grid and the finished drawings, except those that are being dragged. */
export function DrawingLayer({
  editor,
  toolStore,
  view,
  pixelScale,
}: EditingProps & RasterView): ReactNode {
  const { grid, background } = useSceneLayer(editor, 'settings');
  const drawings = useSceneLayer(editor, 'drawings');
  const draftIds = useStore(
    toolStore,
    useShallow(({ draftElements }) => new Set(draftElements.map(({ id }) => id))),
  );

  const gridCommands = useMemo(
    () => createGridCommands(grid, view, SCENE_BACKGROUNDS[background].gridColor),
    [grid, view, background],
  );
  const commands = useMemo(
    () => [
      ...gridCommands,
      ...createDrawingCommands(drawings.filter(({ id }) => !draftIds.has(id))),
    ],
    [gridCommands, drawings, draftIds],
  );
  return <CommandBitmap commands={commands} view={view} pixelScale={pixelScale} />;
}

/** The active stroke, and the drawings that are being created or dragged. */
export function DraftLayer({ editor, toolStore }: EditingProps): ReactNode {
  const activeStroke = useStore(editor.store, ({ content }) => content.activeStroke);
  const drafts = useStore(toolStore, (state) => state.draftElements);
  const commands = useMemo(() => {
    const drawings = drafts.filter((draft) => draft.type === 'stroke' || draft.type === 'shape');
    return createDrawingCommands(activeStroke ? [activeStroke] : drawings);
  }, [activeStroke, drafts]);
  return <CommandPicture commands={commands} />;
}

export function FogLayer({ editor, view }: { editor: SceneEditor; view: Rectangle }): ReactNode {
  const fog = useSceneLayer(editor, 'fog');
  const commands = useMemo(() => createViewFogCommands(fog, view), [fog, view]);
  return <FogBitmap commands={commands} view={view} opacity={GM_FOG_OPACITY} />;
}
