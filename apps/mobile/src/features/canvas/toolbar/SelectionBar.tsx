import {
  bringToFront,
  removeUnlockedElements,
  setElementsLocked,
  setImagesShown,
} from '@tableside/core/canvas';
import type { SelectableElement } from '@tableside/core/drawing';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useUnlockGuard } from '../../../hooks/index.ts';
import { useSceneEdit, type EditingProps } from '../sceneHooks.ts';
import { CanvasBackHandler } from './CanvasBackHandler.tsx';
import { BarOption, FloatingBar } from './FloatingBar.tsx';

interface SelectionBarProps extends EditingProps {
  selection: readonly SelectableElement[];
}

export function SelectionBar({ editor, toolStore, selection }: SelectionBarProps): ReactNode {
  const editScene = useSceneEdit(editor);
  const guardUnlock = useUnlockGuard();
  const ids = selection.map(({ id }) => id);
  const element = selection.length === 1 ? selection[0] : undefined;
  const isLocked = selection.some((selected) => selected.isLocked);

  return (
    <FloatingBar role="toolbar" aria-label="Selection">
      <CanvasBackHandler onBack={() => toolStore.setState({ selectedIds: [] })} />
      {element?.type === 'text' && !isLocked && (
        <BarOption
          label="Edit text"
          icon={Pencil}
          onPress={() => guardUnlock(() => toolStore.setState({ editedText: element }))}
        />
      )}
      {element?.type === 'image' && (
        <BarOption
          label={element.isShown ? 'Hide' : 'Show'}
          aria-label={element.isShown ? 'Hide from players' : 'Show to players'}
          icon={element.isShown ? EyeOff : Eye}
          onPress={() => editScene((elements) => setImagesShown(elements, ids, !element.isShown))}
        />
      )}
      {!isLocked && (
        <BarOption
          label="To front"
          icon={BringToFront}
          onPress={() => editScene((elements) => bringToFront(elements, ids))}
        />
      )}
      <BarOption
        label={isLocked ? 'Unlock' : 'Lock'}
        icon={isLocked ? LockOpen : Lock}
        onPress={() => editScene((elements) => setElementsLocked(elements, ids, !isLocked))}
      />
      <BarOption
        label="Delete"
        icon={Trash}
        color="danger"
        disabled={isLocked}
        onPress={() => editScene((elements) => removeUnlockedElements(elements, ids))}
      />
    </FloatingBar>
  );
}
