import type { SceneEditor, ToolId } from '@tableside/core/canvas';
import { IconButton } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@tableside/ui/theme';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import TvMinimal from 'lucide-react-native/icons/tv-minimal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUnlockGuard } from '../../../hooks/index.ts';
import { useToolSettings } from '../canvasStore.ts';
import type { Camera } from '../surface/useCamera.ts';
import { TOOLS } from '../toolbar/toolCatalog.ts';
import { DisplayViewSheet } from './DisplayViewSheet.tsx';
import { GridSheet } from './GridSheet.tsx';
import { PlaceTokensButton } from './PlaceTokensButton.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  container: { borderRadius, backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  column: {
    position: 'absolute',
    top: SCREEN_PADDING + MIN_TOUCH_SIZE + 8,
    right: SCREEN_PADDING,
  },
}));

interface PlayControlsProps {
  editor: SceneEditor;
  camera: Camera;
  /** A column floats at the right edge of the pane. A row is laid out by its parent. */
  direction: 'row' | 'column';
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
export function PlayControls({ editor, camera, direction }: PlayControlsProps): ReactNode {
  const styles = useStyles();
  const guardUnlock = useUnlockGuard();
  const [openSheet, setOpenSheet] = useState<'displayView' | 'grid' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={[styles.container, styles[direction]]}>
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
    </View>
  );
}
