import { deleteScene, duplicateScene, renameScene, type Scene } from '@tableside/core/canvas';
import { Confirmation, Sheet } from '@tableside/ui/layout';
import { Column, IconBadge, ListRow } from '@tableside/ui/primitives';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { TextPromptSheet } from '../../../components/TextPromptSheet.tsx';
import { useAppCore, useCommand, useUnlockGuard } from '../../../hooks/index.ts';

export function SceneMenuSheet({
  scene,
  onClose,
}: {
  scene: Scene;
  onClose: () => void;
}): ReactNode {
  const { runCommand } = useAppCore();
  const runDuplicateScene = useCommand(duplicateScene);
  const runDeleteScene = useCommand(deleteScene);
  const guardUnlock = useUnlockGuard();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  if (step === 'rename') {
    return (
      <TextPromptSheet
        title="Rename scene"
        fieldProps={{ label: 'Scene name', hint: 'Players never see this name.' }}
        initialText={scene.name}
        onSubmit={(name) => runCommand(renameScene, { id: scene.id, name })}
        onClose={onClose}
      />
    );
  }

  if (step === 'delete') {
    return (
      <Confirmation
        isDestructive
        title="Delete this scene?"
        message={`“${scene.name}” is deleted with its map, drawings and fog. This cannot be undone.`}
        confirmLabel="Delete scene"
        onConfirm={() => runDeleteScene(scene.id, onClose)}
        onCancel={onClose}
      />
    );
  }

  return (
    <Sheet title={scene.name} onClose={onClose}>
      <Column gap={6}>
        <ListRow
          title="Rename"
          leading={<IconBadge icon={Pencil} />}
          onPress={() => guardUnlock(() => setStep('rename'))}
        />
        <ListRow
          title="Duplicate"
          leading={<IconBadge icon={Copy} />}
          onPress={() => runDuplicateScene(scene, onClose)}
        />
        <ListRow
          title="Delete"
          leading={<IconBadge icon={Trash} color="danger" />}
          onPress={() => setStep('delete')}
        />
      </Column>
    </Sheet>
  );
}
