import { zodResolver } from '@hookform/resolvers/zod';
import { displayWidthInchesSchema, setTrueScale, type SceneEditor } from '@tableside/core/canvas';
import { FormNumberField } from '@tableside/ui/forms';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { useCanvasStore } from '../canvasStore.ts';

const formSchema = z.object({ displayWidthInches: displayWidthInchesSchema });
type FormValues = z.infer<typeof formSchema>;

export function TrueScaleSheet({
  editor,
  onClose,
}: {
  editor: SceneEditor;
  onClose: () => void;
}): ReactNode {
  const canvasStore = useCanvasStore();
  const form = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { displayWidthInches: canvasStore.getState().lastDisplayWidthInches },
  });

  async function submitWidth({ displayWidthInches }: FormValues): Promise<void> {
    canvasStore.setState({ lastDisplayWidthInches: displayWidthInches });
    await editor.applyEdit((elements) => setTrueScale(elements, displayWidthInches));
    onClose();
  }

  return (
    <FormSheet
      title="True scale"
      form={form}
      submitLabel="Turn on"
      onSubmit={submitWidth}
      onClose={onClose}
    >
      <FormNumberField
        autoFocus
        name="displayWidthInches"
        label="Screen width in inches"
        keyboardType="decimal-pad"
        hint="Measure inside the frame, from left to right. A 43″ TV is about 37.5 inches wide, and a 55″ TV about 48."
      />
    </FormSheet>
  );
}
