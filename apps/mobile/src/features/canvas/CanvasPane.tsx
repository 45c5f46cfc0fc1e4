import { createScene, listScenes } from '@tableside/core/canvas';
import { Button, EmptyState, LoadingState } from '@tableside/ui/primitives';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useActiveCampaign, useCommand, useTopicQuery } from '../../hooks/index.ts';
import { SceneWorkspace } from './SceneWorkspace.tsx';

export function CanvasPane(): ReactNode {
  const campaignId = useActiveCampaign().id;
  const scenes = useTopicQuery(['scenes', campaignId], ({ reader }) =>
    listScenes(reader, campaignId),
  );
  const runCreateScene = useCommand(createScene);
  if (scenes === undefined) return <LoadingState />;

  const [scene] = scenes;
  if (scene) return <SceneWorkspace scene={scene} />;

  return (
    <EmptyState
      figure="quill-ink"
      title="What does the party see?"
      message="Draw a map or a sketch. It stays private until you go Live."
    >
      <Button
        label="New scene"
        variant="primary"
        icon={Plus}
        onPress={() => runCreateScene({ campaignId, name: 'Scene 1' })}
      />
    </EmptyState>
  );
}
