import type { ReactNode } from 'react';
import { Column } from './Stack.tsx';
import { Text } from './Text.tsx';

export interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above an input, and its error or hint below. */
export function FormField({ label, hint, error, children }: FormFieldProps): ReactNode {
  return (
    <Column gap={6}>
      <Text variant="controlSmall" color="textMuted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
