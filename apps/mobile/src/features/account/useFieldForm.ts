import { zodResolver } from '@hookform/resolvers/zod';
import type { TextFieldProps } from '@tableside/ui/primitives';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { getFailureMessage, useUnexpectedErrorReporter } from './backendErrors.ts';

interface FieldForm {
  fieldProps: Omit<TextFieldProps, 'label'>;
  isSubmitting: boolean;
  submitForm: () => void;
  showFailure: (error: Error) => void;
}

/** A form with one text field. The backend's refusal appears beside the field, as invalid text does. */
export function useFieldForm(
  schema: z.ZodType<string, string>,
  initialText: string,
  onSubmit: (text: string) => Promise<void>,
): FieldForm {
  const reportUnexpectedError = useUnexpectedErrorReporter();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  function showFailure(error: Error): void {
    reportUnexpectedError(error);
    setError('text', { message: getFailureMessage(error) });
  }

  function submitForm(): void {
    if (!formState.isSubmitting) handleSubmit(({ text }) => onSubmit(text))().catch(showFailure);
  }

  return {
    fieldProps: {
      value: field.value,
      error: fieldState.error?.message,
      onChangeText: field.onChange,
      onSubmitEditing: submitForm,
    },
    isSubmitting: formState.isSubmitting,
    submitForm,
    showFailure,
  };
}
