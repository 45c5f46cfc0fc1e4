import {
  createFogMask,
  createMapTokenViews,
  isPointRevealed,
  PEN_COLORS,
  type FogMask,
  type SceneEditor,
} from '@tableside/core/canvas';
import {
  areOverlapping,
  containsPoint,
  getFrameBounds,
  type Rectangle,
  type TextElement,
} from '@tableside/core/drawing';
import { PointerMark, SceneOverlayItems } from '@tableside/ui/scene';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useMapTokenOwners, useSceneLayer, type EditingProps } from '../sceneHooks.ts';
import { useDraftVersions } from './draftHooks.ts';

function EditorPointer({ editor, view }: { editor: SceneEditor; view: Rectangle }): ReactNode {
  const pointer = useStore(editor.store, ({ content }) => content.pointer);
  const size = Math.max(view.width, view.height);
  return pointer && <PointerMark key={pointer.id} position={pointer} size={size} />;
}

/** Dark text cannot be read on the fog, so the GM sees a covered text in white. */
function lightenCoveredText(text: TextElement, { coveredAreas }: FogMask): TextElement {
  const isCovered = coveredAreas.some((area) => containsPoint(area, text.frame.center));
  return isCovered ? { ...text, color: PEN_COLORS.White } : text;
}

/** The GM's texts, map tokens and pointer. Items that are hidden or covered are translucent. */
export function EditorOverlay({
  editor,
  toolStore,
  view,
}: EditingProps & { view: Rectangle }): ReactNode {
  const texts = useDraftVersions(toolStore, useSceneLayer(editor, 'texts'));
  const tokenElements = useDraftVersions(toolStore, useSceneLayer(editor, 'mapTokens'));
  const fog = useSceneLayer(editor, 'fog');
  const owners = useMapTokenOwners();
  const mask = useMemo(() => createFogMask(fog, view), [fog, view]);

  const mapTokens = createMapTokenViews(tokenElements, owners);
  const concealedItems = [
    ...owners.filter(({ isRevealed }) => !isRevealed).map(({ appearance }) => appearance),
    ...mapTokens.filter(({ frame }) => !isPointRevealed(mask, frame.center)),
    ...texts.filter(({ frame }) => {
      const bounds = getFrameBounds(frame);
      return mask.coveredAreas.some((area) => areOverlapping(area, bounds));
    }),
  ];

  return (
    <>
      <SceneOverlayItems
        texts={texts.map((text) => lightenCoveredText(text, mask))}
        mapTokens={mapTokens}
        concealedIds={new Set(concealedItems.map(({ id }) => id))}
      />
      <EditorPointer editor={editor} view={view} />
    </>
  );
}
