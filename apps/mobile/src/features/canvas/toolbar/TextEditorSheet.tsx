import { canvasTextSchema, setElementText, upsertElements } from '@tableside/core/canvas';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { TextPromptSheet } from '../../../components/TextPromptSheet.tsx';
import type { EditingProps } from '../sceneHooks.ts';

/** Opens while the tools have an `editedText`. */
export function TextEditorSheet({ editor, toolStore }: EditingProps): ReactNode {
  const element = useStore(toolStore, (state) => state.editedText);
  if (element === null) return null;

  return (
    <TextPromptSheet
      title={element.text === '' ? 'Add text' : 'Edit text'}
      fieldProps={{ label: 'Text on the scene', placeholder: 'Guard Hall', multiline: true }}
      initialText={element.text}
      schema={canvasTextSchema}
      onSubmit={(text) =>
        editor.applyEdit((elements) => upsertElements(elements, [setElementText(element, text)]))
      }
      onClose={() => toolStore.setState({ editedText: null })}
    />
  );
}
