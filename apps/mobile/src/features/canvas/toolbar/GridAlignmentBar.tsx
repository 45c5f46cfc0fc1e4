import { nudgeGrid, scaleGrid, type SceneEditor } from '@tableside/core/canvas';
import { Button, IconButton } from '@tableside/ui/primitives';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useToolSettings } from '../canvasStore.ts';
import { useSceneEdit, useSceneLayer } from '../sceneHooks.ts';
import { CanvasBackHandler } from './CanvasBackHandler.tsx';
import { BarDivider, BarHint, FloatingBar } from './FloatingBar.tsx';

const NUDGE_BUTTONS = [
  { label: 'Move grid left', icon: ArrowLeft, direction: { x: -1, y: 0 } },
  { label: 'Move grid right', icon: ArrowRight, direction: { x: 1, y: 0 } },
  { label: 'Move grid up', icon: ArrowUp, direction: { x: 0, y: -1 } },
  { label: 'Move grid down', icon: ArrowDown, direction: { x: 0, y: 1 } },
];

const SCALE_STEP = 1.004;
const SCALE_BUTTONS = [
  { label: 'Smaller cells', icon: Minus, factor: 1 / SCALE_STEP },
  { label: 'Larger cells', icon: Plus, factor: SCALE_STEP },
];

/** Adjusts the grid while the map stays in view. */
export function GridAlignmentBar({ editor }: { editor: SceneEditor }): ReactNode {
  const editScene = useSceneEdit(editor);
  const [, updateSettings] = useToolSettings();
  const isSquare = useSceneLayer(editor, 'settings').grid.shape === 'square';
  const finishAlignment = (): void => updateSettings({ tool: 'select' });

  return (
    <>
      <CanvasBackHandler onBack={finishAlignment} />
      <FloatingBar role="toolbar" aria-label="Grid alignment">
        {NUDGE_BUTTONS.map(({ direction, ...button }) => (
          <IconButton
            key={button.label}
            {...button}
            onPress={() => editScene((elements) => nudgeGrid(elements, direction))}
          />
        ))}
        <BarDivider />
        {SCALE_BUTTONS.map(({ factor, ...button }) => (
          <IconButton
            key={button.label}
            {...button}
            onPress={() => editScene((elements) => scaleGrid(elements, factor))}
          />
        ))}
      </FloatingBar>
      <FloatingBar>
        <BarHint>
          {isSquare ? 'Drag across 3 × 3 map cells.' : 'Drag 3 steps in a line, centre to centre.'}
        </BarHint>
        <Button isCompact label="Done" variant="primary" onPress={finishAlignment} />
      </FloatingBar>
    </>
  );
}
