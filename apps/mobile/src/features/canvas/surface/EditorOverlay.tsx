import {
  createFogMask,
  createMapTokenViews,
  isPointRevealed,
  type SceneEditor,
} from '@tableside/core/canvas';
import { areOverlapping, getFrameBounds, type Rectangle } from '@tableside/core/drawing';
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
        texts={texts}
        mapTokens={mapTokens}
        concealedIds={new Set(concealedItems.map(({ id }) => id))}
      />
      <EditorPointer editor={editor} view={view} />
    </>
  );
}
