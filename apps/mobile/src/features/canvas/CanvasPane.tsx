import { createScene, findSelectedScene, listScenes } from '@tableside/core/canvas';
import {
  Button,
  commonStyles,
  EmptyState,
  LoadingState,
  useMeasuredSize,
} from '@tableside/ui/primitives';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useActiveCampaign, useCommand, useTopicQuery, useUnlockGuard } from '../../hooks/index.ts';
import { usePartyName } from '../combat/usePartyName.ts';
import { useCanvasState } from './canvasStore.ts';
import { AddImageSheet } from './images/AddImageSheet.tsx';
import { ImportProgress } from './images/ImportProgress.tsx';
import type { MapDestination } from './images/useMapImport.ts';
import { SceneListSheet } from './scenes/SceneListSheet.tsx';
import { SceneWorkspace } from './SceneWorkspace.tsx';

export function CanvasPane(): ReactNode {
  const campaignId = useActiveCampaign().id;
  const scenes = useTopicQuery(['scenes', campaignId], ({ reader }) =>
    listScenes(reader, campaignId),
  );
  const partyName = usePartyName();
  const runCreateScene = useCommand(createScene);
  const guardUnlock = useUnlockGuard();
  const isImporting = useCanvasState((state) => state.importStatus !== null);
  const [size, handleLayout] = useMeasuredSize();
  const [openSheet, setOpenSheet] = useState<'scenes' | MapDestination | null>(null);
  if (scenes === undefined) return <LoadingState />;

  const scene = findSelectedScene(scenes);
  const openImageSheet = (destination: MapDestination): void =>
    guardUnlock(() => setOpenSheet(destination));
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={commonStyles.fill} onLayout={handleLayout}>
      {scene && size && (
        <SceneWorkspace
          key={scene.id}
          scene={scene}
          size={size}
          onOpenScenes={() => setOpenSheet('scenes')}
          onAddImage={() => openImageSheet('selectedScene')}
        />
      )}
      {!scene && !isImporting && (
        <EmptyState
          figure="treasure-map"
          title={`What does the ${partyName} see?`}
          message="Draw a map or bring your own. It stays private until you go Live."
        >
          <Button
            label="New scene"
            variant="primary"
            icon={Plus}
            onPress={() => runCreateScene({ campaignId })}
          />
          <Button label="Add a map" icon={ImageIcon} onPress={() => openImageSheet('newScene')} />
        </EmptyState>
      )}
      <ImportProgress />
      {openSheet === 'scenes' && (
        <SceneListSheet
          scenes={scenes}
          onAddMap={() => openImageSheet('newScene')}
          onClose={closeSheet}
        />
      )}
      {openSheet !== null && openSheet !== 'scenes' && (
        <AddImageSheet destination={openSheet} onClose={closeSheet} />
      )}
    </View>
  );
}
