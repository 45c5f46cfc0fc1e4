import { createFogMask, isPointRevealed, type SceneEditor } from '@tableside/core/canvas';
import { formatCombatantName, getHealthBand } from '@tableside/core/combat';
import {
  areOverlapping,
  getFrameBounds,
  type MapTokenView,
  type Rectangle,
} from '@tableside/core/drawing';
import { PointerMark, SceneOverlayItems } from '@tableside/ui/scene';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { useCreatures, useSceneLayer, type EditingProps } from '../sceneHooks.ts';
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
  const creatures = useCreatures();
  const activeId = useTableState(({ combat }) => combat.activeCombatantId);
  const mask = useMemo(() => createFogMask(fog, view), [fog, view]);

  const mapTokens = tokenElements.flatMap(({ combatantId, frame }): MapTokenView[] => {
    const combatant = creatures.find(({ id }) => id === combatantId);
    if (!combatant) return [];
    const { id, number, art } = combatant;
    const name = formatCombatantName(combatant);
    const isDown = getHealthBand(combatant) === 'down';
    return [{ id, frame, name, number, art, isActive: id === activeId, isDown }];
  });

  const concealedItems = [
    ...creatures.filter(({ revealed }) => !revealed),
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
