import { SubmitOnEnterContext } from '@tableside/ui/forms';
import { Confirmation, Sheet, type SheetProps } from '@tableside/ui/layout';
import { Button, commonStyles } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useErrorHandler, useServices } from '../hooks/index.ts';

interface FormSheetProps<Fields extends FieldValues, Values> extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'onClose' | 'children'
> {
  form: UseFormReturn<Fields, unknown, Values>;
  submitLabel: string;
  /** A button before the submit button, such as Delete. */
  secondaryAction?: ReactNode;
  /** Receives valid values. If it rejects, the error is shown and the form keeps its values. */
  onSubmit: (values: Values) => Promise<void> | void;
  /** Called when a submission fails validation. */
  onInvalid?: () => void;
}

/** A sheet around a form. It asks before it discards changes. */
export function FormSheet<Fields extends FieldValues, Values>({
  form,
  submitLabel,
  secondaryAction,
  onSubmit,
  onInvalid,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Fields, Values>): ReactNode {
  const handleError = useErrorHandler();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty, isSubmitting } = form.formState;
  // A phone's return key only hides the keyboard, which may be covering further fields.
  const submitsOnEnter = useServices().desktopInput !== undefined && !isSubmitting;

  function submitForm(): void {
    form
      .handleSubmit((values) => onSubmit(values), onInvalid)()
      .catch(handleError);
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <>
            {secondaryAction}
            <Button
              label={submitLabel}
              variant="primary"
              isBusy={isSubmitting}
              style={commonStyles.fill}
              onPress={submitForm}
            />
          </>
        }
      >
        <SubmitOnEnterContext value={submitsOnEnter ? submitForm : undefined}>
          <FormProvider {...form}>{children}</FormProvider>
        </SubmitOnEnterContext>
      </Sheet>
      {isConfirmingDiscard && (
        <Confirmation
          isDestructive
          title="Discard changes?"
          message="What you entered has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
