import { requestHistoryStep, type HistoryStep, type ToolContext } from '@tableside/core/canvas';
import { Confirmation } from '@tableside/ui/layout';
import { IconButton, Row } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useErrorHandler } from '../../../hooks/index.ts';

const CONFIRMATION_TEXTS = {
  undo: {
    title: 'Undo in front of players?',
    message:
      'Your last change hid part of this live scene. If you undo it, players see that part at once.',
    confirmLabel: 'Undo and show',
  },
  redo: {
    title: 'Redo in front of players?',
    message:
      'That change showed a hidden part of this live scene. If you redo it, players see that part at once.',
    confirmLabel: 'Redo and show',
  },
};

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  // Keeps the scene from showing through a disabled button.
  container: { borderRadius, backgroundColor: colors.surface },
}));

export function HistoryButtons({ toolContext }: { toolContext: ToolContext }): ReactNode {
  const { editor, toolStore } = toolContext;
  const styles = useStyles();
  const handleError = useErrorHandler();
  const unconfirmedStep = useStore(toolStore, (state) => state.unconfirmedStep);
  const canUndo = useStore(editor.store, ({ historyIndex }) => historyIndex > 0);
  const canRedo = useStore(
    editor.store,
    ({ history, historyIndex }) => historyIndex < history.length - 1,
  );
  const closeConfirmation = (): void => toolStore.setState({ unconfirmedStep: null });

  function requestStep(step: HistoryStep): void {
    requestHistoryStep(toolContext, step).catch(handleError);
  }

  function confirmStep(step: HistoryStep): void {
    closeConfirmation();
    editor[step]().catch(handleError);
  }

  // Redo appears on the left, so that Undo does not move under a repeated tap.
  return (
    <Row gap={0} style={styles.container}>
      {canRedo && (
        <IconButton label="Redo drawing" icon={Redo2} onPress={() => requestStep('redo')} />
      )}
      <IconButton
        label="Undo drawing"
        icon={Undo2}
        disabled={!canUndo}
        onPress={() => requestStep('undo')}
      />
      {unconfirmedStep && (
        <Confirmation
          {...CONFIRMATION_TEXTS[unconfirmedStep]}
          onConfirm={() => confirmStep(unconfirmedStep)}
          onCancel={closeConfirmation}
        />
      )}
    </Row>
  );
}
