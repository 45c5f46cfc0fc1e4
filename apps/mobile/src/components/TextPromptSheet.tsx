import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema } from '@tableside/core/validation';
import { FormTextField } from '@tableside/ui/forms';
import type { TextFieldProps } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from './FormSheet.tsx';

interface TextPromptSheetProps {
  title: string;
  fieldProps: TextFieldProps;
  initialText: string;
  schema?: z.ZodType<string, string>;
  secondaryAction?: ReactNode;
  /** The sheet closes when it resolves. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** A form with one text field. By default, the text must be a valid name. */
export function TextPromptSheet({
  fieldProps,
  initialText,
  schema = nameSchema,
  onSubmit,
  ...sheetProps
}: TextPromptSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });

  async function submitText({ text }: { text: string }): Promise<void> {
    await onSubmit(text);
    sheetProps.onClose();
  }

  return (
    <FormSheet {...sheetProps} form={form} submitLabel="Save" onSubmit={submitText}>
      <FormTextField autoFocus name="text" {...fieldProps} />
    </FormSheet>
  );
}
