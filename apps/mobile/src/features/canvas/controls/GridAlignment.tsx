import {
  alignGridToArea,
  countGridColumns,
  updateGrid,
  type SceneEditor,
} from '@tableside/core/canvas';
import { getFrameBounds } from '@tableside/core/drawing';
import { NumberField } from '@tableside/ui/forms';
import { Button } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { useToolSettings } from '../canvasStore.ts';
import { useSceneEdit, useSceneLayer } from '../sceneHooks.ts';
import { TOOLS } from '../toolbar/toolCatalog.ts';

const COLUMN_COUNT = { min: 2, max: 200 };
const COLUMN_COUNT_MESSAGE = `Enter a number from ${COLUMN_COUNT.min} to ${COLUMN_COUNT.max}`;

function isValidCount(count: number | null): count is number {
  return count !== null && count >= COLUMN_COUNT.min && count <= COLUMN_COUNT.max;
}

/** Fits the grid to the rearmost image or, without one, to the display's view. */
export function GridAlignment({
  editor,
  onClose,
}: {
  editor: SceneEditor;
  onClose: () => void;
}): ReactNode {
  const editScene = useSceneEdit(editor);
  const [, updateSettings] = useToolSettings();
  const { grid, viewport } = useSceneLayer(editor, 'settings');
  const [map] = useSceneLayer(editor, 'images');
  // With true scale on, the viewport follows the cell size, so the area is fixed when the sheet opens.
  const [area] = useState(map ? getFrameBounds(map.frame) : viewport);
  const [columnCount, setColumnCount] = useState<number | null>(
    Number(countGridColumns(grid, area).toFixed(1)),
  );

  function changeColumnCount(count: number | null): void {
    setColumnCount(count);
    if (isValidCount(count)) editScene((elements) => alignGridToArea(elements, area, count));
  }

  function startMapAlignment(): void {
    if (!grid.isVisible) editScene((elements) => updateGrid(elements, { isVisible: true }));
    updateSettings({ tool: 'alignGrid' });
    onClose();
  }

  return (
    <>
      <NumberField
        label="Cells across"
        keyboardType="decimal-pad"
        value={columnCount}
        error={isValidCount(columnCount) ? undefined : COLUMN_COUNT_MESSAGE}
        onChange={changeColumnCount}
      />
      <Button
        label={TOOLS.alignGrid.label}
        icon={TOOLS.alignGrid.icon}
        onPress={startMapAlignment}
      />
    </>
  );
}
