import { use, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../primitives/index.ts';
import { SubmitOnEnterContext } from './submitOnEnter.ts';

/** A `TextField` for the value at `name` in the enclosing `FormProvider`. */
export function FormTextField({ name, ...props }: TextFieldProps & { name: string }): ReactNode {
  const { field, fieldState } = useController<Record<string, string | undefined>>({ name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={use(SubmitOnEnterContext)}
      {...props}
    />
  );
}
