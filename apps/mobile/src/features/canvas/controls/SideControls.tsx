import type { SceneEditor, ToolId } from '@tableside/core/canvas';
import { Column, IconButton } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@tableside/ui/theme';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import TvMinimal from 'lucide-react-native/icons/tv-minimal';
import { useState, type ReactNode } from 'react';
import { useUnlockGuard } from '../../../hooks/index.ts';
import { useToolSettings } from '../canvasStore.ts';
import type { Camera } from '../surface/useCamera.ts';
import { TOOLS } from '../toolbar/toolCatalog.ts';
import { DisplayViewSheet } from './DisplayViewSheet.tsx';
import { GridSheet } from './GridSheet.tsx';
import { PlaceTokensButton } from './PlaceTokensButton.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  container: {
    position: 'absolute',
    top: SCREEN_PADDING + MIN_TOUCH_SIZE + 8,
    right: SCREEN_PADDING,
    borderRadius,
    backgroundColor: colors.surface,
  },
}));

interface SideControlsProps {
  editor: SceneEditor;
  camera: Camera;
}

/** Selects the pointer, and on a second press returns to the previous tool. */
function PointerButton(): ReactNode {
  const [{ tool }, updateSettings] = useToolSettings();
  const [previousTool, setPreviousTool] = useState<ToolId>('select');
  const isSelected = tool === 'pointer';

  function togglePointer(): void {
    if (!isSelected) setPreviousTool(tool);
    updateSettings({ tool: isSelected ? previousTool : 'pointer' });
  }

  return (
    <IconButton
      label={TOOLS.pointer.label}
      icon={TOOLS.pointer.icon}
      aria-selected={isSelected}
      variant={isSelected ? 'primary' : 'quiet'}
      onPress={togglePointer}
    />
  );
}

/** The controls for running a scene at the table. */
export function SideControls({ editor, camera }: SideControlsProps): ReactNode {
  const guardUnlock = useUnlockGuard();
  const [openSheet, setOpenSheet] = useState<'displayView' | 'grid' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Column gap={0} style={useStyles().container}>
      <IconButton
        label="Display view"
        icon={TvMinimal}
        onPress={() => setOpenSheet('displayView')}
      />
      <IconButton
        label="Grid and background"
        icon={Grid3x3}
        onPress={() => guardUnlock(() => setOpenSheet('grid'))}
      />
      <PlaceTokensButton editor={editor} view={camera.view} />
      <PointerButton />
      {openSheet === 'displayView' && (
        <DisplayViewSheet editor={editor} camera={camera} onClose={closeSheet} />
      )}
      {openSheet === 'grid' && <GridSheet editor={editor} onClose={closeSheet} />}
    </Column>
  );
}
