import { placeMapTokens, type SceneEditor, type ToolId } from '@tableside/core/canvas';
import { getCenter } from '@tableside/core/drawing';
import { useToast } from '@tableside/ui/layout';
import { Column, IconButton } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@tableside/ui/theme';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import TvMinimal from 'lucide-react-native/icons/tv-minimal';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useServices, useUnlockGuard } from '../../../hooks/index.ts';
import { useOpenTab } from '../../../navigation/routes.ts';
import { useToolSettings } from '../canvasStore.ts';
import { useCreatures, useSceneEdit, useSceneLayer } from '../sceneHooks.ts';
import type { Camera } from '../surface/useCamera.ts';
import { TOOLS } from '../toolbar/toolCatalog.ts';
import { DisplayViewSheet } from './DisplayViewSheet.tsx';
import { GridSheet } from './GridSheet.tsx';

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

function PlaceTokensButton({ editor, camera }: SideControlsProps): ReactNode {
  const { random } = useServices();
  const editScene = useSceneEdit(editor);
  const creatures = useCreatures();
  const mapTokens = useSceneLayer(editor, 'mapTokens');
  const [, updateSettings] = useToolSettings();
  const showToast = useToast();
  const openTab = useOpenTab();

  function placeTokens(): void {
    if (creatures.length === 0) {
      const action = { label: 'Open Combat', onPress: (): void => openTab('Combat') };
      return showToast({ message: 'Add combatants to get their tokens.', action });
    }
    updateSettings({ tool: 'select' });
    if (creatures.every(({ id }) => mapTokens.some(({ combatantId }) => combatantId === id))) {
      return showToast({ message: 'Everyone is on the map. Drag a token to move it.' });
    }
    const center = getCenter(camera.view);
    editScene((elements) => placeMapTokens(elements, { combatants: creatures, center, random }));
  }

  return <IconButton label="Place tokens" icon={UsersRound} onPress={placeTokens} />;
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
      <PlaceTokensButton editor={editor} camera={camera} />
      <PointerButton />
      {openSheet === 'displayView' && (
        <DisplayViewSheet editor={editor} camera={camera} onClose={closeSheet} />
      )}
      {openSheet === 'grid' && <GridSheet editor={editor} onClose={closeSheet} />}
    </Column>
  );
}
