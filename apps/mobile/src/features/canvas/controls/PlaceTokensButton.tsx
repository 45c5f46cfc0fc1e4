import { findMapToken, placeMapTokens, type SceneEditor } from '@tableside/core/canvas';
import type { Rectangle } from '@tableside/core/drawing';
import { useToast } from '@tableside/ui/layout';
import { IconButton } from '@tableside/ui/primitives';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useServices, useUnlockGuard } from '../../../hooks/index.ts';
import { useOpenTab } from '../../../navigation/routes.ts';
import { useToolSettings } from '../canvasStore.ts';
import { useMapTokenOwners, useSceneEdit, useSceneLayer } from '../sceneHooks.ts';

interface PlaceTokensButtonProps {
  editor: SceneEditor;
  view: Rectangle;
}

export function PlaceTokensButton({ editor, view }: PlaceTokensButtonProps): ReactNode {
  const { random } = useServices();
  const editScene = useSceneEdit(editor);
  const owners = useMapTokenOwners();
  const mapTokens = useSceneLayer(editor, 'mapTokens');
  const [, updateSettings] = useToolSettings();
  const guardUnlock = useUnlockGuard();
  const showToast = useToast();
  const openTab = useOpenTab();

  function placeTokens(): void {
    if (owners.length === 0) {
      const action = { label: 'Open Combat', onPress: (): void => openTab('Combat') };
      return showToast({ message: 'Add characters or monsters to get tokens.', action });
    }

    updateSettings({ tool: 'select' });
    const newOwners = owners.filter((owner) => !findMapToken(mapTokens, owner));
    if (newOwners.length === 0) {
      return showToast({ message: 'Everyone is on the map. Drag a token to move it.' });
    }

    editScene((elements) => placeMapTokens(elements, { owners, view, random }));
    if (newOwners.some(({ isRevealed }) => !isRevealed)) {
      showToast({ message: 'Players see a faded token once you reveal its row in Combat.' });
    }
  }

  return (
    <IconButton label="Place tokens" icon={UsersRound} onPress={() => guardUnlock(placeTokens)} />
  );
}
