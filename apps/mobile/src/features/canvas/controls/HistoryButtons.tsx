import { requestUndo, type ToolContext } from '@tableside/core/canvas';
import { Confirmation } from '@tableside/ui/layout';
import { IconButton, Row } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useErrorHandler } from '../../../hooks/index.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  // Keeps the scene from showing through a disabled button.
  container: { borderRadius, backgroundColor: colors.surface },
}));

export function HistoryButtons({ toolContext }: { toolContext: ToolContext }): ReactNode {
  const { editor, toolStore } = toolContext;
  const styles = useStyles();
  const handleError = useErrorHandler();
  const isConfirmingUndo = useStore(toolStore, (state) => state.isConfirmingUndo);
  const canUndo = useStore(editor.store, ({ historyIndex }) => historyIndex > 0);
  const canRedo = useStore(
    editor.store,
    ({ history, historyIndex }) => historyIndex < history.length - 1,
  );
  const closeConfirmation = (): void => toolStore.setState({ isConfirmingUndo: false });

  function confirmUndo(): void {
    closeConfirmation();
    editor.undo().catch(handleError);
  }

  // Redo appears on the left, so that Undo does not move under a repeated tap.
  return (
    <Row gap={0} style={styles.container}>
      {canRedo && (
        <IconButton
          label="Redo drawing"
          icon={Redo2}
          onPress={() => void editor.redo().catch(handleError)}
        />
      )}
      <IconButton
        label="Undo drawing"
        icon={Undo2}
        disabled={!canUndo}
        onPress={() => void requestUndo(toolContext).catch(handleError)}
      />
      {isConfirmingUndo && (
        <Confirmation
          title="Undo in front of players?"
          message="Your last change hid part of this live scene. If you undo it, players see that part at once."
          confirmLabel="Undo and show"
          onConfirm={confirmUndo}
          onCancel={closeConfirmation}
        />
      )}
    </Row>
  );
}
