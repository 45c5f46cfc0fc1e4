import { updateGrid, updateSceneSettings, type SceneEditor } from '@tableside/core/canvas';
import { SCENE_BACKGROUNDS, type GridShape, type SceneBackground } from '@tableside/core/drawing';
import { ChoiceField, SwitchRow } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import type { ChipOption } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useSceneEdit, useSceneLayer } from '../sceneHooks.ts';
import { GridAlignment } from './GridAlignment.tsx';

const BACKGROUND_OPTIONS = Object.entries(SCENE_BACKGROUNDS).map(([value, { label }]) => ({
  value: value as SceneBackground,
  label,
}));

const GRID_OPTIONS: ChipOption<GridShape | 'none'>[] = [
  { value: 'none', label: 'None' },
  { value: 'square', label: 'Square' },
  { value: 'hexRows', label: 'Hex rows' },
  { value: 'hexColumns', label: 'Hex columns' },
];

export function GridSheet({
  editor,
  onClose,
}: {
  editor: SceneEditor;
  onClose: () => void;
}): ReactNode {
  const editScene = useSceneEdit(editor);
  const { grid, background } = useSceneLayer(editor, 'settings');

  function selectShape(shape: GridShape | 'none'): void {
    const changes =
      shape === 'none'
        ? { isVisible: false, isSnapping: false }
        : { shape, isVisible: true, isSnapping: true };
    editScene((elements) => updateGrid(elements, changes));
  }

  return (
    <Sheet title="Grid and background" onClose={onClose}>
      <ChoiceField
        label="Background"
        options={BACKGROUND_OPTIONS}
        value={background}
        onChange={(value) =>
          editScene((elements) => updateSceneSettings(elements, { background: value }))
        }
      />
      <ChoiceField
        label="Grid"
        options={GRID_OPTIONS}
        value={grid.isVisible ? grid.shape : 'none'}
        onChange={selectShape}
      />
      <SwitchRow
        title="Snap to grid"
        subtitle="Tokens, shapes and pictures"
        isOn={grid.isSnapping}
        onChange={(isSnapping) => editScene((elements) => updateGrid(elements, { isSnapping }))}
      />
      <GridAlignment key={grid.shape} editor={editor} onClose={onClose} />
    </Sheet>
  );
}
