import { alignGridToArea, updateGrid, type SceneEditor } from '@tableside/core/canvas';
import { getFrameBounds } from '@tableside/core/drawing';
import { NumberField } from '@tableside/ui/forms';
import { Button, commonStyles, FormField, IconButton, Row } from '@tableside/ui/primitives';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToolSettings } from '../canvasStore.ts';
import { useSceneEdit, useSceneLayer } from '../sceneHooks.ts';
import { TOOLS } from '../toolbar/toolCatalog.ts';

const COLUMN_COUNT = { min: 2, max: 200 };
const NUDGE_CELL_RATIO = 1 / 16;
const NUDGES = [
  { label: 'Move grid left', icon: ArrowLeft, x: -1, y: 0 },
  { label: 'Move grid right', icon: ArrowRight, x: 1, y: 0 },
  { label: 'Move grid up', icon: ArrowUp, x: 0, y: -1 },
  { label: 'Move grid down', icon: ArrowDown, x: 0, y: 1 },
];

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });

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
    Number((area.width / grid.cellSize).toFixed(1)),
  );

  function isValidCount(count: number | null): count is number {
    return count !== null && count >= COLUMN_COUNT.min && count <= COLUMN_COUNT.max;
  }

  function changeColumnCount(count: number | null): void {
    setColumnCount(count);
    if (isValidCount(count)) editScene((elements) => alignGridToArea(elements, area, count));
  }

  function nudgeGrid(x: number, y: number): void {
    const distance = grid.cellSize * NUDGE_CELL_RATIO;
    const origin = { x: grid.origin.x + x * distance, y: grid.origin.y + y * distance };
    editScene((elements) => updateGrid(elements, { origin }));
  }

  function startDragAlignment(): void {
    updateSettings({ tool: 'alignGrid' });
    onClose();
  }

  return (
    <>
      <Row gap={12} style={styles.fields}>
        <View style={commonStyles.fill}>
          <NumberField
            label="Cells across"
            keyboardType="decimal-pad"
            value={columnCount}
            error={
              isValidCount(columnCount)
                ? undefined
                : `From ${COLUMN_COUNT.min} to ${COLUMN_COUNT.max}`
            }
            onChange={changeColumnCount}
          />
        </View>
        <FormField label="Position">
          <Row gap={4}>
            {NUDGES.map(({ label, icon, x, y }) => (
              <IconButton
                key={label}
                label={label}
                icon={icon}
                size={48}
                variant="secondary"
                onPress={() => nudgeGrid(x, y)}
              />
            ))}
          </Row>
        </FormField>
      </Row>
      {map && grid.shape === 'square' && (
        <Button
          label={TOOLS.alignGrid.label}
          icon={TOOLS.alignGrid.icon}
          onPress={startDragAlignment}
        />
      )}
    </>
  );
}
